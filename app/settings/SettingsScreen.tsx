import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AccountSections } from "@/app/account/AccountSections";
import { Avatar } from "@/components/family/Avatar";
import { RecordCard } from "@/components/family/RecordCard";
import { Icon } from "@/components/Icon";
import { LegalNotice } from "@/components/LegalNotice";
import { ListRow, SwitchRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useSettings } from "@/hooks/settings/useSettings";

export function SettingsScreen(): ReactNode {
  const settings = useSettings();
  const { user, isOnline } = settings;
  return (
    <Screen title="Settings" onBack={settings.handleBack}>
      <ScrollContent>
        <RecordCard
          badge={<Avatar name={user.displayName} />}
          title={user.displayName}
          details={[user.email]}
          trailing={<Icon name="pencil-outline" color="textSecondary" />}
          onPress={settings.handleProfilePress}
        />
        <Section title="Incidents">
          <ListRow
            icon="tag-outline"
            title="Categories"
            onPress={settings.handleCategoriesPress}
          />
          <ListRow
            icon="delete-restore"
            title="Recently deleted"
            onPress={settings.handleRecentlyDeletedPress}
          />
        </Section>
        <Section title="Messages">
          <SwitchRow
            icon="email-outline"
            title="Email me about unread messages"
            description={
              isOnline
                ? "The email never includes the message."
                : "You're offline. Connect to change this."
            }
            value={user.emailNotificationsEnabled}
            isDisabled={!isOnline || settings.isSavingProfile}
            onChange={settings.handleEmailNotificationsChange}
          />
        </Section>
        <AccountSections />
        <LegalNotice />
        <Text variant="caption" color="textSecondary" style={styles.version}>
          Version {settings.appVersion}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: "center" },
});
