import { filetypeinfo } from "magic-bytes.js";

import type { AttachmentKind } from "@/types/api";

export const FILE_HEADER_BYTE_COUNT = 4096;

type FileType = { mime: string; extension: string; kind: AttachmentKind };

// SCAFFOLD: not yet checked against real files; needs every kind.
export function detectFileType(
  header: Uint8Array,
  _fileName: string,
): FileType {
  const { mime = "application/octet-stream", extension = "bin" } =
    filetypeinfo(header).at(0) ?? {};
  return {
    mime,
    extension,
    kind: mime.startsWith("image/") ? "photo" : "other",
  };
}
