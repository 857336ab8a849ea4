import { detectFileType } from "./fileType";

const JPEG_HEADER = "\xff\xd8\xff\xe1\x00\x10Exif\0\0";
const PNG_HEADER = "\x89PNG\r\n\x1a\n\0\0\0\rIHDR";
const ZIP_HEADER = "PK\x03\x04\x14\0";

function detectType(headerText: string, fileName: string) {
  return detectFileType(
    new Uint8Array(Buffer.from(headerText, "latin1")),
    fileName,
  );
}

test.each([
  ["photo.jpeg", "image/heic", "\0\0\0\x18ftypheic"],
  ["PHOTO.PNG", "image/jpeg", JPEG_HEADER],
  ["photo", "image/png", PNG_HEADER],
  ["order.txt", "application/pdf", "%PDF-1.7\n"],
  ["memo", "audio/mp4", "\0\0\0\x18ftypM4A "],
  ["android.m4a", "audio/mp4", "\0\0\0\x18ftypmp42"],
  ["voicemail", "audio/amr", "#!AMR\n"],
  ["recording.webm", "audio/webm", "\x1a\x45\xdf\xa3webmA_OPUS"],
  ["recording", "audio/x-wav", "RIFF\0\0\0\0WAVEfmt "],
  ["song", "audio/mpeg", "ID3\x04\0"],
  ["clip", "video/mp4", "\0\0\0\x18ftypmp42"],
  ["clip.mp4", "video/quicktime", "\0\0\0\x14ftypqt  "],
  ["clip.webm", "video/webm", "\x1a\x45\xdf\xa3webmV_VP8"],
  ["chat.zip", "application/zip", ZIP_HEADER],
  ["LETTER.ODT", "application/vnd.oasis.opendocument.text", ZIP_HEADER],
  ["note.jpg", "text/plain", "BMW outside at 5:40"],
  ["empty.jpg", "application/octet-stream", ""],
])("%s with its content is %s", (fileName, expectedMime, headerText) => {
  expect(detectType(headerText, fileName).mime).toBe(expectedMime);
});

test.each([
  ["IMG_1.jpg", "photo", JPEG_HEADER],
  ["Screenshot_2026.jpg", "screenshot", JPEG_HEADER],
  ["IMG_2.PNG", "screenshot", `${PNG_HEADER}<exif:UserComment>Screenshot`],
  ["letter.docx", "document", ZIP_HEADER],
  ["voicemail.amr", "audio", "#!AMR\n"],
  ["chat.zip", "other", ZIP_HEADER],
])("%s has the kind %s", (fileName, expectedKind, headerText) => {
  expect(detectType(headerText, fileName).kind).toBe(expectedKind);
});
