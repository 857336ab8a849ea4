import type { FileGalleryContent } from "@/components/files/FileGallery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useUploadProgress } from "@/hooks/sync/useUploadProgress";

import { useThumbnailUris } from "./useThumbnailUris";

/** Returns the props of a FileGallery whose files open in the viewer. */
export function useFileGallery(
  files: FileGalleryContent["files"],
): FileGalleryContent {
  const navigation = useAppNavigation();
  return {
    files,
    thumbnailUris: useThumbnailUris(files),
    uploadProgress: useUploadProgress(),
    onFilePress: (initialIndex) =>
      navigation.navigate("FileViewer", { files, initialIndex }),
  };
}
