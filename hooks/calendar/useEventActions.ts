import { useAdapters } from "@/context/AdaptersContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { buildEventIncidentPrefill } from "@/domain/calendar/incidentPrefill";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { recordOutcome } from "@/services/calendar/eventWrites";
import { listCategories } from "@/services/database/queries/categories";
import { listContacts } from "@/services/database/queries/family";
import type { CalendarEvent } from "@/types/records";

export type EventActions = {
  handleEventPress: (eventId: string) => void;
  handleAsPlanned: (event: CalendarEvent) => void;
  handleOutcomeEdit: (event: CalendarEvent) => void;
  handleIncidentCreate: (event: CalendarEvent) => void;
};

export function useEventActions(): EventActions {
  const navigation = useAppNavigation();
  const { system } = useAdapters();
  const { database } = useWorkspace();
  const asPlannedMutation = useLocalMutation((context, eventId: string) =>
    recordOutcome(context, eventId, {
      outcome: "as_planned",
      actualAt: null,
      responsibleParent: null,
    }),
  );
  return {
    handleEventPress: (eventId) =>
      navigation.navigate("EventDetail", { eventId }),
    handleAsPlanned: ({ id }) =>
      asPlannedMutation.mutate(id, {
        onSuccess: () => system.playHaptic("success"),
      }),
    handleOutcomeEdit: (event) =>
      navigation.navigate("OutcomeEditor", { event }),
    handleIncidentCreate(event) {
      navigation.navigate("IncidentEditor", {
        prefill: buildEventIncidentPrefill(
          event,
          listCategories(database),
          listContacts(database),
        ),
      });
    },
  };
}
