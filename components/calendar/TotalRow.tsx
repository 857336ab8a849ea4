import type { ReactNode } from "react";
import { View } from "react-native";

import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";

type TotalRowProps = {
  label: string;
  value: string | number;
  description?: string;
};

export function TotalRow({
  label,
  value,
  description,
}: TotalRowProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      accessibilityHint={description}
    >
      <ListRow
        title={label}
        description={description}
        trailing={<Text variant="heading">{value}</Text>}
      />
    </View>
  );
}
