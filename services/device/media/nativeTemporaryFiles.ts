import { File, Paths } from "expo-file-system";

export async function deleteTemporaryFile(uri: string): Promise<void> {
  // The iOS share extension copies files into the app group's container.
  const temporaryDirectories = [
    Paths.cache,
    ...Object.values(Paths.appleSharedContainers),
  ];
  const file = new File(uri);
  const isTemporary = temporaryDirectories.some((directory) =>
    file.uri.startsWith(directory.uri),
  );
  if (isTemporary && file.exists) file.delete();
}
