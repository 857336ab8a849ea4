import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { canRecordOutcome, describeOutcome } from "@/domain/calendar/outcomes";
import { formatDate } from "@/domain/formatting";
import type { EventWithChildNames } from "@/types/calendar";

const DIRECTION_LABELS = { owner: "To you", coparent: "To co-parent" };

type EventCardProps = {
  event: EventWithChildNames;
  onPress?: (eventId: string) => void;
};

export function EventCard({ event, onPress }: EventCardProps): ReactNode {
  const details = [
    formatDate(event.startsAt, "time"),
    event.receivingParent && DIRECTION_LABELS[event.receivingParent],
    event.childNames.join(", "),
  ];
  return (
    <Card
      badge={
        <Badge
          value={formatDate(event.startsAt, "day")}
          caption={formatDate(event.startsAt, "shortMonth")}
        />
      }
      onPress={onPress && (() => onPress(event.id))}
    >
      <Text variant="bodyStrong">{event.title}</Text>
      <Text variant="detail" color="textSecondary">
        {formatDate(event.startsAt, "shortWeekday")}{" "}
        {details.filter(Boolean).join(" · ")}
      </Text>
      {canRecordOutcome(event, new Date()) && (
        <Text
          variant="label"
          color={event.outcome ? "heading" : "textSecondary"}
        >
          {describeOutcome(event)}
        </Text>
      )}
    </Card>
  );
}
