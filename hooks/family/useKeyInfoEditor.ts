import { useConfirmation } from "@/context/ConfirmationContext";
import { getChangedFields } from "@/domain/changedFields";
import {
  keyInfoSchema,
  type KeyInfoValues,
} from "@/domain/family/keyInfoSchema";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { type RecordForm, useRecordForm } from "@/hooks/forms/useRecordForm";
import { listChildren } from "@/services/database/queries/family";
import {
  createRecord,
  deleteRecord,
  updateRecord,
} from "@/services/sync/localWrites";
import type { Child, KeyInfo } from "@/types/records";

type KeyInfoEditorState = RecordForm<KeyInfoValues> & {
  childOptions: Child[];
  handleDelete: (keyInfoId: string) => void;
};

/** `keyInfo` is the record as it was when the form opened, or undefined for a new one. */
export function useKeyInfoEditor(
  keyInfo: KeyInfo | undefined,
): KeyInfoEditorState {
  const requestConfirmation = useConfirmation();
  const { data: childOptions = [] } = useLocalQuery(["children"], listChildren);
  const recordForm = useRecordForm({
    schema: keyInfoSchema,
    defaultValues: {
      label: keyInfo?.label ?? "",
      value: keyInfo?.value ?? "",
      childId: keyInfo?.childId ?? null,
    },
    saveRecord(context, fields) {
      if (keyInfo)
        updateRecord(
          context,
          "key_info",
          keyInfo.id,
          getChangedFields(keyInfo, fields),
        );
      else createRecord(context, "key_info", fields);
    },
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
