/** Paths in the user's file store for what is derived from the file `fileId`. */

export function getDownloadDirectory(fileId: string): string {
  return `cache/downloads/${fileId}`;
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
