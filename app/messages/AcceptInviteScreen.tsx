import type { ReactNode } from "react";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { ConversationTerms } from "@/components/messages/ConversationTerms";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { FormTextField } from "@/components/TextField";
import { useAcceptInvite } from "@/hooks/messages/useAcceptInvite";
import type { ScreenProps } from "@/types/navigation";

export function AcceptInviteScreen({
  route,
}: ScreenProps<"AcceptInvite">): ReactNode {
  const {
    control,
    preview,
    userEmail,
    acceptErrorMessage,
    isOnline,
    isSubmitting,
    handleContinue,
    handleAccept,
    handleBack,
  } = useAcceptInvite(route.params.code);
  return (
    <Screen hasGradient title="Your invite" onBack={handleBack}>
      <ScrollContent>
        {!isOnline && (
          <OfflineBanner message="You need a connection to use an invite." />
        )}
        {preview ? (
          <>
            <Section title="Invited by">
              <ListRow
                icon="account-outline"
                title={preview.inviterName}
                description={preview.inviterEmail}
              />
            </Section>
            <ConversationTerms
              title="Before you accept"
              emailDescription={userEmail}
            />
            {acceptErrorMessage && (
              <Banner isError message={acceptErrorMessage} />
            )}
            <Button
              label="Accept invite"
              isDisabled={!isOnline}
              isLoading={isSubmitting}
              onPress={handleAccept}
            />
            <Button variant="outlined" label="Not now" onPress={handleBack} />
          </>
        ) : (
          <Section>
            <FormTextField
              control={control}
              name="code"
              label="Invite code"
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              onSubmitEditing={handleContinue}
            />
            <Text variant="detail" color="textSecondary">
              You are signed in as {userEmail}. You will see who invited you
              before you decide.
            </Text>
            <Button
              label="Continue"
              isDisabled={!isOnline}
              isLoading={isSubmitting}
              onPress={handleContinue}
            />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
