import type { ReactNode } from "react";

import { FormChipSelect } from "@/components/ChipSelect";
import { FormScreen } from "@/components/FormScreen";
import { Section } from "@/components/Section";
import { FormTextField } from "@/components/TextField";
import { EMAIL_INPUT_PROPS } from "@/constants/inputProps";
import { RELATION_LABELS } from "@/domain/family/contacts";
import { listOptions } from "@/domain/listOptions";
import { useContactEditor } from "@/hooks/family/useContactEditor";
import type { ScreenProps } from "@/types/navigation";

export function ContactEditorScreen({
  route,
}: ScreenProps<"ContactEditor">): ReactNode {
  const editor = useContactEditor(route.params);
  const { control, setFocus } = editor.form;
  return (
    <FormScreen
      title={route.params.contact ? "Edit contact" : "New contact"}
      isSaving={editor.isSaving}
      onSave={editor.handleSave}
      onClose={editor.handleClose}
    >
      <Section>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus("phone")}
        />
        <FormChipSelect
          control={control}
          name="relation"
          label="Relation"
          options={listOptions(RELATION_LABELS)}
        />
      </Section>
      <Section title="How to reach them">
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          inputMode="tel"
          autoComplete="tel"
          returnKeyType="next"
          onSubmitEditing={() => setFocus("email")}
        />
        <FormTextField
          control={control}
          name="email"
          label="Email"
          {...EMAIL_INPUT_PROPS}
        />
      </Section>
      <Section>
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </Section>
    </FormScreen>
  );
}
