import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";

import { AndroidDateTimePicker } from "./native";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_VALUE = new Date("2027-01-08T17:00:00Z");
const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildPicker(onConfirm = jest.fn()) {
  return (
    <AndroidDateTimePicker
      mode="date"
      title="Date"
      value={INITIAL_VALUE}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => openDialog.mockClear());

test("a render with new handlers does not reopen the Android dialog", () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test("the picked date goes to the latest handler", () => {
  const onConfirm = jest.fn();
  const pickedDate = new Date("2027-01-05T17:00:00Z");
  const nativeEvent = { timestamp: pickedDate.getTime(), utcOffset: 0 };
  render(buildPicker());
  screen.rerender(buildPicker(onConfirm));

  openDialog.mock.calls[0][0].onValueChange?.({ nativeEvent }, pickedDate);

  expect(onConfirm).toHaveBeenCalledWith(pickedDate);
});
