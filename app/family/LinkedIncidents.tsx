import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { CardGroup } from "@/components/family/CardGroup";
import { IncidentCard } from "@/components/incidents/IncidentCard";
import { QueryContent } from "@/components/QueryContent";
import type { IncidentFilter } from "@/domain/incidents/filter";
import { useLinkedIncidents } from "@/hooks/family/useLinkedIncidents";

type LinkedIncidentsProps = {
  title: string;
  emptyMessage: string;
  filter: IncidentFilter;
};

/** The newest incidents that match `filter`, with a link to all of them. */
export function LinkedIncidents({
  title,
  emptyMessage,
  filter,
}: LinkedIncidentsProps): ReactNode {
  const { query, handleIncidentPress, handleSeeAll } =
    useLinkedIncidents(filter);
  return (
    <QueryContent query={query}>
      {({ incidents, totalCount }) => (
        <CardGroup
          title={title}
          emptyMessage={emptyMessage}
          action={
            totalCount > incidents.length && (
              <Button
                variant="text"
                label={`See all ${totalCount.toLocaleString()}`}
                onPress={handleSeeAll}
              />
            )
          }
        >
          {incidents.map((incident) => (
            <IncidentCard
              key={incident.id}
              incident={incident}
              onPress={() => handleIncidentPress(incident.id)}
            />
          ))}
        </CardGroup>
      )}
    </QueryContent>
  );
}
