/** The picker is open while it is mounted. It shows `value` in the device's zone. */
export type DateTimePickerProps = {
  mode: "date" | "time";
  title: string;
  value: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
};
