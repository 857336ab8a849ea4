import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ChildSelectSection } from "@/components/family/ChildSelectSection";
import { FormScreen } from "@/components/FormScreen";
import { Section } from "@/components/Section";
import { FormTextField } from "@/components/TextField";
import { useKeyInfoEditor } from "@/hooks/family/useKeyInfoEditor";
import type { ScreenProps } from "@/types/navigation";

export function KeyInfoEditorScreen({
  route,
}: ScreenProps<"KeyInfoEditor">): ReactNode {
  const { keyInfo } = route.params;
  const editor = useKeyInfoEditor(route.params);
  const { control, setFocus } = editor.form;
  return (
    <FormScreen
      title={keyInfo ? "Edit key info" : "New key info"}
      isSaving={editor.isSaving}
      onSave={editor.handleSave}
      onClose={editor.handleClose}
    >
      <Section>
        <FormTextField
          control={control}
          name="label"
          label="Label"
          placeholder="Allergies"
          returnKeyType="next"
          onSubmitEditing={() => setFocus("value")}
        />
        <FormTextField
          control={control}
          name="value"
          label="Details"
          multiline
        />
      </Section>
      <ChildSelectSection
        control={control}
        name="childId"
        options={editor.childOptions}
      />
      {keyInfo && (
        <Button
          variant="outlined"
          isDestructive
          label="Delete key info"
          onPress={() => editor.handleDelete(keyInfo.id)}
        />
      )}
    </FormScreen>
  );
}
