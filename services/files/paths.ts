/** Paths in the user's file store. */
import { getFileExtension } from "@/domain/files/fileType";
import type { FileReference } from "@/types/files";

/** The iOS players choose their decoder by extension. */
export function getOriginalPath({
  id,
  mime,
}: Pick<FileReference, "id" | "mime">): string {
  return `originals/${id}.${getFileExtension(mime)}`;
}

function getDownloadDirectory(fileId: string): string {
  return `cache/downloads/${fileId}`;
}

export function getDownloadPath({ id, mime, sha256 }: FileReference): string {
  return `${getDownloadDirectory(id)}/${sha256}.${getFileExtension(mime)}`;
}

export function getThumbnailPath(fileId: string): string {
  return `cache/thumbnails/${fileId}.jpg`;
}

/** Holds the file that was shared last. */
export const SHARE_DIRECTORY = "cache/share";

export function listCachePaths(fileId: string): string[] {
  return [
    getDownloadDirectory(fileId),
    getThumbnailPath(fileId),
    SHARE_DIRECTORY,
  ];
}
