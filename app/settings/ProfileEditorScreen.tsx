import type { ReactNode } from "react";

import { OfflineBanner } from "@/components/Banner";
import { FormScreen } from "@/components/FormScreen";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { FormTextField } from "@/components/TextField";
import { useProfileEditor } from "@/hooks/settings/useProfileEditor";

export function ProfileEditorScreen(): ReactNode {
  const { control, isOnline, isSaving, handleSave, handleClose } =
    useProfileEditor();
  return (
    <FormScreen
      title="Profile"
      isSaving={isSaving}
      onSave={handleSave}
      onClose={handleClose}
    >
      {!isOnline && <OfflineBanner message="Connect to change your name." />}
      <Section>
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={handleSave}
        />
        <Text variant="detail" color="textSecondary">
          It appears on your reports, and a co-parent you message can see it.
          Messages you already sent keep the name they were sent with.
        </Text>
      </Section>
    </FormScreen>
  );
}
