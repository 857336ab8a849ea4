import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import type { NewContactValues } from "@/components/incidents/NewContactSheet";
import type { IncidentFormValues } from "@/domain/incidents/incidentForm";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { listContacts } from "@/services/database/queries/family";
import { createRecord, type WriteContext } from "@/services/sync/localWrites";

export type ContactCreation = {
  isOpen: boolean;
  onOpen: () => void;
  onDismiss: () => void;
  onSubmit: (values: NewContactValues) => void;
};

function findOrCreateContact(
  context: WriteContext,
  values: NewContactValues,
): string {
  const existingContact = listContacts(context.transaction).find(
    ({ name }) => name.toLowerCase() === values.name.toLowerCase(),
  );
  return existingContact?.id ?? createRecord(context, "contact", values);
}

/** Adds a contact from inside the editor, and selects it. */
export function useContactCreation(
  form: UseFormReturn<IncidentFormValues>,
): ContactCreation {
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useLocalMutation(findOrCreateContact);

  function selectContact(contactId: string): void {
    form.setValue(
      "contactIds",
      [...new Set([...form.getValues("contactIds"), contactId])],
      { shouldDirty: true },
    );
    setIsOpen(false);
  }

  return {
    isOpen,
    onOpen: () => setIsOpen(true),
    onDismiss: () => setIsOpen(false),
    onSubmit: (values) => mutation.mutate(values, { onSuccess: selectContact }),
  };
}
