import { desc, eq } from "drizzle-orm";

import { createNewDraft } from "@/domain/incidents/incidentForm";
import {
  buildVoicePrefill,
  type StructuringResult,
} from "@/domain/voice/incidentPrefill";
import type { PendingRecording } from "@/domain/voice/recording";
import type { Database } from "@/services/database/database";
import { storeDraft } from "@/services/database/queries/drafts";
import { pendingRecordings } from "@/services/database/schema/voice";
import { runLocalWrite, type Workspace } from "@/services/workspace";

export function listPendingRecordings(database: Database): PendingRecording[] {
  return database
    .select()
    .from(pendingRecordings)
    .orderBy(desc(pendingRecordings.recordedAt))
    .all();
}

/** Throws if the row is absent, because its file then belongs to a draft or has been deleted. */
function deleteRecordingRow(database: Database, recordingId: string): void {
  const deletedRows = database
    .delete(pendingRecordings)
    .where(eq(pendingRecordings.id, recordingId))
    .returning()
    .all();
  if (deletedRows.length === 0)
    throw new Error(`recordingId=${recordingId} is not pending`);
}

export async function deletePendingRecording(
  workspace: Workspace,
  { id, file }: PendingRecording,
): Promise<void> {
  runLocalWrite(workspace, ({ transaction }) =>
    deleteRecordingRow(transaction, id),
  );
  await workspace.files.deletePath(file.localPath);
}

/** Returns the draft's incident ID. One transaction ensures that the file always has exactly one owner. */
export function moveRecordingToDraft(
  workspace: Workspace,
  recording: PendingRecording,
  result: StructuringResult,
): string {
  return runLocalWrite(workspace, ({ transaction, createId, currentTime }) => {
    const draft = createNewDraft(
      createId(),
      buildVoicePrefill(recording, result),
      currentTime,
      recording.timeZone,
    );
    deleteRecordingRow(transaction, recording.id);
    storeDraft(transaction, draft);
    return draft.incidentId;
  });
}
