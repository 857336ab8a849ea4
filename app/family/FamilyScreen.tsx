import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";

// SCAFFOLD
export function FamilyScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen title="Family">
      <ListRow
        title="Key info"
        onPress={() => navigation.navigate("KeyInfoList")}
      />
    </Screen>
  );
}
