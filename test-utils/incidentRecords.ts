import { createDataUri } from "@/dev/fakes/files";
import { createRecord, type WriteContext } from "@/services/sync/localWrites";
import type { IncidentFields } from "@/types/api";
import type { PickedFile } from "@/types/files";

const JPEG_HEADER = Buffer.from("ffd8ffe000104a464946000101", "hex");

export function createPickedPhoto(fileName = "photo.jpg"): PickedFile {
  return {
    uri: createDataUri(Buffer.concat([JPEG_HEADER, Buffer.from(fileName)])),
    fileName,
  };
}

export function createCategory(context: WriteContext, name = "Late handover") {
  return createRecord(context, "category", { name, colour: "#256A99" });
}

export function createIncident(
  context: WriteContext,
  fields: IncidentFields = {},
) {
  return createRecord(context, "incident", {
    occurredAt: "2026-03-10T12:00:00.000Z",
    timeZone: "UTC",
    severity: 3,
    ...fields,
    categoryId: fields.categoryId ?? createCategory(context),
  });
}
