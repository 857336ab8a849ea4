import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";

export function FamilyScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen title="Family">
      <ScrollContent>
        <ListRow
          title="Calendar"
          onPress={() => navigation.navigate("Calendar")}
        />
        <ListRow
          title="Key info"
          onPress={() => navigation.navigate("KeyInfoList")}
        />
      </ScrollContent>
    </Screen>
  );
}
