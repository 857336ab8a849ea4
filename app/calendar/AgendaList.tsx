import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EventCard } from "@/components/calendar/EventCard";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { QueryContent } from "@/components/QueryContent";
import { SectionHeading } from "@/components/SectionHeading";
import { formatDate } from "@/domain/formatting";
import { useAgenda } from "@/hooks/calendar/useAgenda";

type AgendaListProps = {
  onEventPress: (eventId: string) => void;
  onEventAdd: () => void;
};

export function AgendaList({
  onEventPress,
  onEventAdd,
}: AgendaListProps): ReactNode {
  const query = useAgenda();
  return (
    <QueryContent query={query}>
      {(items) => (
        <CardList
          data={items}
          keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
          renderItem={({ item }) =>
            typeof item === "string" ? (
              <SectionHeading title={formatDate(item, "fullDate")} />
            ) : (
              <EventCard event={item} onPress={onEventPress} />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="calendar-blank-outline"
              title="Nothing coming up"
              message="Add handovers, visits, appointments and court dates."
            >
              <Button label="Add an event" icon="plus" onPress={onEventAdd} />
            </EmptyState>
          }
        />
      )}
    </QueryContent>
  );
}
