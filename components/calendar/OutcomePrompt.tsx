import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { Text } from "@/components/Text";
import { formatDate } from "@/domain/formatting";
import type { CalendarEvent } from "@/types/records";

type OutcomePromptProps = {
  event: CalendarEvent;
  onAsPlanned: (event: CalendarEvent) => void;
  onOtherOutcome: (event: CalendarEvent) => void;
};

export function OutcomePrompt({
  event,
  onAsPlanned,
  onOtherOutcome,
}: OutcomePromptProps): ReactNode {
  const description = `${event.title}, ${formatDate(event.startsAt, "dateTime")}`;
  return (
    <>
      <Text>{description}</Text>
      <Columns>
        <Button
          isCompact
          label="As planned"
          accessibilityLabel={`As planned: ${description}`}
          onPress={() => onAsPlanned(event)}
        />
        <Button
          isCompact
          variant="outlined"
          label="Not as planned"
          accessibilityLabel={`Not as planned: ${description}`}
          onPress={() => onOtherOutcome(event)}
        />
      </Columns>
    </>
  );
}
