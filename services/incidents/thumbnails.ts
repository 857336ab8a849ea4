import type { MediaAdapter } from "@/services/device/media/types";
import { getThumbnailPath } from "@/services/files/paths";
import { resolveFileUri } from "@/services/files/resolveFileUri";
import { createTaskQueue } from "@/services/taskQueue";
import type { Workspace } from "@/services/workspace";
import type { FileReference } from "@/types/files";

const THUMBNAIL_WIDTH_PIXELS = 480;

// One image at a time, since a 12-megapixel bitmap takes 48 MB.
const enqueueDecoding = createTaskQueue();

/** Creates the thumbnail on first use, downloading the original if this device lacks it. */
export async function resolveThumbnailUri(
  workspace: Workspace,
  media: MediaAdapter,
  image: FileReference,
): Promise<string | null> {
  const path = getThumbnailPath(image.id);
  const cachedUri = await workspace.files.findUri(path);
  if (cachedUri) return cachedUri;
  const imageUri = await resolveFileUri(workspace, image);
  const temporaryUri = await enqueueDecoding(() =>
    media.createThumbnail(imageUri, THUMBNAIL_WIDTH_PIXELS),
  );
  await workspace.files.copyFromUri(temporaryUri, path);
  await media.deleteTemporaryFile(temporaryUri);
  return workspace.files.findUri(path);
}
