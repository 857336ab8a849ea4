import { set } from "date-fns";
import { type ReactNode, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import {
  Keyboard,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useAdapters } from "@/context/AdaptersContext";
import { formatDate } from "@/domain/formatting";
import { useColors } from "@/hooks/ui/useColors";

import { Field } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type DateTimeFieldProps = {
  label: string;
  /** The part of `value` that the field edits. The other part is kept. */
  mode: "date" | "time";
  value: Date | null;
  isLabelHidden?: boolean;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
  onChange: (value: Date) => void;
};

function applyPickedValue(
  mode: "date" | "time",
  initialValue: Date,
  pickedValue: Date,
): Date {
  // An unchanged value keeps its instant, which matters in the hour that repeats when DST ends.
  if (formatDate(initialValue, mode) === formatDate(pickedValue, mode))
    return initialValue;
  const [date, time] =
    mode === "date" ? [pickedValue, initialValue] : [initialValue, pickedValue];
  return set(date, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

export function DateTimeField({
  label,
  mode,
  value,
  isLabelHidden,
  errorMessage,
  style,
  onChange,
}: DateTimeFieldProps): ReactNode {
  const colors = useColors();
  const { DateTimePicker } = useAdapters();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const valueText = value ? formatDate(value, mode) : `Choose a ${mode}`;

  function handleOpen(): void {
    Keyboard.dismiss();
    setPickerValue(value ?? new Date());
  }

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      errorMessage={errorMessage}
      style={style}
    >
      <Touchable
        aria-label={`${label}: ${valueText}`}
        style={[
          styles.input,
          {
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.error : colors.outline,
          },
        ]}
        onPress={handleOpen}
      >
        <Icon
          name={mode === "date" ? "calendar" : "clock-outline"}
          size={20}
          color="primary"
        />
        <Text color={value ? "text" : "textSecondary"} style={styles.value}>
          {valueText}
        </Text>
      </Touchable>
      {pickerValue && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={pickerValue}
          onConfirm={(pickedValue) => {
            setPickerValue(null);
            onChange(applyPickedValue(mode, pickerValue, pickedValue));
          }}
          onDismiss={() => setPickerValue(null)}
        />
      )}
    </Field>
  );
}

type FormDateTimeFieldProps<Values extends FieldValues, Output> = Omit<
  DateTimeFieldProps,
  "value" | "errorMessage" | "onChange"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Date | null>;
};

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateTimeFieldProps<Values, Output>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateTimeField
      value={value}
      errorMessage={fieldState.error?.message}
      onChange={onChange}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  value: { flexShrink: 1 },
});
