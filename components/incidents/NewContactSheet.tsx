import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import type { z } from "zod";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ChipSelect } from "@/components/ChipSelect";
import { FormTextField } from "@/components/TextField";
import { CONTACT_RELATIONS, RELATION_LABELS } from "@/domain/family/contacts";
import { contactSchema } from "@/domain/family/contactSchema";

const RELATION_OPTIONS = CONTACT_RELATIONS.map((id) => ({
  id,
  name: RELATION_LABELS[id],
}));
const newContactSchema = contactSchema.pick({ name: true, relation: true });

export type NewContactValues = z.output<typeof newContactSchema>;

type NewContactSheetProps = {
  onSubmit: (values: NewContactValues) => void;
  onDismiss: () => void;
};

export function NewContactSheet({
  onSubmit,
  onDismiss,
}: NewContactSheetProps): ReactNode {
  const { control, handleSubmit } = useForm<NewContactValues>({
    resolver: zodResolver(newContactSchema),
    defaultValues: { name: "", relation: "other" },
  });
  const submitContact = handleSubmit((values) => onSubmit(values));
  return (
    <BottomSheet
      title="Add a person"
      footer={<Button label="Add to contacts" onPress={submitContact} />}
      onDismiss={onDismiss}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={() => submitContact()}
      />
      <Controller
        control={control}
        name="relation"
        render={({ field }) => (
          <ChipSelect
            label="Relation"
            options={RELATION_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </BottomSheet>
  );
}
