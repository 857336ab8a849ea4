import type { PendingRecording } from "@/domain/voice/recording";
import type {
  ActiveRecording,
  RecordedFile,
  RecorderAdapter,
  RecordingStatus,
} from "@/services/device/recorder/types";
import type { Workspace } from "@/services/workspace";

import {
  importRecording,
  type StartedRecording,
  storeStartedRecording,
} from "./startedRecordings";

/** Takes one recording from the microphone to the user's file store. */
export class RecordingSession {
  private recordedFile: RecordedFile | undefined;
  private saveOperation: Promise<PendingRecording> | undefined;

  constructor(
    private readonly workspace: Workspace,
    private readonly activeRecording: ActiveRecording,
    private readonly startedRecording: StartedRecording,
  ) {}

  /** Returns null once saving has begun, since the native recorder is then released. */
  readStatus(): RecordingStatus | null {
    if (this.saveOperation || this.recordedFile) return null;
    return this.activeRecording.getStatus();
  }

  /** Stops the recording and stores it. Idempotent, and can be retried after a failure. */
  saveRecording(): Promise<PendingRecording> {
    this.saveOperation ??= this.stopAndImportRecording().catch((error) => {
      this.saveOperation = undefined;
      throw error;
    });
    return this.saveOperation;
  }

  private async stopAndImportRecording(): Promise<PendingRecording> {
    this.recordedFile ??= await this.activeRecording.stopRecording();
    return importRecording(
      this.workspace,
      this.startedRecording,
      this.recordedFile,
    );
  }
}

async function stopAndDeleteRecording(
  activeRecording: ActiveRecording,
): Promise<void> {
  const recordedFile = await activeRecording.stopRecording();
  recordedFile.deleteFile();
}

/** Returns null if `isCancelled` is true by the time that the microphone has opened. */
export async function startRecordingSession(
  workspace: Workspace,
  recorder: RecorderAdapter,
  isCancelled: () => boolean,
): Promise<RecordingSession | null> {
  const activeRecording = await recorder.startRecording();
  if (isCancelled()) {
    await stopAndDeleteRecording(activeRecording);
    return null;
  }
  try {
    const startedRecording = storeStartedRecording(
      workspace.database,
      activeRecording.filePath,
      new Date(),
    );
    return new RecordingSession(workspace, activeRecording, startedRecording);
  } catch (error) {
    await stopAndDeleteRecording(activeRecording);
    throw error;
  }
}
