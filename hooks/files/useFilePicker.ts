import { useMutation } from "@tanstack/react-query";
import { toast } from "sonner-native";

import type { MenuAction } from "@/components/ActionMenuSheet";
import type { IconName } from "@/components/Icon";
import { useActionMenu } from "@/context/ActionMenuContext";
import { useAdapters } from "@/context/AdaptersContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { importPickedFiles } from "@/services/incidents/pickedFiles";
import { showErrorToast } from "@/services/toasts";
import type { ImportedFile, PickedFile } from "@/types/files";

import { waitForVideoCapture } from "./useVideoCapture";

const IMPORT_ERROR_DURATION_MS = 10_000;
const PERMISSION_DENIED_TITLES = {
  camera: "Kinlog doesn't have access to your camera",
  library: "Kinlog doesn't have access to your photos",
};

type SourcePermission = keyof typeof PERMISSION_DENIED_TITLES;

type FileSource = {
  label: string;
  icon: IconName;
  permission?: SourcePermission;
  pickFiles: () => Promise<PickedFile[]>;
};

type FilePickerOptions = {
  title: string;
  maxCount: number;
  isImageOnly?: boolean;
  /** Receives 1 to `maxCount` files. The caller deletes any that it does not keep. */
  onFilesPicked: (files: ImportedFile[]) => void;
};

export function useFilePicker({
  title,
  maxCount,
  isImageOnly = false,
  onFilesPicked,
}: FilePickerOptions): {
  openPicker: () => void;
  isImporting: boolean;
} {
  const { media, system } = useAdapters();
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const showActionMenu = useActionMenu();
  const importMutation = useMutation({
    mutationFn: async (source: FileSource) =>
      importPickedFiles(workspace, media, await source.pickFiles(), maxCount),
    onSuccess({ files, errorMessage }) {
      if (errorMessage)
        toast.error(errorMessage, { duration: IMPORT_ERROR_DURATION_MS });
      if (files.length > 0) onFilesPicked(files);
    },
    onError: showErrorToast,
  });

  const photoSource: FileSource = {
    label: "Take a photo",
    icon: "camera-outline",
    permission: "camera",
    pickFiles: () => media.capturePhoto(),
  };
  const videoSource: FileSource = {
    label: "Record a video",
    icon: "video-outline",
    permission: "camera",
    pickFiles() {
      navigation.navigate("VideoCapture");
      return waitForVideoCapture();
    },
  };
  const librarySource: FileSource = {
    label: "Photo library",
    icon: "image-multiple-outline",
    permission: "library",
    pickFiles: () => media.pickFromLibrary({ maxCount, isImageOnly }),
  };
  const documentSource: FileSource = {
    label: "Choose a file",
    icon: "file-outline",
    pickFiles: () => media.pickDocuments({ maxCount, isImageOnly }),
  };

  function showAlternatives(permission: SourcePermission): void {
    showActionMenu(PERMISSION_DENIED_TITLES[permission], [
      {
        ...documentSource,
        onSelect: () => importMutation.mutate(documentSource),
      },
      {
        label: "Open Settings",
        icon: "cog-outline",
        onSelect: () => system.openAppSettings().catch(showErrorToast),
      },
    ]);
  }

  async function openSource(source: FileSource): Promise<void> {
    const { permission } = source;
    if (!permission || (await media.requestPermission(permission)))
      importMutation.mutate(source);
    else showAlternatives(permission);
  }

  function openPicker(): void {
    const sources = isImageOnly
      ? [photoSource, librarySource, documentSource]
      : [photoSource, videoSource, librarySource, documentSource];
    showActionMenu(
      title,
      sources.map((source): MenuAction => ({
        ...source,
        onSelect: () => openSource(source).catch(showErrorToast),
      })),
    );
  }

  return { openPicker, isImporting: importMutation.isPending };
}
