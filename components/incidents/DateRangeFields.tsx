import type { ReactNode } from "react";

import { ChipSelect } from "@/components/ChipSelect";
import { Columns } from "@/components/Columns";
import { DateTimeField } from "@/components/DateTimeField";
import {
  DATE_RANGE_PRESETS,
  findDateRangePreset,
  getPresetDateRange,
} from "@/domain/dateRanges";
import { type DateRange, toCalendarDate } from "@/domain/dates";
import { parseISO } from "date-fns";

const PRESET_OPTIONS = DATE_RANGE_PRESETS.map((id) => ({ id, name: id }));

type DateRangeFieldsProps = {
  value: DateRange | undefined;
  /** `from` is never after `to`: a date that passes the other bound moves it. */
  onChange: (value: DateRange) => void;
};

export function DateRangeFields({
  value,
  onChange,
}: DateRangeFieldsProps): ReactNode {
  function handleFromChange(date: Date): void {
    const from = toCalendarDate(date);
    const to = value?.to ?? toCalendarDate(new Date());
    onChange({ from, to: to < from ? from : to });
  }

  function handleToChange(date: Date): void {
    const to = toCalendarDate(date);
    onChange({ from: value && value.from < to ? value.from : to, to });
  }

  return (
    <>
      <ChipSelect
        options={PRESET_OPTIONS}
        value={value && findDateRangePreset(value, new Date())}
        onChange={(preset) => onChange(getPresetDateRange(preset, new Date()))}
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
          onChange={handleToChange}
        />
      </Columns>
    </>
  );
}
