import type { ReactNode } from "react";
import { View } from "react-native";

import {
  FileGallery,
  type FileGalleryContent,
} from "@/components/files/FileGallery";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";

// The viewer shows the whole hash.
const HASH_PREFIX_LENGTH = 12;

export function EvidenceSection(gallery: FileGalleryContent): ReactNode {
  if (gallery.files.length === 0) return null;
  const uploadedFiles = gallery.files.filter(
    ({ uploadState }) => uploadState === "done",
  );
  return (
    <Section title="Evidence">
      <FileGallery {...gallery} />
      {uploadedFiles.length > 0 && (
        <View>
          {uploadedFiles.map(({ id, sha256, fileName }) => (
            <Text
              key={id}
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
            >
              SHA-256 {sha256.slice(0, HASH_PREFIX_LENGTH)}… · {fileName}
            </Text>
          ))}
        </View>
      )}
    </Section>
  );
}
