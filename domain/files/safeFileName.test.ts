import fc from "fast-check";

import { buildSafeFileName } from "./safeFileName";

test.each([
  ["reçu d'école.PDF", "application/pdf", "reçu d'école.PDF"],
  ['../"a"\nb.jpg', "image/jpeg", "__a__b.jpg"],
  ["photo.jpeg", "image/heic", "photo.jpeg.heic"],
  ["..", "image/png", "file.png"],
  ["notes.xyz", "application/octet-stream", "notes.xyz"],
])("%j of type %s is shared as %j", (displayName, mime, expectedName) => {
  expect(buildSafeFileName(displayName, mime)).toBe(expectedName);
});

test("any display name becomes one path segment of at most 255 bytes", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "binary", maxLength: 500, size: "max" }),
      (displayName) => {
        const fileName = buildSafeFileName(displayName, "application/pdf");

        expect(fileName).toMatch(/^[^./\\\0][^/\\\0]*$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      },
    ),
  );
});
