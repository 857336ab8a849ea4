import type { UseQueryResult } from "@tanstack/react-query";

import { useActionMenu } from "@/context/ActionMenuContext";
import { useConfirmation } from "@/context/ConfirmationContext";
import { hasStarted } from "@/domain/calendar/outcomes";
import { useCurrentTime } from "@/hooks/data/useCurrentTime";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import {
  deleteEvents,
  type SeriesScope,
} from "@/services/calendar/eventWrites";
import { findEvent } from "@/services/database/queries/calendar";
import type { EventWithChildNames } from "@/types/calendar";
import type { CalendarEvent } from "@/types/records";

import { type EventActions, useEventActions } from "./useEventActions";

export type EventDetailState = EventActions & {
  query: UseQueryResult<EventWithChildNames | null>;
  currentTime: Date;
  handleBack: () => void;
  handleEdit: (event: CalendarEvent) => void;
  handleDelete: (event: CalendarEvent) => void;
  handleIncidentPress: (incidentId: string) => void;
};

export function useEventDetail(eventId: string): EventDetailState {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showActionMenu = useActionMenu();
  const currentTime = useCurrentTime();
  const query = useLocalQuery(["event", eventId], (database) =>
    findEvent(database, eventId),
  );
  const deletion = useLocalMutation(
    (context, { event, scope }: { event: CalendarEvent; scope: SeriesScope }) =>
      deleteEvents(context, event, scope),
  );

  async function confirmDeletion(
    event: CalendarEvent,
    scope: SeriesScope,
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title:
        scope === "single"
          ? "Delete this event?"
          : "Delete this and the following events?",
      message:
        "This can't be undone. Earlier events and any linked incident stay as they are.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed)
      deletion.mutate(
        { event, scope },
        { onSuccess: () => navigation.goBack() },
      );
  }

  function handleDelete(event: CalendarEvent): void {
    if (!event.seriesId || hasStarted(event, currentTime)) {
      void confirmDeletion(event, "single");
      return;
    }
    showActionMenu("Delete", [
      {
        label: "Only this event",
        icon: "calendar-remove-outline",
        onSelect: () => confirmDeletion(event, "single"),
      },
      {
        label: "This and following events",
        icon: "calendar-multiple",
        onSelect: () => confirmDeletion(event, "following"),
      },
    ]);
  }

  return {
    ...useEventActions(),
    query,
    currentTime,
    handleBack: navigation.goBack,
    handleEdit: (event) => navigation.navigate("EventEditor", { event }),
    handleDelete,
    handleIncidentPress: (incidentId) =>
      navigation.navigate("IncidentDetail", { incidentId }),
  };
}
