import { useConfirmation } from "@/context/ConfirmationContext";
import {
  keyInfoSchema,
  type KeyInfoValues,
} from "@/domain/family/keyInfoSchema";
import { type RecordForm, useRecordForm } from "@/hooks/forms/useRecordForm";
import { saveFormFields } from "@/services/family/writes";
import { deleteRecord } from "@/services/sync/localWrites";
import type { FamilyParamList } from "@/types/navigation/family";
import type { Child } from "@/types/records";

import { useChildOptions } from "./useChildOptions";

type KeyInfoEditorState = RecordForm<KeyInfoValues> & {
  childOptions: Child[];
  handleDelete: (keyInfoId: string) => void;
};

export function useKeyInfoEditor({
  keyInfo,
  childId,
}: FamilyParamList["KeyInfoEditor"]): KeyInfoEditorState {
  const requestConfirmation = useConfirmation();
  const initialChildId = keyInfo?.childId ?? childId ?? null;
  const childOptions = useChildOptions(initialChildId);
  const recordForm = useRecordForm({
    schema: keyInfoSchema,
    defaultValues: {
      label: keyInfo?.label ?? "",
      value: keyInfo?.value ?? "",
      childId: initialChildId,
    },
    saveRecord: (context, fields) =>
      saveFormFields(context, "key_info", keyInfo, fields),
  });

  async function handleDelete(keyInfoId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this key info?",
      message: "It will be removed from all your phones.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed)
      recordForm.writeAndClose((context) =>
        deleteRecord(context, "key_info", keyInfoId),
      );
  }

  return { ...recordForm, childOptions, handleDelete };
}
