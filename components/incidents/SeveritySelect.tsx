import type { ReactNode } from "react";

import { Field } from "@/components/Field";
import { SEVERITY_LEVELS } from "@/constants/severity";
import { formatSeverity } from "@/domain/incidents/summary";

import { SeverityTile, SeverityTileRow } from "./SeverityTile";

type SeveritySelectProps = {
  value: number | null;
  errorMessage?: string;
  onChange: (severity: number) => void;
};

export function SeveritySelect({
  value,
  errorMessage,
  onChange,
}: SeveritySelectProps): ReactNode {
  return (
    <Field errorMessage={errorMessage}>
      <SeverityTileRow role="radiogroup">
        {SEVERITY_LEVELS.map((severity) => (
          <SeverityTile
            key={severity}
            role="radio"
            severity={severity}
            value={severity}
            isSelected={severity === value}
            accessibilityLabel={formatSeverity(severity)}
            onPress={() => onChange(severity)}
          />
        ))}
      </SeverityTileRow>
    </Field>
  );
}
