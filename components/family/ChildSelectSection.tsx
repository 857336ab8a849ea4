import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";

import { FormChipSelect } from "@/components/ChipSelect";
import { Section } from "@/components/Section";
import type { Child } from "@/types/records";

type ChildSelectSectionProps<Values extends FieldValues> = {
  control: Control<Values, unknown, Values>;
  name: FieldPath<Values>;
  options: Child[];
};

export function ChildSelectSection<Values extends FieldValues>({
  options,
  ...fieldProps
}: ChildSelectSectionProps<Values>): ReactNode {
  if (options.length === 0) return null;
  return (
    <Section title="Who it's about">
      <FormChipSelect
        options={[{ id: null, name: "Whole family" }, ...options]}
        {...fieldProps}
      />
    </Section>
  );
}
