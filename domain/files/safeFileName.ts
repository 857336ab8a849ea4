import { findMimeByFileName, getFileExtension, UNKNOWN_MIME } from "./fileType";

// 60 code points of up to 4 bytes, plus an extension, fit the 255-byte limit of a path segment.
const MAX_CODE_POINT_COUNT = 60;
const KEPT_SUFFIX_LENGTH = 12;
// Separators, characters that Windows or a file URI rejects, controls, lone surrogates and direction overrides.
const UNSAFE_CHARACTER_PATTERN =
  /[/\\:*?"<>|[\]{}^`%#\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

/** Turns a display name into one path segment whose extension matches `mime`. */
export function buildSafeFileName(displayName: string, mime: string): string {
  const cleanName = displayName
    .replace(UNSAFE_CHARACTER_PATTERN, "_")
    .replace(/^[.\s]+|[.\s]+$/g, "");
  const codePoints = [...(cleanName || "file")];
  codePoints.splice(
    MAX_CODE_POINT_COUNT - KEPT_SUFFIX_LENGTH,
    codePoints.length - MAX_CODE_POINT_COUNT,
  );
  const fileName = codePoints.join("");
  const extension = getFileExtension(mime);
  const acceptedExtensions = [
    UNKNOWN_MIME,
    findMimeByFileName(fileName) ?? UNKNOWN_MIME,
  ].map(getFileExtension);
  return acceptedExtensions.includes(extension)
    ? fileName
    : `${fileName}.${extension}`;
}
