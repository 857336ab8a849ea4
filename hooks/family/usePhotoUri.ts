import { useThumbnailUris } from "@/hooks/files/useThumbnailUris";
import type { FileReference } from "@/types/files";

export function usePhotoUri(
  photo: FileReference | null | undefined,
): string | undefined {
  const urisById = useThumbnailUris(photo ? [photo] : []);
  return photo ? urisById[photo.id] : undefined;
}
