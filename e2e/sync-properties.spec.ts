import fc from "fast-check";

import { hasErrorCode } from "@/services/api/errors";
import {
  createRecord,
  deleteRecord,
  restoreRecord,
  updateRecord,
} from "@/services/sync/localWrites";

import { type Account, signInThroughApi } from "./support/account";
import { expect } from "./support/fixtures";
import {
  controlServer,
  type NetworkFault,
  SyncDevice,
  test,
} from "./support/syncDevice";

const PARAMETERS = { seed: 20270108, numRuns: 10, endOnFailure: true };
const WRITE_ACTIONS = [
  "create",
  "edit",
  "edit",
  "attach",
  "detach",
  "delete",
  "restore",
  "addContact",
  "renameContact",
] as const;

type WriteStep = {
  action: (typeof WRITE_ACTIONS)[number];
  deviceIndex: number;
  rowIndex: number;
};
type SyncStep = { faults: NetworkFault[]; deviceIndex: number };
type Step = WriteStep | SyncStep | Parameters<typeof controlServer>[1];

const stepsArbitrary = fc.array<Step>(
  fc.oneof(
    fc.record({
      action: fc.constantFrom(...WRITE_ACTIONS),
      deviceIndex: fc.nat(1),
      rowIndex: fc.nat(5),
    }),
    fc.record({
      faults: fc.array(
        fc.constantFrom<NetworkFault>(
          "none",
          "none",
          "lost_request",
          "lost_response",
        ),
        { maxLength: 3 },
      ),
      deviceIndex: fc.nat(1),
    }),
  ),
  { minLength: 10, maxLength: 30, size: "max" },
);

/** Returns whether the step wrote `text` as an incident's notes. */
async function runWriteStep(
  device: SyncDevice,
  { action, rowIndex }: WriteStep,
  text: string,
) {
  const [incidentId, attachmentId, contactId] = (
    ["incident", "attachment", "contact"] as const
  ).map((entityType) => {
    const rows = device.listRows(entityType);
    return rows.at(rowIndex % rows.length)?.id;
  });
  if (action === "create" || !incidentId) {
    device.createIncident({ notes: text });
    return true;
  }
  if (action === "edit")
    device.editIncident(incidentId, {
      notes: text,
      contactIds: contactId ? [contactId] : [],
    });
  if (action === "attach") await device.attachFile(incidentId, text);
  if (action === "detach" && attachmentId)
    device.runWrite((context) =>
      deleteRecord(context, "attachment", attachmentId),
    );
  if (action === "delete")
    device.runWrite((context) => deleteRecord(context, "incident", incidentId));
  if (action === "restore")
    device.runWrite((context) =>
      restoreRecord(context, "incident", incidentId),
    );
  if (action === "addContact")
    device.runWrite((context) =>
      createRecord(context, "contact", { name: text }),
    );
  if (action === "renameContact" && contactId)
    device.runWrite((context) =>
      updateRecord(context, "contact", contactId, { name: text }),
    );
  return action === "edit";
}

function ignoreNetworkError(error: unknown) {
  if (!hasErrorCode(error, "network_error")) throw error;
}

function readSyncedState(device: SyncDevice) {
  return {
    unsyncedRecords: device.listUnsyncedRecords(),
    incidents: device.listRows("incident"),
    revisions: device.listRows("incident_revision"),
    contacts: device.listRows("contact"),
    attachments: device
      .listRows("attachment")
      .map((attachment) => ({ ...attachment, localPath: null })),
  };
}

/** Runs `steps` on two devices, lets both sync without faults, and checks that they equal the server. */
async function runAndExpectConvergence(account: Account, steps: Step[]) {
  const devices = [
    await SyncDevice.signIn(account),
    await SyncDevice.signIn(account),
  ];
  const writtenNotes: string[] = [];
  for (const [index, step] of steps.entries()) {
    const text = `Text ${index}`;
    if (typeof step === "string") await controlServer(account, step);
    else if ("faults" in step)
      await devices[step.deviceIndex]
        .runSync(step.faults)
        .catch(ignoreNetworkError);
    else if (await runWriteStep(devices[step.deviceIndex], step, text))
      writtenNotes.push(text);
  }
  for (const device of [...devices, ...devices]) await device.runSync();

  const newDevice = await SyncDevice.signIn(account);
  for (const device of devices)
    expect(readSyncedState(device)).toEqual(readSyncedState(newDevice));
  return {
    writtenNotes: new Set(writtenNotes),
    serverNotes: new Set(newDevice.listNotes()),
  };
}

test("two devices with lost requests and responses converge and lose no text", async ({
  apiUrl,
}) => {
  await fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      stepsArbitrary,
      async (earlySteps, lateSteps) => {
        const account = await signInThroughApi(apiUrl, "Maya Reyes");

        const { writtenNotes, serverNotes } = await runAndExpectConvergence(
          account,
          [...earlySteps, ...lateSteps],
        );

        expect(serverNotes).toEqual(writtenNotes);
      },
    ),
    PARAMETERS,
  );
});

test("two devices converge and lose no text across a restore from backup", async ({
  apiUrl,
}) => {
  await fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      stepsArbitrary,
      stepsArbitrary,
      async (earlySteps, lostSteps, lateSteps) => {
        const steps: Step[] = [
          ...earlySteps,
          "backup",
          ...lostSteps,
          "restore",
          ...lateSteps,
        ];

        const { writtenNotes, serverNotes } = await runAndExpectConvergence(
          await signInThroughApi(apiUrl, "Maya Reyes"),
          steps,
        );

        expect(serverNotes).toEqual(writtenNotes);
      },
    ),
    PARAMETERS,
  );
});

test("two devices converge when every delete is purged at once", async ({
  apiUrl,
}) => {
  await fc.assert(
    fc.asyncProperty(
      stepsArbitrary,
      stepsArbitrary,
      async (earlySteps, lateSteps) => {
        const steps = [
          ...earlySteps,
          ...lateSteps.flatMap((step): Step[] => [step, "purge"]),
        ];

        await runAndExpectConvergence(
          await signInThroughApi(apiUrl, "Maya Reyes"),
          steps,
        );
      },
    ),
    PARAMETERS,
  );
});
