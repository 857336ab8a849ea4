import type { ReactNode } from "react";
import { Controller } from "react-hook-form";

import { Field } from "@/components/Field";
import { FormScreen } from "@/components/FormScreen";
import { SwitchRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { ColorSelect } from "@/components/settings/ColorSelect";
import { FormTextField } from "@/components/TextField";
import { useCategoryEditor } from "@/hooks/settings/useCategoryEditor";
import type { ScreenProps } from "@/types/navigation";

export function CategoryEditorScreen({
  route,
}: ScreenProps<"CategoryEditor">): ReactNode {
  const { category } = route.params;
  const editor = useCategoryEditor(route.params);
  const { control } = editor.form;
  return (
    <FormScreen
      title="Category"
      isSaving={editor.isSaving}
      onSave={editor.handleSave}
      onClose={editor.handleClose}
    >
      <Section>
        <FormTextField control={control} name="name" label="Name" />
        <Controller
          control={control}
          name="colour"
          render={({ field }) => (
            <ColorSelect value={field.value} onChange={field.onChange} />
          )}
        />
      </Section>
      {category && (
        <Section>
          <Controller
            control={control}
            name="archived"
            render={({ field, fieldState }) => (
              <Field errorMessage={fieldState.error?.message}>
                <SwitchRow
                  icon="archive-outline"
                  title="Archived"
                  description="Not offered for new incidents. Past incidents and reports keep it."
                  value={field.value}
                  onChange={field.onChange}
                />
              </Field>
            )}
          />
        </Section>
      )}
    </FormScreen>
  );
}
