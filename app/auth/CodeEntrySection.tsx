import type { PropsWithChildren, ReactNode } from "react";

import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { FormTextField } from "@/components/TextField";
import { EMAIL_CODE_INPUT_PROPS } from "@/constants/inputProps";
import type { EmailVerification } from "@/hooks/auth/useEmailVerification";

type CodeEntrySectionProps = PropsWithChildren<{
  verification: EmailVerification;
  submitLabel: string;
  /** Labels the button that returns to the email step. Omit it when the address is fixed. */
  emailChangeLabel?: string;
  isDestructive?: boolean;
}>;

export function CodeEntrySection({
  verification,
  submitLabel,
  emailChangeLabel,
  isDestructive,
  children,
}: CodeEntrySectionProps): ReactNode {
  return (
    <Section title="Check your email">
      <Text>
        We sent an 8-digit code to {verification.codeRecipient}. It expires in
        10 minutes.
      </Text>
      <FormTextField
        {...EMAIL_CODE_INPUT_PROPS}
        control={verification.codeControl}
        name="code"
        label="Code"
        onSubmitEditing={
          isDestructive ? undefined : verification.handleCodeSubmit
        }
      />
      <Button
        label={submitLabel}
        isDestructive={isDestructive}
        isLoading={verification.isVerifyingCode}
        onPress={verification.handleCodeSubmit}
      />
      <Columns minColumnWidth={120}>
        <Button
          variant="text"
          label="Send a new code"
          isLoading={verification.isRequestingCode}
          onPress={verification.handleEmailSubmit}
        />
        {emailChangeLabel !== undefined && (
          <Button
            variant="text"
            label={emailChangeLabel}
            onPress={verification.handleEmailChange}
          />
        )}
      </Columns>
      {children}
    </Section>
  );
}
