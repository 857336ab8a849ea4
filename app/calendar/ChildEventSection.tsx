import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EventCard } from "@/components/calendar/EventCard";
import { QueryContent } from "@/components/QueryContent";
import { SectionHeading } from "@/components/SectionHeading";
import { Text } from "@/components/Text";
import { useChildEvents } from "@/hooks/calendar/useChildEvents";

export function ChildEventSection({ childId }: { childId: string }): ReactNode {
  const { query, handleCalendarPress, handleEventPress } =
    useChildEvents(childId);
  return (
    <>
      <SectionHeading
        title="Events"
        action={
          <Button
            variant="text"
            label="Calendar"
            onPress={handleCalendarPress}
          />
        }
      />
      <QueryContent query={query}>
        {(events) =>
          events.length === 0 ? (
            <Text color="textSecondary">No events yet.</Text>
          ) : (
            events.map((event) => (
              <EventCard
                key={event.id}
                event={event}
                onPress={handleEventPress}
              />
            ))
          )
        }
      </QueryContent>
    </>
  );
}
