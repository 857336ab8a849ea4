import { createFakeRecorderAdapter } from "@/dev/fakes/recorder";
import { createFakeWorkspace } from "@/dev/fakes/workspace";

import { listPendingRecordings } from "./pendingRecordings";
import { startRecordingSession } from "./recordingSession";
import { recoverRecordings } from "./startedRecordings";

jest.mock("@/services/logger");

async function startSession() {
  const workspace = await createFakeWorkspace();
  const recorder = createFakeRecorderAdapter();
  const session = await startRecordingSession(workspace, recorder, () => false);
  const [recordedFile] = recorder.filesByPath.values();
  return { workspace, recorder, session: session!, recordedFile };
}

test("an unsaved recording is recovered as an audio file", async () => {
  const { workspace, recorder } = await startSession();

  await recoverRecordings(workspace, recorder);

  expect(listPendingRecordings(workspace.database)).toMatchObject([
    { file: { kind: "audio", mime: "audio/aac" } },
  ]);
});

test("a recovered recording has the time of the crash, not of the recovery", async () => {
  const { workspace, recorder, recordedFile } = await startSession();
  recordedFile.endTime = new Date("2026-03-10T23:00:00Z");

  const [{ recordedAt }] = await recoverRecordings(workspace, recorder);

  expect(recordedAt).toBe("2026-03-10T23:00:00.000Z");
});

test("a saved recording is not recovered, even if the recorder's file remains", async () => {
  const { workspace, recorder, session, recordedFile } = await startSession();
  jest.spyOn(recordedFile, "deleteFile").mockImplementation(() => {
    throw new Error("EBUSY");
  });
  await session.saveRecording();

  expect(await recoverRecordings(workspace, recorder)).toEqual([]);
});

test("saving deletes the recorder's file", async () => {
  const { recorder, session } = await startSession();

  await session.saveRecording();

  expect(recorder.filesByPath.size).toBe(0);
});

test("another user on the device does not recover the recording", async () => {
  const { recorder } = await startSession();
  const otherWorkspace = await createFakeWorkspace();

  expect(await recoverRecordings(otherWorkspace, recorder)).toEqual([]);
});

test("a failed recovery can be retried", async () => {
  const { workspace, recorder } = await startSession();
  jest
    .spyOn(workspace.files, "copyFromUri")
    .mockRejectedValueOnce(new Error("ENOSPC"));
  await recoverRecordings(workspace, recorder);

  expect(await recoverRecordings(workspace, recorder)).toHaveLength(1);
});
