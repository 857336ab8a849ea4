import type { ReactNode } from "react";

import { FileGallery } from "@/components/files/FileGallery";
import { Text } from "@/components/Text";
import { formatFileSize } from "@/domain/formatting";
import { useFileGallery } from "@/hooks/files/useFileGallery";
import type { FileReference } from "@/types/files";

export function DocumentFile({ file }: { file: FileReference }): ReactNode {
  const gallery = useFileGallery([file]);
  return (
    <>
      <FileGallery {...gallery} />
      <Text variant="detail" color="textSecondary">
        {file.fileName} · {formatFileSize(file.sizeBytes)}
      </Text>
    </>
  );
}
