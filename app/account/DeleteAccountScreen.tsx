import type { ReactNode } from "react";

import { CodeEntrySection } from "@/app/auth/CodeEntrySection";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useDeleteAccount } from "@/hooks/account/useDeleteAccount";

export function DeleteAccountScreen(): ReactNode {
  const {
    email,
    isOnline,
    verification,
    requestErrorMessage,
    handleExport,
    handleBack,
  } = useDeleteAccount();
  return (
    <Screen hasGradient title="Delete account" onBack={handleBack}>
      <ScrollContent>
        {!isOnline && (
          <OfflineBanner message="Connect to delete your account." />
        )}
        <Section title="Before you go">
          <ListRow
            icon="calendar-clock-outline"
            title="You have 30 days to change your mind"
            description="You're signed out everywhere now. Signing in again within 30 days cancels the deletion."
          />
          <ListRow
            icon="delete-outline"
            title="Then your records are erased"
            description="Incidents, files, family details and reports can't be recovered. This phone's copy is hidden now, and removed when Kinlog next connects after that."
          />
          <ListRow
            icon="message-lock-outline"
            title="The other parent keeps your conversation"
            description="They can still read its messages, files and call log, but can't add to it once your account is erased. It goes when both accounts have been erased."
          />
          <Button
            variant="outlined"
            icon="download-outline"
            label="Export my data first"
            onPress={handleExport}
          />
        </Section>
        {verification.codeRecipient === null ? (
          <Section title="Confirm it's you">
            <Text>We will email a code to {email}.</Text>
            {requestErrorMessage !== undefined && (
              <Banner isError message={requestErrorMessage} />
            )}
            <Button
              label="Email me a code"
              isLoading={verification.isRequestingCode}
              onPress={verification.handleEmailSubmit}
            />
          </Section>
        ) : (
          <CodeEntrySection
            isDestructive
            verification={verification}
            submitLabel="Delete my account"
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
