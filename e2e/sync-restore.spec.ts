import { resolveFileUri } from "@/services/files/resolveFileUri";
import {
  createRecord,
  deleteRecord,
  updateRecord,
} from "@/services/sync/localWrites";

import { pushIncident } from "./support/account";
import { expect } from "./support/fixtures";
import { controlServer, SyncDevice, test } from "./support/syncDevice";

async function editAndSync(
  device: SyncDevice,
  incidentId: string,
  notes: string,
) {
  device.editIncident(incidentId, { notes });
  await device.runSync();
}

async function renameAndSync(
  device: SyncDevice,
  contactId: string,
  name: string,
) {
  await device.runSync();
  device.runWrite((context) =>
    updateRecord(context, "contact", contactId, { name }),
  );
  await device.runSync();
}

test("a replay adds what the backup lacks and duplicates no revision", async ({
  account,
  device,
  otherDevice,
  incidentId,
}) => {
  await editAndSync(device, incidentId, "In the backup");
  await controlServer(account, "backup");
  await editAndSync(device, incidentId, "After the backup");
  await otherDevice.runSync();
  await controlServer(account, "restore");

  await otherDevice.runSync();
  await device.runSync();

  expect((await SyncDevice.signIn(account)).listNotes()).toEqual([
    "Original",
    "In the backup",
    "After the backup",
  ]);
});

test("a replay leaves an incident that another client created unchanged", async ({
  account,
  device,
}) => {
  await pushIncident(account, "Health", { notes: "Original" });
  await device.runSync();
  const incidents = device.listRows("incident");
  await controlServer(account, "backup");
  await controlServer(account, "restore");

  await device.runSync();

  expect(device.listRows("incident")).toEqual(incidents);
});

test("a late replay does not overwrite text written after the restore", async ({
  account,
  device,
  otherDevice,
  incidentId,
}) => {
  await controlServer(account, "backup");
  await editAndSync(device, incidentId, "Before the restore");
  await controlServer(account, "restore");
  await editAndSync(otherDevice, incidentId, "After the restore");

  await device.runSync();

  expect(device.listNotes()).toEqual([
    "Original",
    "Before the restore",
    "After the restore",
  ]);
});

test("the newer of two renames wins although it is replayed first", async ({
  account,
  device,
  otherDevice,
}) => {
  await controlServer(account, "backup");
  const contactId = device.runWrite((context) =>
    createRecord(context, "contact", { name: "Original" }),
  );
  await renameAndSync(device, contactId, "Older name");
  await renameAndSync(otherDevice, contactId, "Newer name");
  await controlServer(account, "restore");

  await otherDevice.runSync();
  await device.runSync();

  expect(device.listRows("contact")).toMatchObject([{ name: "Newer name" }]);
});

test("a device restores what a lost device wrote", async ({
  account,
  device,
  otherDevice: lostDevice,
}) => {
  const contactId = lostDevice.runWrite((context) =>
    createRecord(context, "contact", { name: "Original" }),
  );
  await renameAndSync(lostDevice, contactId, "In the backup");
  await controlServer(account, "backup");
  await renameAndSync(lostDevice, contactId, "After the backup");
  await editAndSync(
    lostDevice,
    lostDevice.createIncident({ notes: "First text", contactIds: [contactId] }),
    "Second text",
  );
  await device.runSync();
  await controlServer(account, "restore");

  await device.runSync();

  const newDevice = await SyncDevice.signIn(account);
  expect(newDevice.listNotes()).toEqual(["First text", "Second text"]);
  expect(newDevice.listRows("contact")).toMatchObject([
    { name: "After the backup" },
  ]);
});

test("a replay uploads a removed file again and keeps it in its revision", async ({
  account,
  device,
  incidentId,
}) => {
  await controlServer(account, "backup");
  const attachmentId = await device.attachFile(incidentId, "Evidence");
  device.editIncident(incidentId, {});
  device.runWrite((context) =>
    deleteRecord(context, "attachment", attachmentId),
  );
  await device.runSync();
  await controlServer(account, "restore");

  await device.runSync();

  const newDevice = await SyncDevice.signIn(account);
  const [file] =
    newDevice.listRows("incident_revision")[1].snapshot.attachments;
  await expect(resolveFileUri(newDevice.workspace, file)).resolves.toContain(
    file.sha256,
  );
});

test("a device restores a file that it downloaded from a lost device", async ({
  account,
  device,
  otherDevice: lostDevice,
  incidentId,
}) => {
  await controlServer(account, "backup");
  await lostDevice.attachFile(incidentId, "Evidence");
  await lostDevice.runSync();
  await device.runSync();
  await resolveFileUri(device.workspace, device.listRows("attachment")[0]);
  await controlServer(account, "restore");

  await device.runSync();

  const newDevice = await SyncDevice.signIn(account);
  expect(newDevice.listRows("attachment")).toMatchObject([
    { uploadState: "done" },
  ]);
});
