/** Path-based access to the browser's origin private file system. */

async function resolvePath(
  path: string,
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const segments = path.split("/");
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments.slice(0, -1)) {
    directory = await directory.getDirectoryHandle(segment, { create: true });
  }
  return { directory, name: segments[segments.length - 1] };
}

function ignoreNotFoundError(error: unknown): null {
  if (error instanceof DOMException && error.name === "NotFoundError")
    return null;
  throw error;
}

export async function readOpfsFile(path: string): Promise<File> {
  const { directory, name } = await resolvePath(path);
  return (await directory.getFileHandle(name)).getFile();
}

export function findOpfsFile(path: string): Promise<File | null> {
  return readOpfsFile(path).catch(ignoreNotFoundError);
}

export async function writeOpfsFile(
  path: string,
  content: FileSystemWriteChunkType,
): Promise<void> {
  const { directory, name } = await resolvePath(path);
  const handle = await directory.getFileHandle(name, { create: true });
  const stream = await handle.createWritable();
  await stream.write(content);
  await stream.close();
}

export async function deleteOpfsPath(path: string): Promise<void> {
  const { directory, name } = await resolvePath(path);
  await directory
    .removeEntry(name, { recursive: true })
    .catch(ignoreNotFoundError);
}
