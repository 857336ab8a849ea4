import { format } from "date-fns";

import { getDeviceTimeZone } from "@/domain/dates";
import type { PendingRecording } from "@/domain/voice/recording";
import type {
  ActiveRecording,
  RecordedFile,
  RecordingStatus,
} from "@/services/device/recorder/types";
import { importFile } from "@/services/files/importFile";
import { logError } from "@/services/logger";
import type { Workspace } from "@/services/workspace";

import { storePendingRecording } from "./pendingRecordings";

/** Takes one recording from the microphone to the user's file store. */
export class RecordingSession {
  private durationMs = 0;
  private stoppedRecording:
    { recordedFile: RecordedFile; endTime: Date } | undefined;
  private saveOperation: Promise<PendingRecording> | undefined;

  constructor(
    private readonly workspace: Workspace,
    private readonly activeRecording: ActiveRecording,
  ) {}

  /** Returns null once saving has begun, since the native recorder is then released. */
  readStatus(): RecordingStatus | null {
    if (this.saveOperation || this.stoppedRecording) return null;
    const status = this.activeRecording.getStatus();
    // A recorder that the OS has stopped reports a duration of 0.
    this.durationMs = Math.max(this.durationMs, Math.round(status.durationMs));
    return { ...status, durationMs: this.durationMs };
  }

  /** Stops the recording and stores it. Idempotent, and can be retried after a failure. */
  saveRecording(): Promise<PendingRecording> {
    this.saveOperation ??= this.stopAndStoreRecording().catch((error) => {
      this.saveOperation = undefined;
      throw error;
    });
    return this.saveOperation;
  }

  private async stopAndStoreRecording(): Promise<PendingRecording> {
    this.stoppedRecording ??= {
      endTime: new Date(),
      recordedFile: await this.activeRecording.stopRecording(),
    };
    const { recordedFile, endTime } = this.stoppedRecording;
    const file = await importFile(this.workspace, {
      uri: recordedFile.uri,
      fileName: `Voice log ${format(endTime, "yyyy-MM-dd HH.mm")}.${recordedFile.extension}`,
    });
    const recording = {
      id: file.id,
      file,
      recordedAt: endTime.toISOString(),
      timeZone: getDeviceTimeZone(),
      durationMs: this.durationMs,
    };
    storePendingRecording(this.workspace, recording);
    try {
      recordedFile.deleteFile();
    } catch (error) {
      logError("deleteRecordedFile", error);
    }
    return recording;
  }
}
