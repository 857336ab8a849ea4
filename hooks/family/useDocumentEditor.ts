import { useController } from "react-hook-form";

import {
  type DocumentValues,
  newDocumentSchema,
  savedDocumentSchema,
  suggestDocumentTitle,
} from "@/domain/family/documentSchema";
import { type RecordForm, useRecordForm } from "@/hooks/forms/useRecordForm";
import { saveDocument } from "@/services/family/writes";
import type { FileReference } from "@/types/files";
import type { FamilyParamList } from "@/types/navigation/family";
import type { Child } from "@/types/records";

import { useChildOptions } from "./useChildOptions";
import { useSingleFilePicker } from "./useSingleFilePicker";

type DocumentEditorState = RecordForm<DocumentValues> & {
  childOptions: Child[];
  newFile: FileReference | null;
  fileErrorMessage: string | undefined;
  isImporting: boolean;
  handleFilePick: () => void;
};

export function useDocumentEditor({
  document,
  childId,
}: FamilyParamList["DocumentEditor"]): DocumentEditorState {
  const initialChildId = document?.childId ?? childId ?? null;
  const childOptions = useChildOptions(initialChildId);
  const recordForm = useRecordForm<DocumentValues, DocumentValues>({
    schema: document ? savedDocumentSchema : newDocumentSchema,
    defaultValues: {
      title: document?.title ?? "",
      childId: initialChildId,
      newFile: null,
    },
    saveRecord: (context, values) => saveDocument(context, document, values),
  });
  const { control, getValues, setValue } = recordForm.form;
  const { field, fieldState } = useController({ control, name: "newFile" });
  const { openPicker, isImporting } = useSingleFilePicker({
    title: "Add a document",
    onFilePicked(file) {
      field.onChange(file);
      if (getValues("title").trim() === "")
        setValue("title", suggestDocumentTitle(file.fileName), {
          shouldValidate: true,
        });
    },
  });
  return {
    ...recordForm,
    childOptions,
    newFile: field.value,
    fileErrorMessage: fieldState.error?.message,
    isImporting,
    handleFilePick: openPicker,
  };
}
