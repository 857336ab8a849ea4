import type { PropsWithChildren, ReactNode } from "react";
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { Chip } from "./Chip";
import { Field } from "./Field";

/** Categories, contacts and children have this shape already. */
export type ChipOption<Id> = { id: Id; name: string };

type ChipSelectProps<Id, Value, NextValue> = PropsWithChildren<{
  label?: string;
  options: ChipOption<Id>[];
  value: Value;
  errorMessage?: string;
  onChange: (value: NextValue) => void;
}>;

export function ChipSelect<Id>({
  label,
  options,
  value,
  errorMessage,
  onChange,
  children,
}: ChipSelectProps<Id, Id | null | undefined, Id>): ReactNode {
  return (
    <Field label={label} errorMessage={errorMessage}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(({ id, name }) => (
          <Chip
            key={String(id)}
            role="radio"
            label={name}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        {children}
      </View>
    </Field>
  );
}

export function ChipMultiSelect<Id>({
  label,
  options,
  value,
  errorMessage,
  onChange,
  children,
}: ChipSelectProps<Id, Id[], Id[]>): ReactNode {
  function toggleOption(id: Id): void {
    onChange(
      value.includes(id)
        ? value.filter((selectedId) => selectedId !== id)
        : [...value, id],
    );
  }

  return (
    <Field label={label} errorMessage={errorMessage}>
      <View role="group" aria-label={label} style={styles.chips}>
        {options.map(({ id, name }) => (
          <Chip
            key={String(id)}
            role="checkbox"
            label={name}
            isSelected={value.includes(id)}
            onPress={() => toggleOption(id)}
          />
        ))}
        {children}
      </View>
    </Field>
  );
}

type FormChipSelectProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label?: string;
  options: ChipOption<unknown>[];
  isMultiple?: boolean;
};

export function FormChipSelect<Values extends FieldValues, Output>({
  control,
  name,
  isMultiple,
  ...selectProps
}: FormChipSelectProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const Select = isMultiple ? ChipMultiSelect : ChipSelect;
  return (
    <Select
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
      {...selectProps}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
