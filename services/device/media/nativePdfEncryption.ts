import { File } from "expo-file-system";

const ENCRYPT_KEY_BYTES = Array.from("/Encrypt", (character) =>
  character.charCodeAt(0),
);
// The trailer dictionary is next to the cross-reference data, which this size covers.
const TRAILER_SEARCH_BYTE_COUNT = 256 * 1024;

function containsEncryptKey(bytes: Uint8Array): boolean {
  return bytes.some(
    (byte, index) =>
      byte === ENCRYPT_KEY_BYTES[0] &&
      ENCRYPT_KEY_BYTES.every(
        (keyByte, offset) => bytes[index + offset] === keyByte,
      ),
  );
}

/** Searches the end of the file for the trailer, and the start for that of a linearized PDF. */
export function isPdfEncrypted(uri: string): boolean {
  const file = new File(uri);
  const handle = file.open();
  try {
    const offsets = [0, Math.max(0, file.size - TRAILER_SEARCH_BYTE_COUNT)];
    return offsets.some((offset) => {
      handle.offset = offset;
      return containsEncryptKey(handle.readBytes(TRAILER_SEARCH_BYTE_COUNT));
    });
  } finally {
    handle.close();
  }
}
