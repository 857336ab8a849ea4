import { parseISO } from "date-fns";
import type { ReactNode } from "react";

import { ChipSelect } from "@/components/ChipSelect";
import { Columns } from "@/components/Columns";
import { DateTimeField } from "@/components/DateTimeField";
import {
  DATE_RANGE_PRESETS,
  type DateRangePreset,
  findDateRangePreset,
  getPresetDateRange,
  isDateRangeValid,
} from "@/domain/dateRanges";
import { type DateRange, toCalendarDate } from "@/domain/dates";

const ALL_DATES = "All dates";

type OptionName = DateRangePreset | typeof ALL_DATES;

type DateRangeFieldsProps = {
  value: DateRange | undefined;
  /** Can receive a reversed range; see `isDateRangeValid`. */
  onChange: (value: DateRange) => void;
  /** Adds an "All dates" option. */
  onClear?: () => void;
};

export function DateRangeFields({
  value,
  onChange,
  onClear,
}: DateRangeFieldsProps): ReactNode {
  const optionNames: OptionName[] = onClear
    ? [ALL_DATES, ...DATE_RANGE_PRESETS]
    : DATE_RANGE_PRESETS;

  function handleFromChange(date: Date): void {
    onChange({
      from: toCalendarDate(date),
      to: value?.to ?? toCalendarDate(new Date()),
    });
  }

  function handleToChange(date: Date): void {
    const to = toCalendarDate(date);
    onChange({ from: value?.from ?? to, to });
  }

  return (
    <>
      <ChipSelect<OptionName>
        options={optionNames.map((name) => ({ id: name, name }))}
        value={value ? findDateRangePreset(value, new Date()) : ALL_DATES}
        onChange={(name) =>
          name === ALL_DATES
            ? onClear?.()
            : onChange(getPresetDateRange(name, new Date()))
        }
      />
      <Columns>
        <DateTimeField
          label="From"
          mode="date"
          value={value ? parseISO(value.from) : null}
          onChange={handleFromChange}
        />
        <DateTimeField
          label="To"
          mode="date"
          value={value ? parseISO(value.to) : null}
          errorMessage={
            value && !isDateRangeValid(value)
              ? "The end date can't be before the start date."
              : undefined
          }
          onChange={handleToChange}
        />
      </Columns>
    </>
  );
}
