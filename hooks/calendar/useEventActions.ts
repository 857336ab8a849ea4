import { toast } from "sonner-native";

import { useAdapters } from "@/context/AdaptersContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { buildEventIncidentPrefill } from "@/domain/calendar/incidentPrefill";
import { formatDate } from "@/domain/formatting";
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
  const outcomeMutation = useLocalMutation(
    (context, { id, outcome }: Pick<CalendarEvent, "id" | "outcome">) =>
      recordOutcome(context, id, {
        outcome,
        actualAt: null,
        responsibleParent: null,
      }),
  );

  // On Home the next prompt moves under the finger, so a double tap answers it too.
  function offerUndo({ id, startsAt }: CalendarEvent): void {
    system.playHaptic("success");
    const toastId = toast.success(
      `${formatDate(startsAt, "dayAndMonth")} went as planned.`,
      {
        action: {
          label: "Undo",
          onClick() {
            outcomeMutation.mutate({ id, outcome: null });
            toast.dismiss(toastId);
          },
        },
      },
    );
  }

  return {
    handleEventPress: (eventId) =>
      navigation.navigate("EventDetail", { eventId }),
    handleAsPlanned: (event) =>
      outcomeMutation.mutate(
        { id: event.id, outcome: "as_planned" },
        {
          onSuccess: () => offerUndo(event),
        },
      ),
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
