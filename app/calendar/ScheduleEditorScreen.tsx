import type { ReactNode } from "react";

import { MonthGrid } from "@/components/calendar/MonthGrid";
import { FormChipSelect } from "@/components/ChipSelect";
import { FormDateAndTimeFields } from "@/components/DateAndTimeFields";
import { FormDateTimeField } from "@/components/DateTimeField";
import { FormScreen } from "@/components/FormScreen";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { PARENT_LABELS } from "@/domain/calendar/labels";
import {
  SCHEDULE_TEMPLATES,
  TEMPLATE_NAMES,
} from "@/domain/calendar/scheduleTemplates";
import { listOptions } from "@/domain/listOptions";
import { useScheduleEditor } from "@/hooks/calendar/useScheduleEditor";
import type { ScreenProps } from "@/types/navigation";

const TEMPLATE_OPTIONS = TEMPLATE_NAMES.map((name) => ({ id: name, name }));

export function ScheduleEditorScreen({
  route,
}: ScreenProps<"ScheduleEditor">): ReactNode {
  const {
    form: { control },
    values,
    childOptions,
    preview,
    isSaving,
    handlePreviewMonthChange,
    handleSave,
    handleClose,
  } = useScheduleEditor(route.params.childIds);
  return (
    <FormScreen
      title="Schedule"
      isSaving={isSaving}
      onSave={handleSave}
      onClose={handleClose}
    >
      <Section title="Pattern">
        <FormChipSelect
          control={control}
          name="templateName"
          options={TEMPLATE_OPTIONS}
        />
        <Text variant="detail" color="textSecondary">
          {SCHEDULE_TEMPLATES[values.templateName].description}
        </Text>
      </Section>
      <Section title="When">
        <FormDateAndTimeFields
          control={control}
          name="firstHandoverAt"
          label="First handover"
        />
        <FormDateTimeField
          control={control}
          name="repeatUntil"
          label="Repeat until"
          mode="date"
        />
      </Section>
      <Section title="Who">
        <FormChipSelect
          control={control}
          name="firstParent"
          label="The first night is with"
          options={listOptions(PARENT_LABELS)}
        />
        {childOptions.length > 0 && (
          <FormChipSelect
            isMultiple
            control={control}
            name="childIds"
            label="Children"
            options={childOptions}
          />
        )}
      </Section>
      <MonthGrid {...preview} onMonthChange={handlePreviewMonthChange} />
    </FormScreen>
  );
}
