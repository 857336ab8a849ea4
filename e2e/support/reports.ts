import type { Page } from "@playwright/test";
import axios from "axios";

import { type Account, pushRecord } from "./account";
import { pressButton } from "./controls";
import { computeSha256 } from "./incidents";

const JPEG_MARKER_LENGTH = 2;
const GPS_EXIF_SEGMENT = Buffer.from(
  [
    "ffe1 0058 457869660000", // APP1, its length, "Exif"
    "4d4d 002a 00000008", // TIFF header
    "0001 8825 0004 00000001 0000001a 00000000", // IFD0, which points to the GPS IFD
    "0002 0002 0005 00000003 00000038 0004 0005 00000003 00000038 00000000", // Latitude and longitude
    "00000028 00000001 0000002a 00000001 0000002e 00000001", // 40° 42' 46"
  ]
    .join("")
    .replaceAll(" ", ""),
  "hex",
);

export function addGpsPosition(jpeg: Buffer) {
  return Buffer.concat([
    jpeg.subarray(0, JPEG_MARKER_LENGTH),
    GPS_EXIF_SEGMENT,
    jpeg.subarray(JPEG_MARKER_LENGTH),
  ]);
}

export async function pushPhoto(
  account: Account,
  incidentId: string,
  fileName: string,
  jpeg: Buffer,
) {
  const sha256 = computeSha256(jpeg);
  const attachmentId = await pushRecord(account, "attachment", {
    ownerType: "incident",
    ownerId: incidentId,
    kind: "photo",
    fileName,
    mime: "image/jpeg",
    sizeBytes: jpeg.length,
    sha256,
  });
  await axios.put(`${account.apiUrl}/files/${attachmentId}`, jpeg, {
    headers: {
      Authorization: `Bearer ${account.token}`,
      "Content-Type": "image/jpeg",
      "X-Content-SHA256": sha256,
    },
  });
}

/** Starts on Home and ends on the preview. */
export async function previewCategoryReport(
  page: Page,
  periodName: string,
  categoryName: string,
) {
  await pressButton(page, "Reports");
  await page.getByRole("radio", { name: periodName }).click();
  await page.getByRole("checkbox", { name: categoryName }).click();
  await pressButton(page, "Preview report");
}
