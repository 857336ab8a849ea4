import { differenceInMilliseconds, format } from "date-fns";
import { eq } from "drizzle-orm";

import { getDeviceTimeZone } from "@/domain/dates";
import type { PendingRecording } from "@/domain/voice/recording";
import type { Database } from "@/services/database/database";
import {
  pendingRecordings,
  startedRecordings,
} from "@/services/database/schema/voice";
import type {
  RecordedFile,
  RecorderAdapter,
} from "@/services/device/recorder/types";
import { importFile } from "@/services/files/importFile";
import { logError } from "@/services/logger";
import { runLocalWrite, type Workspace } from "@/services/workspace";

export type StartedRecording = typeof startedRecordings.$inferSelect;

export function storeStartedRecording(
  database: Database,
  filePath: string,
  startTime: Date,
): StartedRecording {
  const startedRecording = {
    filePath,
    startedAt: startTime.toISOString(),
    timeZone: getDeviceTimeZone(),
  };
  database.insert(startedRecordings).values(startedRecording).run();
  return startedRecording;
}

function deleteStartedRecording(database: Database, filePath: string): void {
  database
    .delete(startedRecordings)
    .where(eq(startedRecordings.filePath, filePath))
    .run();
}

/** Moves the recorder's file into the user's file store, as a pending recording. */
export async function importRecording(
  workspace: Workspace,
  { filePath, startedAt, timeZone }: StartedRecording,
  recordedFile: RecordedFile,
): Promise<PendingRecording> {
  const { uri, extension, endTime } = recordedFile;
  const file = await importFile(workspace, {
    uri,
    fileName: `Voice log ${format(endTime, "yyyy-MM-dd HH.mm")}.${extension}`,
  });
  const recording = {
    id: file.id,
    file,
    recordedAt: endTime.toISOString(),
    timeZone,
    durationMs: Math.max(0, differenceInMilliseconds(endTime, startedAt)),
  };
  runLocalWrite(workspace, ({ transaction }) => {
    deleteStartedRecording(transaction, filePath);
    transaction.insert(pendingRecordings).values(recording).run();
  });
  try {
    recordedFile.deleteFile();
  } catch (error) {
    logError("deleteRecordedFile", error);
  }
  return recording;
}

/** Imports the files that a crash or a failed save left behind. Call it only while the microphone is closed. */
export async function recoverRecordings(
  workspace: Workspace,
  recorder: RecorderAdapter,
): Promise<PendingRecording[]> {
  const { database } = workspace;
  const recordings = [];
  for (const row of database.select().from(startedRecordings).all()) {
    try {
      const recordedFile = recorder.findRecordedFile(row.filePath);
      if (recordedFile)
        recordings.push(await importRecording(workspace, row, recordedFile));
      else deleteStartedRecording(database, row.filePath);
    } catch (error) {
      // The row remains, so the next launch retries it.
      logError("recoverRecordings", error);
    }
  }
  return recordings;
}
