import type { PropsWithChildren, ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import { ChipMultiSelect } from "@/components/ChipSelect";
import { Text } from "@/components/Text";
import type { IncidentFormValues } from "@/domain/incidents/incidentForm";
import type { NamedRecord } from "@/domain/incidents/references";

type ReferenceSelectProps = PropsWithChildren<{
  control: Control<IncidentFormValues>;
  name: "contactIds" | "childIds" | "documentIds";
  label: string;
  options: NamedRecord[];
  emptyMessage?: string;
}>;

export function ReferenceSelect({
  control,
  name,
  label,
  options,
  emptyMessage,
  children,
}: ReferenceSelectProps): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return (
    <ChipMultiSelect
      label={label}
      options={options}
      value={value}
      onChange={onChange}
    >
      {options.length === 0 && emptyMessage !== undefined && (
        <Text variant="detail" color="textSecondary">
          {emptyMessage}
        </Text>
      )}
      {children}
    </ChipMultiSelect>
  );
}
