import type { ReactNode } from "react";

import { ListRow, SwitchRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useLockSetting } from "@/hooks/account/useLockSetting";
import { useSignOut } from "@/hooks/account/useSignOut";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";

export function AccountSections(): ReactNode {
  const navigation = useAppNavigation();
  const lockSetting = useLockSetting();
  const confirmSignOut = useSignOut();
  return (
    <>
      <Section title="Security">
        <SwitchRow
          icon="lock-outline"
          title="App lock"
          description="Ask for your face, fingerprint or phone passcode when Kinlog starts, and after 2 minutes away."
          value={lockSetting.isEnabled}
          onChange={lockSetting.handleChange}
        />
        <ListRow
          icon="cellphone-lock"
          title="Signed-in devices"
          onPress={() => navigation.navigate("Devices")}
        />
        <ListRow
          icon="email-edit-outline"
          title="Change email"
          onPress={() => navigation.navigate("ChangeEmail")}
        />
      </Section>
      <Section title="Account">
        <ListRow
          icon="download-outline"
          title="Export all data"
          onPress={() => navigation.navigate("DataExport")}
        />
        <ListRow icon="logout" title="Sign out" onPress={confirmSignOut} />
        <ListRow
          isDestructive
          icon="delete-outline"
          title="Delete account"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Section>
    </>
  );
}
