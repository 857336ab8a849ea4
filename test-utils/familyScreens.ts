import {
  createAttachment,
  createRecord,
  type WriteContext,
} from "@/services/sync/localWrites";
import type { DocumentFields } from "@/types/api";

import { pressButton, pressControl, renderSignedInApp } from "./renderApp";

export async function openFamilyList(
  listName: string,
  seedRecords?: (context: WriteContext) => void,
) {
  const app = await renderSignedInApp({ seedRecords });
  await pressControl("tab", "Family");
  await pressButton(new RegExp(listName));
  return app;
}

export function createDocument(
  context: WriteContext,
  fields: DocumentFields = {},
) {
  const id = context.createId();
  const ownerId = createRecord(context, "document", {
    title: "Court order",
    attachmentId: id,
    ...fields,
  });
  createAttachment(
    context,
    {
      id,
      kind: "document",
      fileName: "order.pdf",
      mime: "application/pdf",
      sizeBytes: 2048,
      sha256: "0".repeat(64),
      localPath: `originals/${id}.pdf`,
    },
    { ownerType: "document", ownerId },
  );
  return ownerId;
}
