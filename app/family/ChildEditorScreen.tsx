import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Avatar } from "@/components/family/Avatar";
import { BirthDateField } from "@/components/family/BirthDateField";
import { FormScreen } from "@/components/FormScreen";
import { Section } from "@/components/Section";
import { FormTextField } from "@/components/TextField";
import { SPACING } from "@/constants/theme";
import { useChildEditor } from "@/hooks/family/useChildEditor";
import type { ScreenProps } from "@/types/navigation";

export function ChildEditorScreen({
  route,
}: ScreenProps<"ChildEditor">): ReactNode {
  const editor = useChildEditor(route.params);
  const { control } = editor.form;
  return (
    <FormScreen
      title={route.params.child ? "Edit child" : "New child"}
      isSaving={editor.isSaving || editor.isImporting}
      onSave={editor.handleSave}
      onClose={editor.handleClose}
    >
      <Section>
        <View style={styles.photoRow}>
          <Avatar name={editor.name} photoUri={editor.photoUri} />
          <Button
            variant="text"
            icon="camera-outline"
            label={editor.hasPhoto ? "Change photo" : "Add a photo"}
            isLoading={editor.isImporting}
            onPress={editor.handlePhotoPick}
          />
          {editor.hasPhoto && (
            <Button
              variant="text"
              label="Remove"
              accessibilityLabel="Remove photo"
              onPress={editor.handlePhotoRemove}
            />
          )}
        </View>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <BirthDateField control={control} />
      </Section>
      <Section>
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photoRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.lg,
  },
});
