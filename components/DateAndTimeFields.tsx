import type { ReactNode } from "react";

import { Columns } from "./Columns";
import { DateTimeField } from "./DateTimeField";
import { Field } from "./Field";

type DateAndTimeFieldsProps = {
  label: string;
  value: Date;
  errorMessage?: string;
  onChange: (value: Date) => void;
};

export function DateAndTimeFields({
  label,
  value,
  errorMessage,
  onChange,
}: DateAndTimeFieldsProps): ReactNode {
  return (
    <Field label={label} errorMessage={errorMessage}>
      <Columns>
        <DateTimeField
          isLabelHidden
          label={`${label} date`}
          mode="date"
          value={value}
          onChange={onChange}
        />
        <DateTimeField
          isLabelHidden
          label={`${label} time`}
          mode="time"
          value={value}
          onChange={onChange}
        />
      </Columns>
    </Field>
  );
}
