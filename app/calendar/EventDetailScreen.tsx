import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { EventCard } from "@/components/calendar/EventCard";
import { OutcomePrompt } from "@/components/calendar/OutcomePrompt";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { needsResponsibleParent } from "@/domain/calendar/formSchemas";
import { EVENT_TYPE_LABELS, RECURRENCE_LABELS } from "@/domain/calendar/labels";
import { canRecordOutcome, describeOutcome } from "@/domain/calendar/outcomes";
import { formatDate } from "@/domain/formatting";
import {
  type EventDetailState,
  useEventDetail,
} from "@/hooks/calendar/useEventDetail";
import type { ScreenProps } from "@/types/navigation";
import type { CalendarEvent } from "@/types/records";

function DetailsSection({ event }: { event: CalendarEvent }): ReactNode {
  return (
    <Section title="Details">
      <ListRow icon="tag-outline" title={EVENT_TYPE_LABELS[event.type]} />
      <ListRow
        icon="clock-outline"
        title={formatDate(event.startsAt, "dateTime")}
        description={
          event.endsAt > event.startsAt
            ? `Until ${formatDate(event.endsAt, "dateTime")}`
            : undefined
        }
      />
      {event.recurrence && (
        <ListRow icon="repeat" title={RECURRENCE_LABELS[event.recurrence]} />
      )}
      {event.receivingParent && (
        <ListRow
          icon="calendar-sync-outline"
          title="Part of your parenting schedule"
        />
      )}
      {event.notes !== "" && <Text selectable>{event.notes}</Text>}
    </Section>
  );
}

function OutcomeSection({
  event,
  detail,
}: {
  event: CalendarEvent;
  detail: EventDetailState;
}): ReactNode {
  const { outcome, outcomeReceivedAt, actualAt, incidentId } = event;
  if (!outcome) {
    return (
      <Section title="How did it go?">
        <OutcomePrompt
          event={event}
          onAsPlanned={detail.handleAsPlanned}
          onOtherOutcome={detail.handleOutcomeEdit}
        />
      </Section>
    );
  }
  return (
    <Section
      title="Outcome"
      action={
        <Button
          variant="text"
          label="Change"
          accessibilityLabel="Change outcome"
          onPress={() => detail.handleOutcomeEdit(event)}
        />
      }
    >
      <ListRow
        title={describeOutcome(event)}
        description={
          actualAt ? `Arrived ${formatDate(actualAt, "dateTime")}` : undefined
        }
      />
      <Text variant="detail" color="textSecondary">
        {outcomeReceivedAt
          ? `Received ${formatDate(outcomeReceivedAt, "dateTime")}`
          : "Not backed up yet"}
      </Text>
      {incidentId ? (
        <Button
          variant="outlined"
          label="View incident"
          onPress={() => detail.handleIncidentPress(incidentId)}
        />
      ) : (
        needsResponsibleParent(outcome) && (
          <Button
            label="Log as incident"
            icon="plus"
            onPress={() => detail.handleIncidentCreate(event)}
          />
        )
      )}
    </Section>
  );
}

export function EventDetailScreen({
  route,
}: ScreenProps<"EventDetail">): ReactNode {
  const detail = useEventDetail(route.params.eventId);
  const loadedEvent = detail.query.data;
  const actions = loadedEvent && (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit event"
        onPress={() => detail.handleEdit(loadedEvent)}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete event"
        onPress={() => detail.handleDelete(loadedEvent)}
      />
    </>
  );
  return (
    <Screen title="Event" onBack={detail.handleBack} actions={actions}>
      <QueryContent query={detail.query}>
        {(event) =>
          event ? (
            <ScrollContent>
              <EventCard event={event} />
              {canRecordOutcome(event, detail.currentTime) && (
                <OutcomeSection event={event} detail={detail} />
              )}
              <DetailsSection event={event} />
            </ScrollContent>
          ) : (
            <EmptyState
              icon="calendar-remove-outline"
              title="This event was deleted"
              message="Go back to see your other events."
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
