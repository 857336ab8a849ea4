import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { ChildSelectSection } from "@/components/family/ChildSelectSection";
import { Field } from "@/components/Field";
import { FormScreen } from "@/components/FormScreen";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { FormTextField } from "@/components/TextField";
import { useDocumentEditor } from "@/hooks/family/useDocumentEditor";
import type { ScreenProps } from "@/types/navigation";

import { DocumentFile } from "./DocumentFile";

export function DocumentEditorScreen({
  route,
}: ScreenProps<"DocumentEditor">): ReactNode {
  const isNew = route.params.document === undefined;
  const editor = useDocumentEditor(route.params);
  const { control } = editor.form;
  return (
    <FormScreen
      title="Document"
      isSaving={editor.isSaving || editor.isImporting}
      onSave={editor.handleSave}
      onClose={editor.handleClose}
    >
      {isNew && (
        <Section title="File">
          {editor.newFile && <DocumentFile file={editor.newFile} />}
          <Field errorMessage={editor.fileErrorMessage}>
            <Button
              variant="outlined"
              icon="paperclip"
              label={
                editor.newFile ? "Use another file" : "Add a file or photo"
              }
              isLoading={editor.isImporting}
              onPress={editor.handleFilePick}
            />
          </Field>
        </Section>
      )}
      <Section>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="Court order"
        />
        <Text variant="detail" color="textSecondary">
          A saved document always keeps its file. Add a newer version as a new
          document.
        </Text>
      </Section>
      <ChildSelectSection
        control={control}
        name="childId"
        options={editor.childOptions}
      />
    </FormScreen>
  );
}
