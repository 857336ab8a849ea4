import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import type { z } from "zod";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { FormChipSelect } from "@/components/ChipSelect";
import { FormTextField } from "@/components/TextField";
import { RELATION_LABELS } from "@/domain/family/contacts";
import { contactSchema } from "@/domain/family/contactSchema";
import { listOptions } from "@/domain/listOptions";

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
      <FormChipSelect
        control={control}
        name="relation"
        label="Relation"
        options={listOptions(RELATION_LABELS)}
      />
    </BottomSheet>
  );
}
