import type { ReactNode } from "react";
import { Controller } from "react-hook-form";

import { ChipSelect, FormChipSelect } from "@/components/ChipSelect";
import {
  DateAndTimeFields,
  FormDateAndTimeFields,
} from "@/components/DateAndTimeFields";
import { FormDateTimeField } from "@/components/DateTimeField";
import { FormScreen } from "@/components/FormScreen";
import { Section } from "@/components/Section";
import { FormTextField } from "@/components/TextField";
import { EVENT_TYPE_LABELS, RECURRENCE_LABELS } from "@/domain/calendar/labels";
import { listOptions } from "@/domain/listOptions";
import { useEventEditor } from "@/hooks/calendar/useEventEditor";
import type { ScreenProps } from "@/types/navigation";

const RECURRENCE_OPTIONS = [
  { id: null, name: "Never" },
  ...listOptions(RECURRENCE_LABELS),
];
const SCOPE_OPTIONS = listOptions({
  single: "Only this event",
  following: "This and following events",
});

export function EventEditorScreen({
  route,
}: ScreenProps<"EventEditor">): ReactNode {
  const { event } = route.params;
  const {
    form: { control },
    childOptions,
    isRepeating,
    canEditSeries,
    scope,
    isSaving,
    handleScopeChange,
    handleStartChange,
    handleSave,
    handleClose,
  } = useEventEditor(route.params);
  // The type and the children of a schedule's handover belong to the schedule.
  const isScheduleHandover = !!event?.receivingParent;
  return (
    <FormScreen
      title={event ? "Edit event" : "New event"}
      isSaving={isSaving}
      onSave={handleSave}
      onClose={handleClose}
    >
      {canEditSeries && (
        <Section title="Apply changes to">
          <ChipSelect
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={handleScopeChange}
          />
        </Section>
      )}
      <Section>
        <FormTextField control={control} name="title" label="Title" />
        {!isScheduleHandover && (
          <FormChipSelect
            control={control}
            name="type"
            label="Type"
            options={listOptions(EVENT_TYPE_LABELS)}
          />
        )}
        {!isScheduleHandover && childOptions.length > 0 && (
          <FormChipSelect
            isMultiple
            control={control}
            name="childIds"
            label="Children"
            options={childOptions}
          />
        )}
      </Section>
      <Section title="When">
        <Controller
          control={control}
          name="startsAt"
          render={({ field }) => (
            <DateAndTimeFields
              label="Start"
              value={field.value}
              onChange={handleStartChange}
            />
          )}
        />
        <FormDateAndTimeFields control={control} name="endsAt" label="End" />
        {!event && (
          <FormChipSelect
            control={control}
            name="recurrence"
            label="Repeats"
            options={RECURRENCE_OPTIONS}
          />
        )}
        {isRepeating && (
          <FormDateTimeField
            control={control}
            name="repeatUntil"
            label="Repeat until"
            mode="date"
          />
        )}
      </Section>
      <Section>
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </Section>
    </FormScreen>
  );
}
