import type { DateTimePickerProps } from "@/services/device/dateTimePicker/types";
import { parseISO } from "date-fns";
import type { ReactNode } from "react";
import { TextInput } from "react-native";

/** Confirms the ISO 8601 text that a test enters. */
export function FakeDateTimePicker({
  onConfirm,
}: DateTimePickerProps): ReactNode {
  return (
    <TextInput
      aria-label="Picker value"
      onChangeText={(text) => onConfirm(parseISO(text))}
    />
  );
}
