import type { ReactNode } from "react";

import { DateRangeFields } from "@/components/incidents/DateRangeFields";
import { Section } from "@/components/Section";
import type { DateRange } from "@/domain/dates";

type PeriodSectionProps = {
  /** Undefined selects all dates. */
  value: DateRange | undefined;
  onChange: (value: DateRange | undefined) => void;
};

export function PeriodSection({
  value,
  onChange,
}: PeriodSectionProps): ReactNode {
  return (
    <Section title="Period">
      <DateRangeFields
        value={value}
        onChange={onChange}
        onClear={() => onChange(undefined)}
      />
    </Section>
  );
}
