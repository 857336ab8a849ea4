import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";

import type { DateTimePickerProps } from "./types";

function IosDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={() => onConfirm(selectedValue)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={selectedValue}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedValue(date)}
      />
    </BottomSheet>
  );
}

function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      onValueChange={(_event, date) => onConfirm(date)}
      onDismiss={onDismiss}
    />
  );
}

export const NativeDateTimePicker =
  Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
