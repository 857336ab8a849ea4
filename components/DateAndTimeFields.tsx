import type { ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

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

type FormDateAndTimeFieldsProps<Values extends FieldValues, Output> = Omit<
  DateAndTimeFieldsProps,
  "value" | "errorMessage" | "onChange"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Date>;
};

export function FormDateAndTimeFields<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateAndTimeFieldsProps<Values, Output>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateAndTimeFields
      value={value}
      errorMessage={fieldState.error?.message}
      onChange={onChange}
      {...fieldProps}
    />
  );
}
