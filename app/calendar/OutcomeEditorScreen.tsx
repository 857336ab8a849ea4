import type { ReactNode } from "react";

import { FormChipSelect } from "@/components/ChipSelect";
import { FormDateAndTimeFields } from "@/components/DateAndTimeFields";
import { FormScreen } from "@/components/FormScreen";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { needsResponsibleParent } from "@/domain/calendar/formSchemas";
import { OUTCOME_LABELS, PARENT_LABELS } from "@/domain/calendar/labels";
import { formatDate } from "@/domain/formatting";
import { listOptions } from "@/domain/listOptions";
import { useOutcomeEditor } from "@/hooks/calendar/useOutcomeEditor";
import type { ScreenProps } from "@/types/navigation";

export function OutcomeEditorScreen({
  route,
}: ScreenProps<"OutcomeEditor">): ReactNode {
  const { event } = route.params;
  const {
    form: { control },
    outcome,
    isSaving,
    handleSave,
    handleClose,
  } = useOutcomeEditor(event);
  return (
    <FormScreen
      title="Outcome"
      isSaving={isSaving}
      onSave={handleSave}
      onClose={handleClose}
    >
      <Section title="What happened">
        <Text color="textSecondary">
          {event.title}, planned for {formatDate(event.startsAt, "dateTime")}
        </Text>
        <FormChipSelect
          control={control}
          name="outcome"
          options={listOptions(OUTCOME_LABELS)}
        />
      </Section>
      {needsResponsibleParent(outcome) && (
        <Section title={outcome === "late" ? "Who was late" : "Who missed it"}>
          <FormChipSelect
            control={control}
            name="responsibleParent"
            options={listOptions(PARENT_LABELS)}
          />
          {outcome === "late" && (
            <FormDateAndTimeFields
              control={control}
              name="actualAt"
              label="Arrival"
            />
          )}
        </Section>
      )}
    </FormScreen>
  );
}
