import {
  addYears,
  endOfMonth,
  nextFriday,
  setHours,
  startOfDay,
  startOfMonth,
} from "date-fns";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { useConfirmation } from "@/context/ConfirmationContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import {
  scheduleSchema,
  type ScheduleValues,
} from "@/domain/calendar/formSchemas";
import { hasStarted } from "@/domain/calendar/outcomes";
import { listOvernightPlans } from "@/domain/calendar/overnights";
import type { EventTimes } from "@/domain/calendar/recurrence";
import {
  listScheduleHandovers,
  type Schedule,
} from "@/domain/calendar/scheduleTemplates";
import { toCalendarDate } from "@/domain/dates";
import { formatCount, formatDate } from "@/domain/formatting";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { type RecordForm, useRecordForm } from "@/hooks/forms/useRecordForm";
import {
  createSchedule,
  findAffectedStays,
} from "@/services/calendar/scheduleWrites";
import { listChildren } from "@/services/database/queries/family";
import type { Parent } from "@/types/api";
import type { Child } from "@/types/records";

const DEFAULT_HANDOVER_HOUR = 17;

type SchedulePreview = {
  month: Date;
  events: EventTimes[];
  parentsByDate?: Record<string, Parent>;
};

type ScheduleEditorState = RecordForm<ScheduleValues, Schedule> & {
  values: ScheduleValues;
  childOptions: Child[];
  preview: SchedulePreview;
  handlePreviewMonthChange: (month: Date) => void;
};

function getDefaultValues(childIds: string[]): ScheduleValues {
  const firstHandoverAt = setHours(
    startOfDay(nextFriday(new Date())),
    DEFAULT_HANDOVER_HOUR,
  );
  return {
    templateName: "Alternate weekends",
    firstParent: "coparent",
    firstHandoverAt,
    repeatUntil: addYears(firstHandoverAt, 1),
    childIds,
  };
}

function buildPreview(values: ScheduleValues, month: Date): SchedulePreview {
  const { data: schedule } = scheduleSchema.safeParse(values);
  const events = schedule ? listScheduleHandovers(schedule) : [];
  const dateRange = {
    from: toCalendarDate(startOfMonth(month)),
    to: toCalendarDate(endOfMonth(month)),
  };
  return {
    month,
    events,
    parentsByDate: listOvernightPlans(events, dateRange).at(0)?.parentsByDate,
  };
}

export function useScheduleEditor(childIds: string[]): ScheduleEditorState {
  const { database } = useWorkspace();
  const requestConfirmation = useConfirmation();
  const [previewMonth, setPreviewMonth] = useState<Date | null>(null);
  const [defaultValues] = useState(() => getDefaultValues(childIds));
  const { data: childOptions = [] } = useLocalQuery(["children"], listChildren);
  const recordForm = useRecordForm({
    schema: scheduleSchema,
    defaultValues,
    saveRecord: createSchedule,
  });
  const { form } = recordForm;
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };

  async function confirmReplacement(schedule: Schedule): Promise<boolean> {
    const { replacedStays } = findAffectedStays(database, schedule);
    if (replacedStays.length === 0) return true;
    const lastPastDate = replacedStays
      .filter(({ handover }) => hasStarted(handover, new Date()))
      .map(({ firstNight }) => firstNight)
      .sort()
      .at(-1);
    if (lastPastDate) {
      const message = `Past handovers can't be replaced. Start after ${formatDate(lastPastDate, "date")}.`;
      form.setError("firstHandoverAt", { message });
      return false;
    }
    return requestConfirmation({
      title: "Replace the current schedule?",
      message: `This replaces ${formatCount(replacedStays.length, "handover")} already planned for these dates.`,
      confirmLabel: "Replace",
    });
  }

  return {
    ...recordForm,
    values,
    childOptions,
    preview: buildPreview(values, previewMonth ?? values.firstHandoverAt),
    handlePreviewMonthChange: setPreviewMonth,
    handleSave: form.handleSubmit(async (schedule) => {
      if (await confirmReplacement(schedule)) recordForm.handleSave();
    }),
  };
}
