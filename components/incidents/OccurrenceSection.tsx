import { format, parseISO } from "date-fns";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import type { ViewProps } from "react-native";

import { Chip } from "@/components/Chip";
import { Columns } from "@/components/Columns";
import { DateTimeField } from "@/components/DateTimeField";
import { Field } from "@/components/Field";
import type { IconName } from "@/components/Icon";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useActionMenu } from "@/context/ActionMenuContext";
import { toCalendarDate } from "@/domain/dates";
import type { IncidentFormValues } from "@/domain/incidents/incidentForm";
import {
  setOccurrenceDate,
  setOccurrenceMonth,
} from "@/domain/incidents/occurrenceInput";
import { differsFromDeviceOffset } from "@/domain/incidents/occurrenceText";
import type { TimePrecision } from "@/types/api";

import { MonthFields } from "./MonthFields";

const PRECISIONS: TimePrecision[] = ["minute", "day", "month"];
const PRECISION_OPTIONS: Record<
  TimePrecision,
  { label: string; icon: IconName }
> = {
  minute: { label: "Exact time", icon: "clock-outline" },
  day: { label: "Day only", icon: "calendar" },
  month: { label: "Month only", icon: "calendar-month-outline" },
};

// The time picker needs a date on which every clock time exists in the device's zone.
const TIME_PICKER_DATE = "2025-01-15";

type OccurrenceSectionProps = {
  control: Control<IncidentFormValues>;
  onLayout: ViewProps["onLayout"];
};

export function OccurrenceSection({
  control,
  onLayout,
}: OccurrenceSectionProps): ReactNode {
  const showActionMenu = useActionMenu();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: "occurrence" });
  const { precision, timeZone, month, date, time, initialInstant } = value;
  const precisionLabel = PRECISION_OPTIONS[precision].label;
  const isInOtherZone = differsFromDeviceOffset(
    timeZone,
    initialInstant ? parseISO(initialInstant) : new Date(),
  );

  function openPrecisionMenu(): void {
    showActionMenu(
      "How much do you remember?",
      PRECISIONS.map((option) => ({
        ...PRECISION_OPTIONS[option],
        onSelect: () => onChange({ ...value, precision: option }),
      })),
    );
  }

  return (
    <Section
      title={month ? "When" : "When did it happen?"}
      action={
        <Chip
          label={precisionLabel}
          accessibilityLabel={`Precision: ${precisionLabel}`}
          trailingIcon="menu-down"
          onPress={openPrecisionMenu}
        />
      }
      onLayout={onLayout}
    >
      <Field errorMessage={fieldState.error?.message}>
        {precision === "month" ? (
          <MonthFields
            value={month}
            onChange={(pickedMonth) =>
              onChange(setOccurrenceMonth(value, pickedMonth))
            }
          />
        ) : (
          <Columns>
            <DateTimeField
              isLabelHidden
              label="Date"
              mode="date"
              value={date ? parseISO(date) : null}
              onChange={(pickedDate) =>
                onChange(setOccurrenceDate(value, toCalendarDate(pickedDate)))
              }
            />
            {precision === "minute" && (
              <DateTimeField
                isLabelHidden
                label="Time"
                mode="time"
                value={time ? parseISO(`${TIME_PICKER_DATE}T${time}`) : null}
                onChange={(pickedTime) =>
                  onChange({ ...value, time: format(pickedTime, "HH:mm") })
                }
              />
            )}
          </Columns>
        )}
      </Field>
      {precision === "minute" && isInOtherZone && (
        <Text variant="detail" color="textSecondary">
          This is the local time where it was logged (
          {timeZone.replaceAll("_", " ")}).
        </Text>
      )}
    </Section>
  );
}
