import type { PropsWithChildren, ReactNode } from "react";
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

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
