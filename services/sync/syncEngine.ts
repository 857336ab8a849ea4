import { getRetryDelayMs } from "@/domain/backoff";
import { AppError } from "@/services/api/errors";
import { Emitter, type Unsubscribe } from "@/services/emitter";
import { logError } from "@/services/logger";
import type { Workspace } from "@/services/workspace";

import { serializeCalls } from "./serializeCalls";
import { syncRecords } from "./syncRecords";
import { UploadQueue } from "./uploadQueue";

const POLL_INTERVAL_MS = 60_000;

/** Decides when records sync and files upload. */
export class SyncEngine {
  readonly uploads: UploadQueue;
  readonly errorChanges = new Emitter();
  private lastError: unknown = null;
  private failureCount = 0;
  /** Null while the engine is stopped. */
  private controller: AbortController | null = null;
  private nextSync: {
    timer: ReturnType<typeof setTimeout>;
    timeMs: number;
  } | null = null;

  constructor(private readonly workspace: Workspace) {
    this.uploads = new UploadQueue(workspace, (delayMs) =>
      this.requestSync(delayMs),
    );
  }

  /** Returns why the latest record sync failed, or null. */
  getLastError = (): unknown => this.lastError;

  /** Syncs until the returned function is called. Stopping cancels the current upload without counting an attempt. */
  startSyncing(): Unsubscribe {
    const controller = new AbortController();
    this.controller = controller;
    const unsubscribe = this.workspace.databaseChanges.subscribe((origin) => {
      if (origin === "local") this.requestSync();
    });
    this.requestSync();
    return () => {
      unsubscribe();
      controller.abort();
      this.controller = null;
      this.cancelNextSync();
    };
  }

  /** Starts a sync within `delayMs`, unless the engine is stopped. */
  requestSync(delayMs = 0): void {
    const timeMs = Date.now() + delayMs;
    if (!this.controller) return;
    if (delayMs === 0) {
      this.syncNow().catch((error) => {
        if (!(error instanceof AppError)) logError("syncRecords", error);
      });
    } else if (!this.nextSync || timeMs < this.nextSync.timeMs) {
      this.cancelNextSync();
      this.nextSync = {
        timer: setTimeout(() => this.requestSync(), delayMs),
        timeMs,
      };
    }
  }

  /** Resolves once the server has answered every earlier local write and its changes are stored. */
  syncNow = serializeCalls(async () => {
    this.cancelNextSync();
    try {
      await syncRecords(this.workspace);
    } catch (error) {
      this.finishSync(error);
      throw error;
    }
    this.finishSync(null);
    // Uploads start only after the server has answered, so that time offline costs no attempt.
    this.uploadFiles().catch((error) => logError("uploadFiles", error));
  });

  /** Like `syncNow`, and also retries failed uploads and waits for the upload queue. */
  backUpNow = async (): Promise<void> => {
    this.uploads.resetAttempts();
    await this.syncNow();
    await this.uploadFiles();
  };

  retryUpload = (attachmentId: string): void => {
    this.uploads.resetAttempts(attachmentId);
    this.requestSync();
  };

  private readonly uploadFiles = serializeCalls(async () => {
    if (this.controller && this.failureCount === 0)
      await this.uploads.uploadDueFiles(this.controller.signal);
  });

  private finishSync(error: unknown): void {
    this.lastError = error;
    this.failureCount = error ? this.failureCount + 1 : 0;
    this.errorChanges.emit();
    this.requestSync(
      error ? getRetryDelayMs(this.failureCount) : POLL_INTERVAL_MS,
    );
  }

  private cancelNextSync(): void {
    if (this.nextSync) clearTimeout(this.nextSync.timer);
    this.nextSync = null;
  }
}
