import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { FormTextField } from "@/components/TextField";
import { EMAIL_INPUT_PROPS } from "@/constants/inputProps";
import type { EmailVerification } from "@/hooks/auth/useEmailVerification";

type EmailEntrySectionProps = {
  verification: EmailVerification;
  title: string;
  label: string;
};

export function EmailEntrySection({
  verification,
  title,
  label,
}: EmailEntrySectionProps): ReactNode {
  return (
    <Section title={title}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={verification.emailControl}
        name="email"
        label={label}
        returnKeyType="send"
        onSubmitEditing={verification.handleEmailSubmit}
      />
      <Button
        label="Email me a code"
        isLoading={verification.isRequestingCode}
        onPress={verification.handleEmailSubmit}
      />
      <Text variant="detail" color="textSecondary">
        Use an inbox that only you can open.
      </Text>
    </Section>
  );
}
