import type { ReactNode } from "react";
import { Controller } from "react-hook-form";

import { Button } from "@/components/Button";
import { ChipSelect } from "@/components/ChipSelect";
import { FormScreen } from "@/components/FormScreen";
import { Section } from "@/components/Section";
import { FormTextField } from "@/components/TextField";
import { useKeyInfoEditor } from "@/hooks/family/useKeyInfoEditor";
import type { ScreenProps } from "@/types/navigation";

export function KeyInfoEditorScreen({
  route,
}: ScreenProps<"KeyInfoEditor">): ReactNode {
  const { keyInfo } = route.params;
  const {
    form,
    childOptions,
    isSaving,
    handleSave,
    handleClose,
    handleDelete,
  } = useKeyInfoEditor(keyInfo);
  return (
    <FormScreen
      title={keyInfo ? "Edit key info" : "New key info"}
      isSaving={isSaving}
      onSave={handleSave}
      onClose={handleClose}
    >
      <Section>
        <FormTextField
          control={form.control}
          name="label"
          label="Label"
          placeholder="Allergies"
        />
        <FormTextField
          control={form.control}
          name="value"
          label="Details"
          multiline
        />
      </Section>
      <Section title="Who it's about">
        <Controller
          control={form.control}
          name="childId"
          render={({ field }) => (
            <ChipSelect
              options={[{ id: null, name: "Whole family" }, ...childOptions]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      {keyInfo && (
        <Button
          variant="outlined"
          isDestructive
          label="Delete key info"
          onPress={() => handleDelete(keyInfo.id)}
        />
      )}
    </FormScreen>
  );
}
