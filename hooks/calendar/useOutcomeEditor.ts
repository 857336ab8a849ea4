import { useWatch } from "react-hook-form";

import { useConfirmation } from "@/context/ConfirmationContext";
import {
  needsResponsibleParent,
  type OutcomeFields,
  outcomeSchema,
  type OutcomeValues,
} from "@/domain/calendar/formSchemas";
import { type RecordForm, useRecordForm } from "@/hooks/forms/useRecordForm";
import { recordOutcome } from "@/services/calendar/eventWrites";
import type { EventOutcome } from "@/types/api";
import type { CalendarEvent } from "@/types/records";

import { useEventActions } from "./useEventActions";

type OutcomeEditorState = RecordForm<OutcomeValues, OutcomeFields> & {
  outcome: EventOutcome | null;
};

export function useOutcomeEditor(event: CalendarEvent): OutcomeEditorState {
  const requestConfirmation = useConfirmation();
  const { handleIncidentCreate } = useEventActions();

  async function offerIncident(savedEvent: CalendarEvent): Promise<void> {
    if (!needsResponsibleParent(savedEvent.outcome) || savedEvent.incidentId)
      return;
    const isConfirmed = await requestConfirmation({
      title: "Log this as an incident too?",
      message:
        "The outcome is saved. An incident also lets you add notes and evidence.",
      confirmLabel: "Log as incident",
      cancelLabel: "Not now",
    });
    if (isConfirmed) handleIncidentCreate(savedEvent);
  }

  const recordForm = useRecordForm({
    schema: outcomeSchema,
    defaultValues: {
      plannedAt: new Date(event.startsAt),
      outcome: event.outcome,
      actualAt: new Date(event.actualAt ?? event.startsAt),
      responsibleParent: event.responsibleParent,
    },
    saveRecord: (context, fields) => recordOutcome(context, event.id, fields),
    onSaved: (fields) => offerIncident({ ...event, ...fields }),
  });
  const outcome = useWatch({
    control: recordForm.form.control,
    name: "outcome",
  });
  return { ...recordForm, outcome };
}
