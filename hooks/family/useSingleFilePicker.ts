import { useEffect, useRef } from "react";

import { useWorkspace } from "@/context/WorkspaceContext";
import { useFilePicker } from "@/hooks/files/useFilePicker";
import { deleteUnsavedFiles } from "@/services/incidents/pickedFiles";
import { logError } from "@/services/logger";
import type { ImportedFile } from "@/types/files";

type SingleFilePickerOptions = {
  title: string;
  isImageOnly?: boolean;
  onFilePicked: (file: ImportedFile) => void;
};

/** Picks one file for a form. When the form closes, it deletes the copies that were not saved. */
export function useSingleFilePicker({
  onFilePicked,
  ...pickerOptions
}: SingleFilePickerOptions): ReturnType<typeof useFilePicker> {
  const workspace = useWorkspace();
  const pickedFilesRef = useRef<ImportedFile[]>([]);

  useEffect(() => {
    const pickedFiles = pickedFilesRef.current;
    return () => {
      deleteUnsavedFiles(workspace, pickedFiles).catch((error) =>
        logError("deleteUnsavedFiles", error),
      );
    };
  }, [workspace]);

  return useFilePicker({
    ...pickerOptions,
    maxCount: 1,
    onFilesPicked([file]) {
      pickedFilesRef.current.push(file);
      onFilePicked(file);
    },
  });
}
