import { createFakeWorkspace } from "@/dev/fakes/workspace";
import { listDrafts } from "@/services/database/queries/drafts";
import { pendingRecordings } from "@/services/database/schema/voice";
import { PENDING_RECORDING } from "@/test-utils/voiceRecords";

import {
  deletePendingRecording,
  moveRecordingToDraft,
} from "./pendingRecordings";

async function createWorkspaceWithDraft() {
  const workspace = await createFakeWorkspace();
  await workspace.files.writeText(PENDING_RECORDING.file.localPath, "audio");
  workspace.database.insert(pendingRecordings).values(PENDING_RECORDING).run();
  moveRecordingToDraft(workspace, PENDING_RECORDING, {});
  return workspace;
}

test("a recording cannot move to a second draft", async () => {
  const workspace = await createWorkspaceWithDraft();

  expect(() => moveRecordingToDraft(workspace, PENDING_RECORDING, {})).toThrow(
    "is not pending",
  );
  expect(listDrafts(workspace.database)).toHaveLength(1);
});

test("a file that a draft holds cannot be deleted as a pending recording", async () => {
  const workspace = await createWorkspaceWithDraft();

  await expect(
    deletePendingRecording(workspace, PENDING_RECORDING),
  ).rejects.toThrow("is not pending");
  expect(
    await workspace.files.findUri(PENDING_RECORDING.file.localPath),
  ).not.toBeNull();
});
