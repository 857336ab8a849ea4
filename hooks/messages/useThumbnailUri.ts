import { useThumbnailUris } from "@/hooks/files/useThumbnailUris";
import type { FileReference } from "@/types/files";

export function useThumbnailUri(
  file: FileReference | null,
): string | undefined {
  const thumbnailUris = useThumbnailUris(file ? [file] : []);
  return file ? thumbnailUris[file.id] : undefined;
}
