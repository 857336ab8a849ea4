import type { ReactNode } from "react";

import { CodeEntrySection } from "@/app/auth/CodeEntrySection";
import { EmailEntrySection } from "@/app/auth/EmailEntrySection";
import { OfflineBanner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useChangeEmail } from "@/hooks/account/useChangeEmail";

export function ChangeEmailScreen(): ReactNode {
  const { currentEmail, isOnline, verification, handleBack } = useChangeEmail();
  return (
    <Screen hasGradient title="Change email" onBack={handleBack}>
      <ScrollContent>
        {!isOnline && <OfflineBanner message="Connect to change your email." />}
        <Section title="What changes">
          <ListRow
            icon="email-lock-outline"
            title={`${currentEmail} will no longer open your records. We won't write to it about this.`}
          />
          <ListRow icon="logout" title="Your other devices are signed out." />
          <ListRow
            icon="eye-off-outline"
            title="The other parent isn't told, and never sees your new address."
          />
        </Section>
        {verification.codeRecipient === null ? (
          <EmailEntrySection
            verification={verification}
            title="Your new address"
            label="New email"
          />
        ) : (
          <CodeEntrySection
            verification={verification}
            submitLabel="Confirm new email"
            emailChangeLabel="Use another address"
          >
            <Text variant="detail" color="textSecondary">
              An address that already has a Kinlog account gets no code.
            </Text>
          </CodeEntrySection>
        )}
      </ScrollContent>
    </Screen>
  );
}
