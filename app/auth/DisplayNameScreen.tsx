import type { ReactNode } from "react";

import { SignInLayout } from "@/components/auth/SignInLayout";
import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { FormTextField } from "@/components/TextField";
import { useDisplayNameForm } from "@/hooks/auth/useDisplayNameForm";

export function DisplayNameScreen(): ReactNode {
  const { control, isSaving, handleSave } = useDisplayNameForm();
  return (
    <SignInLayout>
      <Section title="What's your name?">
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={handleSave}
        />
        <Button label="Continue" isLoading={isSaving} onPress={handleSave} />
        <Text variant="detail" color="textSecondary">
          It appears on your reports and beside messages that you send.
        </Text>
      </Section>
    </SignInLayout>
  );
}
