import type { ReactNode } from "react";

import { WelcomeLayout } from "@/components/auth/WelcomeLayout";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { FormTextField } from "@/components/TextField";
import {
  EMAIL_CODE_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
} from "@/constants/inputProps";
import { useSignIn } from "@/hooks/auth/useSignIn";

export function SignInScreen(): ReactNode {
  const {
    codeRecipient,
    emailControl,
    codeControl,
    isRequestingCode,
    isVerifyingCode,
    handleEmailSubmit,
    handleCodeSubmit,
    handleEmailChange,
  } = useSignIn();
  return (
    <WelcomeLayout>
      {codeRecipient === null ? (
        <Section key="email" title="Sign in or create an account">
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={emailControl}
            name="email"
            label="Email"
            returnKeyType="send"
            onSubmitEditing={handleEmailSubmit}
          />
          <Button
            label="Email me a code"
            isLoading={isRequestingCode}
            onPress={handleEmailSubmit}
          />
          <Text variant="detail" color="textSecondary">
            Use an inbox that only you can open.
          </Text>
        </Section>
      ) : (
        <Section key="code" title="Check your email">
          <Text>
            We sent an 8-digit code to {codeRecipient}. It expires in 10
            minutes.
          </Text>
          <FormTextField
            {...EMAIL_CODE_INPUT_PROPS}
            control={codeControl}
            name="code"
            label="Code"
            onSubmitEditing={handleCodeSubmit}
          />
          <Button
            label="Sign in"
            isLoading={isVerifyingCode}
            onPress={handleCodeSubmit}
          />
          <Columns minColumnWidth={120}>
            <Button
              variant="text"
              label="Send a new code"
              isLoading={isRequestingCode}
              onPress={handleEmailSubmit}
            />
            <Button
              variant="text"
              label="Change email"
              onPress={handleEmailChange}
            />
          </Columns>
        </Section>
      )}
    </WelcomeLayout>
  );
}
