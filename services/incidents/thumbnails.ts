import type { MediaAdapter } from "@/services/device/media/types";
import { getThumbnailPath } from "@/services/files/paths";
import { resolveFileUri } from "@/services/files/resolveFileUri";
import type { Workspace } from "@/services/workspace";
import type { FileReference } from "@/types/files";

const THUMBNAIL_WIDTH_PIXELS = 480;

let lastThumbnailTask: Promise<unknown> = Promise.resolve();

/** Decodes one image at a time, since a 12-megapixel bitmap takes 48 MB. */
function enqueueThumbnail(
  media: MediaAdapter,
  imageUri: string,
): Promise<string> {
  const task = lastThumbnailTask.then(() =>
    media.createThumbnail(imageUri, THUMBNAIL_WIDTH_PIXELS),
  );
  lastThumbnailTask = Promise.allSettled([task]);
  return task;
}

/** Creates the thumbnail on first use, downloading the original if this device lacks it. */
export async function resolveThumbnailUri(
  workspace: Workspace,
  media: MediaAdapter,
  image: FileReference,
): Promise<string | null> {
  const path = getThumbnailPath(image.id);
  const cachedUri = await workspace.files.findUri(path);
  if (cachedUri) return cachedUri;
  const temporaryUri = await enqueueThumbnail(
    media,
    await resolveFileUri(workspace, image),
  );
  await workspace.files.copyFromUri(temporaryUri, path);
  await media.deleteTemporaryFile(temporaryUri);
  return workspace.files.findUri(path);
}
