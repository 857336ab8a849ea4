import type { ReactNode } from "react";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConversationTerms } from "@/components/messages/ConversationTerms";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { FormTextField } from "@/components/TextField";
import { EMAIL_INPUT_PROPS } from "@/constants/inputProps";
import { useInviteForm } from "@/hooks/messages/useInviteForm";

export function InviteScreen(): ReactNode {
  const { control, isOnline, isCreating, handleCreate, handleBack } =
    useInviteForm();
  return (
    <Screen hasGradient title="Invite a co-parent" onBack={handleBack}>
      <ScrollContent>
        {!isOnline && (
          <OfflineBanner message="You need a connection to make an invite." />
        )}
        <Section>
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            autoComplete="off"
            control={control}
            name="email"
            label="Co-parent's email"
            onSubmitEditing={handleCreate}
          />
          <Text variant="detail" color="textSecondary">
            You get a code to share with them yourself. It works for 7 days, and
            only with this address.
          </Text>
          <Button
            label="Create invite"
            isDisabled={!isOnline}
            isLoading={isCreating}
            onPress={handleCreate}
          />
        </Section>
        <ConversationTerms
          title="Before you invite"
          emailDescription="the email address you first signed up with"
        />
      </ScrollContent>
    </Screen>
  );
}
