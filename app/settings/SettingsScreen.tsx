import type { ReactNode } from "react";

import { LegalNotice } from "@/components/LegalNotice";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <ScrollContent>
        <LegalNotice />
      </ScrollContent>
    </Screen>
  );
}
