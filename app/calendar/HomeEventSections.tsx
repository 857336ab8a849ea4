import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EventCard } from "@/components/calendar/EventCard";
import { OutcomePrompt } from "@/components/calendar/OutcomePrompt";
import { QueryContent } from "@/components/QueryContent";
import { Section } from "@/components/Section";
import { SectionHeading } from "@/components/SectionHeading";
import { Text } from "@/components/Text";
import { useHomeEvents } from "@/hooks/calendar/useHomeEvents";

export function HomeEventSections(): ReactNode {
  const {
    query,
    handleCalendarPress,
    handleEventPress,
    handleAsPlanned,
    handleOutcomeEdit,
  } = useHomeEvents();
  return (
    <QueryContent query={query}>
      {({ upcomingEvents, unansweredEvents }) => (
        <>
          {unansweredEvents.length > 0 && (
            <Section title="How did it go?">
              {unansweredEvents.map((event) => (
                <OutcomePrompt
                  key={event.id}
                  event={event}
                  onAsPlanned={handleAsPlanned}
                  onOtherOutcome={handleOutcomeEdit}
                />
              ))}
            </Section>
          )}
          <SectionHeading
            title="Next 7 days"
            action={
              <Button
                variant="text"
                label="Calendar"
                onPress={handleCalendarPress}
              />
            }
          />
          {upcomingEvents.map((event) => (
            <EventCard
              key={event.id}
              event={event}
              onPress={handleEventPress}
            />
          ))}
          {upcomingEvents.length === 0 && (
            <Text color="textSecondary">Nothing is planned.</Text>
          )}
        </>
      )}
    </QueryContent>
  );
}
