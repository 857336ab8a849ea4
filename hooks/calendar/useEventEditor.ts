import {
  addHours,
  addMilliseconds,
  differenceInMilliseconds,
  parseISO,
  setHours,
} from "date-fns";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import {
  type EventInput,
  eventSchema,
  type EventValues,
} from "@/domain/calendar/formSchemas";
import { hasStarted } from "@/domain/calendar/outcomes";
import { getDeviceTimeZone } from "@/domain/dates";
import { useCurrentTime } from "@/hooks/data/useCurrentTime";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { type RecordForm, useRecordForm } from "@/hooks/forms/useRecordForm";
import {
  createEvents,
  type SeriesScope,
  updateEvents,
} from "@/services/calendar/eventWrites";
import { listChildren } from "@/services/database/queries/family";
import type { CalendarParamList } from "@/types/navigation/calendar";
import type { Child } from "@/types/records";

const DEFAULT_START_HOUR = 17;

type EventEditorParams = CalendarParamList["EventEditor"];

type EventEditorState = RecordForm<EventValues, EventInput> & {
  childOptions: Child[];
  isRepeating: boolean;
  canEditSeries: boolean;
  scope: SeriesScope;
  handleScopeChange: (scope: SeriesScope) => void;
  handleStartChange: (startsAt: Date) => void;
};

function getDefaultValues({ event, date }: EventEditorParams): EventValues {
  const repetition = { recurrence: null, repeatUntil: null };
  if (event) {
    const { title, type, childIds, notes } = event;
    return {
      title,
      type,
      childIds,
      notes,
      startsAt: new Date(event.startsAt),
      endsAt: new Date(event.endsAt),
      ...repetition,
    };
  }
  const startsAt = setHours(parseISO(date), DEFAULT_START_HOUR);
  return {
    title: "",
    type: "other",
    childIds: [],
    notes: "",
    startsAt,
    endsAt: addHours(startsAt, 1),
    ...repetition,
  };
}

export function useEventEditor(params: EventEditorParams): EventEditorState {
  const { event } = params;
  const currentTime = useCurrentTime();
  const [scope, setScope] = useState<SeriesScope>("single");
  const { data: childOptions = [] } = useLocalQuery(["children"], listChildren);
  const recordForm = useRecordForm({
    schema: eventSchema,
    defaultValues: getDefaultValues(params),
    saveRecord(context, input) {
      if (event) updateEvents(context, event, input.details, scope);
      else createEvents(context, input, getDeviceTimeZone());
    },
  });
  const { form } = recordForm;
  const recurrence = useWatch({ control: form.control, name: "recurrence" });

  function handleStartChange(startsAt: Date): void {
    const durationMs = Math.max(
      differenceInMilliseconds(
        form.getValues("endsAt"),
        form.getValues("startsAt"),
      ),
      0,
    );
    form.setValue("startsAt", startsAt, { shouldDirty: true });
    form.setValue("endsAt", addMilliseconds(startsAt, durationMs), {
      shouldValidate: true,
    });
  }

  return {
    ...recordForm,
    childOptions,
    isRepeating: recurrence !== null,
    canEditSeries: !!event?.seriesId && !hasStarted(event, currentTime),
    scope,
    handleScopeChange: setScope,
    handleStartChange,
  };
}
