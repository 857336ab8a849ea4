import { useWatch } from "react-hook-form";

import { toCalendarDate } from "@/domain/dates";
import {
  type ChildValues,
  createChildSchema,
} from "@/domain/family/childSchema";
import { useCurrentTime } from "@/hooks/data/useCurrentTime";
import { useThumbnailUri } from "@/hooks/files/useThumbnailUris";
import { type RecordForm, useRecordForm } from "@/hooks/forms/useRecordForm";
import { saveChild } from "@/services/family/writes";
import type { FamilyParamList } from "@/types/navigation/family";

import { useSingleFilePicker } from "./useSingleFilePicker";

type ChildEditorState = RecordForm<ChildValues> & {
  name: string;
  hasPhoto: boolean;
  photoUri: string | undefined;
  isImporting: boolean;
  handlePhotoPick: () => void;
  handlePhotoRemove: () => void;
};

export function useChildEditor({
  child,
}: FamilyParamList["ChildEditor"]): ChildEditorState {
  const currentDate = toCalendarDate(useCurrentTime());
  const recordForm = useRecordForm({
    schema: createChildSchema(currentDate),
    defaultValues: {
      name: child?.name ?? "",
      birthDate: child?.birthDate ?? null,
      notes: child?.notes ?? "",
      photoAssetId: child?.photoAssetId ?? null,
      newPhoto: null,
    },
    saveRecord: (context, values) => saveChild(context, child, values),
  });
  const { control, setValue } = recordForm.form;
  const [name, photoAssetId, newPhoto] = useWatch({
    control,
    name: ["name", "photoAssetId", "newPhoto"],
  });
  const photoUri = useThumbnailUri(
    newPhoto ?? (photoAssetId ? child?.photo : null),
  );
  const { openPicker, isImporting } = useSingleFilePicker({
    title: "Add a photo",
    isImageOnly: true,
    onFilePicked: (file) => setValue("newPhoto", file, { shouldDirty: true }),
  });

  function handlePhotoRemove(): void {
    setValue("newPhoto", null, { shouldDirty: true });
    setValue("photoAssetId", null, { shouldDirty: true });
  }

  return {
    ...recordForm,
    name,
    hasPhoto: newPhoto !== null || photoAssetId !== null,
    photoUri,
    isImporting,
    handlePhotoPick: openPicker,
    handlePhotoRemove,
  };
}
