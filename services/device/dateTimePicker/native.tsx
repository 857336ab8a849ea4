import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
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

/** The library's component resets the open dialog to `value` whenever a handler's identity changes. */
export function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);
  return null;
}

export const NativeDateTimePicker =
  Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
