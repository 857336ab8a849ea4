import { useQueries } from "@tanstack/react-query";

import { useAdapters } from "@/context/AdaptersContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { getPreviewType } from "@/domain/incidents/previewType";
import { resolveThumbnailUri } from "@/services/incidents/thumbnails";
import type { FileReference } from "@/types/files";

/** Returns URIs by file ID. A file has none while loading, or if it is not a decodable image. */
export function useThumbnailUris(
  files: FileReference[],
): Record<string, string | undefined> {
  const workspace = useWorkspace();
  const { media } = useAdapters();
  const images = files.filter(({ mime }) => getPreviewType(mime) === "image");
  const queries = useQueries({
    queries: images.map((image) => ({
      // A file from another device becomes available when its upload finishes.
      queryKey: ["thumbnail", image.id, image.localPath ?? image.uploadedAt],
      queryFn: () => resolveThumbnailUri(workspace, media, image),
      staleTime: Infinity,
    })),
  });
  return Object.fromEntries(
    images.map(({ id }, index) => [id, queries[index].data ?? undefined]),
  );
}

export function useThumbnailUri(
  file: FileReference | null | undefined,
): string | undefined {
  const urisById = useThumbnailUris(file ? [file] : []);
  return file ? urisById[file.id] : undefined;
}
