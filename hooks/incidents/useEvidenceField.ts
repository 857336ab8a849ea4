import { type UseFormReturn, useWatch } from "react-hook-form";

import type { FileGalleryContent } from "@/components/files/FileGallery";
import { useConfirmation } from "@/context/ConfirmationContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import {
  getRemainingFileCount,
  type IncidentFormValues,
} from "@/domain/incidents/incidentForm";
import { useFileGallery } from "@/hooks/files/useFileGallery";
import { useFilePicker } from "@/hooks/files/useFilePicker";
import type { DraftSession } from "@/services/incidents/draftSession";
import { deleteUnsavedFiles } from "@/services/incidents/pickedFiles";
import { showErrorToast } from "@/services/toasts";
import type { FileReference } from "@/types/files";

export type EvidenceField = FileGalleryContent & {
  isImporting: boolean;
  /** Undefined when the incident has its maximum number of files. */
  onAdd: (() => void) | undefined;
  onRemove: (file: FileReference) => void;
};

export function useEvidenceField(
  form: UseFormReturn<IncidentFormValues>,
  session: DraftSession,
): EvidenceField {
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();
  const [storedFiles, addedFiles] = useWatch({
    control: form.control,
    name: ["storedFiles", "addedFiles"],
  });
  const gallery = useFileGallery([...storedFiles, ...addedFiles]);
  const remainingFileCount = getRemainingFileCount({ storedFiles, addedFiles });
  const { openPicker, isImporting } = useFilePicker({
    title: "Add evidence",
    maxCount: remainingFileCount,
    onFilesPicked(files) {
      // The user can discard the form while its files are being imported.
      if (session.isClosed) {
        deleteUnsavedFiles(workspace, files).catch(showErrorToast);
        return;
      }
      form.setValue("addedFiles", [...form.getValues("addedFiles"), ...files], {
        shouldDirty: true,
      });
      session.storeValues(form.getValues());
    },
  });

  function handleAdd(): void {
    // The OS may terminate the app while a picker is in the foreground.
    session.storeValues(form.getValues());
    openPicker();
  }

  async function removeFile(file: FileReference): Promise<void> {
    const addedFile = addedFiles.find(({ id }) => id === file.id);
    const isConfirmed = await requestConfirmation({
      title: "Remove this file?",
      message: addedFile
        ? `Kinlog's copy of “${file.fileName}” will be deleted. If you took or recorded it here, there is no other copy.`
        : `“${file.fileName}” will stay with the earlier version of this incident.`,
      confirmLabel: "Remove file",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const fieldName = addedFile ? "addedFiles" : "storedFiles";
    form.setValue(
      fieldName,
      form.getValues(fieldName).filter(({ id }) => id !== file.id),
      { shouldDirty: true },
    );
    session.storeValues(form.getValues());
    if (addedFile) await deleteUnsavedFiles(workspace, [addedFile]);
  }

  return {
    ...gallery,
    isImporting,
    onAdd: remainingFileCount > 0 ? handleAdd : undefined,
    onRemove: (file) => removeFile(file).catch(showErrorToast),
  };
}
