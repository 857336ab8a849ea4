import { addHours, addSeconds } from "date-fns";

import { resolveFileUri } from "@/services/files/resolveFileUri";
import {
  createAttachment,
  createRecord,
  deleteRecord,
  updateRecord,
} from "@/services/sync/localWrites";

import type { Account } from "./support/account";
import { expect } from "./support/fixtures";
import { controlServer, SyncDevice, test } from "./support/syncDevice";

async function deleteAndPurge(
  account: Account,
  entityType: Parameters<typeof deleteRecord>[1],
  id: string,
) {
  const deletingDevice = await SyncDevice.signIn(account);
  deletingDevice.runWrite((context) => deleteRecord(context, entityType, id));
  await deletingDevice.runSync();
  await controlServer(account, "purge");
}

test("of two offline edits, one is current and the other is a revision", async ({
  device,
  otherDevice,
  incidentId,
}) => {
  device.editIncident(incidentId, { notes: "Written offline" });
  otherDevice.editIncident(incidentId, { notes: "Written online" });
  await otherDevice.runSync();

  await device.runSync();

  expect(device.listNotes()).toEqual([
    "Original",
    "Written online",
    "Written offline",
  ]);
});

test("a push repeated after a lost response creates one revision", async ({
  device,
  incidentId,
}) => {
  device.editIncident(incidentId, { notes: "Edited" });
  await expect(device.runSync(["lost_response"])).rejects.toThrow();

  await device.runSync();

  expect(device.listNotes()).toEqual(["Original", "Edited"]);
});

test("a rejected edit is reported and holds back the next edit", async ({
  account,
  device,
  incidentId,
}) => {
  device.editIncident(incidentId, {
    occurredAt: addHours(new Date(), 1).toISOString(),
  });
  device.editIncident(incidentId, { notes: "Held back" });

  await device.runSync();

  expect(device.listUnsyncedRecords()).toMatchObject([
    { id: incidentId, errorCode: "occurred_at_in_future" },
  ]);
  expect((await SyncDevice.signIn(account)).listNotes()).toEqual(["Original"]);
});

test("edits from a fast clock apply in order once their time has come", async ({
  device,
  incidentId,
}) => {
  device.editIncident(incidentId, {
    occurredAt: addSeconds(new Date(), 5 * 60 + 2).toISOString(),
    notes: "First edit",
  });
  await device.runSync();
  device.editIncident(incidentId, { notes: "Second edit" });

  await expect
    .poll(() => device.runSync().then(() => device.listUnsyncedRecords()))
    .toEqual([]);

  expect(device.listNotes()).toEqual(["Original", "First edit", "Second edit"]);
});

test("correcting a rejected time keeps the text that was sent with it", async ({
  account,
  device,
}) => {
  const incidentId = device.createIncident({
    occurredAt: addHours(new Date(), 1).toISOString(),
    notes: "First text",
  });
  await device.runSync();

  device.editIncident(incidentId, {
    occurredAt: new Date().toISOString(),
    notes: "Second text",
  });
  await device.runSync();

  expect((await SyncDevice.signIn(account)).listNotes()).toEqual([
    "First text",
    "Second text",
  ]);
});

test("removing a rejected twenty-first file clears the failure", async ({
  device,
  otherDevice,
  incidentId,
}) => {
  for (let index = 0; index < 20; index++)
    await otherDevice.attachFile(incidentId, `File ${index}`);
  await otherDevice.runSync();
  const attachmentId = await device.attachFile(incidentId, "One too many");
  await device.runSync();
  expect(device.listUnsyncedRecords()).toMatchObject([
    { errorCode: "too_many_attachments" },
  ]);

  device.runWrite((context) =>
    deleteRecord(context, "attachment", attachmentId),
  );
  await device.runSync();

  expect(device.listUnsyncedRecords()).toEqual([]);
});

test("a second device learns of an upload and downloads the file", async ({
  device,
  otherDevice,
  incidentId,
}) => {
  await device.attachFile(incidentId, "Evidence");
  await device.runSync();

  await otherDevice.runSync();

  const [attachment] = otherDevice.listRows("attachment");
  expect(attachment.uploadState).toBe("done");
  await expect(
    resolveFileUri(otherDevice.workspace, attachment),
  ).resolves.toContain(attachment.sha256);
});

test("a purge erases the incident, its history and its files from the device", async ({
  account,
  device,
  incidentId,
}) => {
  await device.attachFile(incidentId, "Evidence");
  await device.runSync();
  const [{ localPath }] = device.listRows("attachment");
  await deleteAndPurge(account, "incident", incidentId);

  await device.runSync();

  expect(device.listNotes()).toEqual([]);
  expect(device.workspace.database.all("select * from outbox")).toEqual([]);
  expect(await device.workspace.files.findUri(localPath!)).toBeNull();
});

test("offline edits and files of a purged incident survive under a new ID", async ({
  account,
  device,
  incidentId,
}) => {
  await device.attachFile(incidentId, "Evidence");
  device.editIncident(incidentId, { notes: "Written offline" });
  await deleteAndPurge(account, "incident", incidentId);

  await device.runSync();

  const newDevice = await SyncDevice.signIn(account);
  const [copy] = newDevice.listRows("incident");
  expect(newDevice.listNotes()).toEqual([
    "Original",
    "Original",
    "Written offline",
  ]);
  expect(newDevice.listRows("attachment")).toMatchObject([
    { ownerId: copy.id, uploadState: "done" },
  ]);
});

test("an offline edit of a purged incident keeps a downloaded file", async ({
  account,
  device,
  otherDevice,
  incidentId,
}) => {
  await otherDevice.attachFile(incidentId, "Evidence");
  await otherDevice.runSync();
  await device.runSync();
  await resolveFileUri(device.workspace, device.listRows("attachment")[0]);
  device.editIncident(incidentId, { notes: "Written offline" });
  await deleteAndPurge(account, "incident", incidentId);

  await device.runSync();

  const newDevice = await SyncDevice.signIn(account);
  expect(newDevice.listRows("attachment")).toMatchObject([
    { fileName: "Evidence.txt", uploadState: "done" },
  ]);
});

test("an offline incident keeps a contact who was purged meanwhile", async ({
  account,
  device,
}) => {
  const contactId = device.runWrite((context) =>
    createRecord(context, "contact", { name: "Ms Patel" }),
  );
  await device.runSync();
  device.createIncident({ contactIds: [contactId] });
  await deleteAndPurge(account, "contact", contactId);

  await device.runSync();

  const newDevice = await SyncDevice.signIn(account);
  const [{ contactIds }] = newDevice.listRows("incident");
  expect(newDevice.listRows("contact")).toMatchObject([
    { id: contactIds[0], name: "Ms Patel" },
  ]);
});

test("an offline edit of a purged document survives with its file", async ({
  account,
  device,
}) => {
  const file = await device.importText("Court order");
  const documentId = device.runWrite((context) =>
    createRecord(context, "document", {
      title: "Order",
      attachmentId: file.id,
    }),
  );
  device.runWrite((context) =>
    createAttachment(context, file, {
      ownerType: "document",
      ownerId: documentId,
    }),
  );
  await device.runSync();
  device.runWrite((context) =>
    updateRecord(context, "document", documentId, { title: "Final order" }),
  );
  await deleteAndPurge(account, "document", documentId);

  await device.runSync();

  const [{ title, attachmentId }] = device.listRows("document");
  expect(title).toBe("Final order");
  expect(device.listRows("attachment")).toMatchObject([
    { id: attachmentId, uploadState: "done" },
  ]);
});
