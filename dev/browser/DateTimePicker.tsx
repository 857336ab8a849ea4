import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import type { DateTimePickerProps } from "@/services/device/dateTimePicker/types";
import { format, parse } from "date-fns";
import { type ReactNode, useState } from "react";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <Button
          label="Done"
          isDisabled={!text}
          onPress={() => onConfirm(parse(text, INPUT_FORMATS[mode], value))}
        />
      }
    >
      <input
        aria-label="Picker value"
        type={mode}
        value={text}
        style={{ fontSize: 18, padding: 12 }}
        onChange={(event) => setText(event.target.value)}
      />
    </BottomSheet>
  );
}
