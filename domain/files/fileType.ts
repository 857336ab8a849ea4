import { filetypemime } from "magic-bytes.js";

import type { AttachmentKind } from "@/types/api";

export const FILE_HEADER_BYTE_COUNT = 4096;
export const UNKNOWN_MIME = "application/octet-stream";

type FileType = { mime: string; kind: AttachmentKind };
type MimeTable = Partial<Record<string, string>>;

// The formats in each of these three tables share a signature, so the name chooses among them.
const TEXT_MIMES: MimeTable = {
  txt: "text/plain",
  csv: "text/csv",
  html: "text/html",
  eml: "message/rfc822",
  ics: "text/calendar",
  json: "application/json",
  rtf: "application/rtf",
  vcf: "text/vcard",
  xml: "application/xml",
};
const ZIP_MIMES: MimeTable = {
  docx: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  pptx: "application/vnd.openxmlformats-officedocument.presentationml.presentation",
  odt: "application/vnd.oasis.opendocument.text",
  ods: "application/vnd.oasis.opendocument.spreadsheet",
  pages: "application/vnd.apple.pages",
  numbers: "application/vnd.apple.numbers",
};
const COMPOUND_FILE_MIMES: MimeTable = {
  doc: "application/msword",
  xls: "application/vnd.ms-excel",
  msg: "application/vnd.ms-outlook",
};
const DOCUMENT_MIMES: MimeTable = {
  pdf: "application/pdf",
  ...TEXT_MIMES,
  ...ZIP_MIMES,
  ...COMPOUND_FILE_MIMES,
};
const ALL_MIMES: MimeTable = {
  ...DOCUMENT_MIMES,
  zip: "application/zip",
  jpg: "image/jpeg",
  jpeg: "image/jpeg",
  png: "image/png",
  gif: "image/gif",
  webp: "image/webp",
  heic: "image/heic",
  heif: "image/heic",
  avif: "image/avif",
  bmp: "image/bmp",
  tiff: "image/tiff",
  tif: "image/tiff",
  m4a: "audio/mp4",
  mp3: "audio/mpeg",
  aac: "audio/aac",
  amr: "audio/amr",
  wav: "audio/x-wav",
  flac: "audio/x-flac",
  ogg: "audio/ogg",
  opus: "audio/ogg",
  weba: "audio/webm",
  mp4: "video/mp4",
  mov: "video/quicktime",
  "3gp": "video/3gpp",
  webm: "video/webm",
};

const BINARY_CHARACTER_PATTERN = /[\x00-\x08\x0e-\x1a]/;

export function findMimeByFileName(
  fileName: string,
  mimes = ALL_MIMES,
): string | undefined {
  return Object.entries(mimes).find(([extension]) =>
    fileName.toLowerCase().endsWith(`.${extension}`),
  )?.[1];
}

export function getFileExtension(mime: string): string {
  return (
    Object.keys(ALL_MIMES).find((extension) => ALL_MIMES[extension] === mime) ??
    "bin"
  );
}

function detectIsoMediaMime(headerText: string, fileName: string): string {
  const brand = headerText.slice(8, 12);
  if (/^avi[fs]/.test(brand)) return "image/avif";
  if (/^(he[iv].|m[is]f1)/.test(brand)) return "image/heic";
  // Android recorders write a generic brand, and put the track list after the header.
  const isNamedAudio =
    findMimeByFileName(fileName)?.startsWith("audio/") &&
    !headerText.includes("vide");
  if (/^M4[AB] /.test(brand) || isNamedAudio) return "audio/mp4";
  if (brand.startsWith("qt")) return "video/quicktime";
  return brand.startsWith("3g") ? "video/3gpp" : "video/mp4";
}

/** magic-bytes.js cannot tell the formats inside a container apart, and takes text such as "BMW" for a bitmap. */
function detectMime(
  header: Uint8Array,
  headerText: string,
  fileName: string,
): string | undefined {
  if (headerText.startsWith("ftyp", 4))
    return detectIsoMediaMime(headerText, fileName);
  if (headerText.startsWith("\x1a\x45\xdf\xa3"))
    return /V_(VP|AV1|MPEG)/.test(headerText) ? "video/webm" : "audio/webm";
  if (headerText.startsWith("OggS")) return "audio/ogg";
  if (headerText.startsWith("#!AMR")) return "audio/amr";
  if (headerText.trimStart().startsWith("%PDF-")) return "application/pdf";
  if (headerText.startsWith("PK\x03\x04"))
    return findMimeByFileName(fileName, ZIP_MIMES) ?? "application/zip";
  if (headerText.startsWith("\xd0\xcf\x11\xe0"))
    return findMimeByFileName(fileName, COMPOUND_FILE_MIMES);
  if (headerText && !BINARY_CHARACTER_PATTERN.test(headerText))
    return findMimeByFileName(fileName, TEXT_MIMES) ?? "text/plain";
  return filetypemime(header).find(
    (mime) =>
      /^(image|audio)\//.test(mime) && Object.values(ALL_MIMES).includes(mime),
  );
}

function getKind(mime: string, isScreenshot: boolean): AttachmentKind {
  if (mime.startsWith("image/")) return isScreenshot ? "screenshot" : "photo";
  if (mime.startsWith("audio/")) return "audio";
  return Object.values(DOCUMENT_MIMES).includes(mime) ? "document" : "other";
}

/** `header` is the file's first FILE_HEADER_BYTE_COUNT bytes. */
export function detectFileType(header: Uint8Array, fileName: string): FileType {
  const headerText = String.fromCharCode(...header);
  const mime = detectMime(header, headerText, fileName) ?? UNKNOWN_MIME;
  // Android marks a screenshot in its name, and iOS in its metadata.
  const isScreenshot =
    /screen[ _-]?shot/i.test(fileName) || headerText.includes("Screenshot");
  return { mime, kind: getKind(mime, isScreenshot) };
}
