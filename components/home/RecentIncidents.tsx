import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { IncidentCard } from "@/components/incidents/IncidentCard";
import { SectionHeading } from "@/components/SectionHeading";
import type { IncidentSummary } from "@/domain/incidents/summary";

type RecentIncidentsProps = {
  incidents: IncidentSummary[];
  onIncidentPress: (incidentId: string) => void;
  onSeeAll: () => void;
};

export function RecentIncidents({
  incidents,
  onIncidentPress,
  onSeeAll,
}: RecentIncidentsProps): ReactNode {
  if (incidents.length === 0) return null;
  return (
    <>
      <SectionHeading
        title="Recent incidents"
        action={<Button variant="text" label="See all" onPress={onSeeAll} />}
      />
      {incidents.map((incident) => (
        <IncidentCard
          key={incident.id}
          incident={incident}
          onPress={() => onIncidentPress(incident.id)}
        />
      ))}
    </>
  );
}
