import { and, eq, gt, isNotNull, ne, type SQL } from "drizzle-orm";

import { getRetryDelayMs } from "@/domain/backoff";
import { AppError, type AppErrorCode } from "@/services/api/errors";
import { attachments } from "@/services/database/schema/attachments";
import { Emitter } from "@/services/emitter";
import { adoptDownloadedFiles } from "@/services/files/adoptDownloadedFiles";
import { uploadFile } from "@/services/files/transfers";
import { runWrite, type Workspace } from "@/services/workspace";
import type { UploadProgress, UploadState } from "@/types/files";
import type { Attachment } from "@/types/records";

const MAX_ATTEMPT_COUNT = 6;
const PERMANENT_ERROR_CODES: AppErrorCode[] = [
  "file_too_large",
  "file_unreadable",
  "storage_quota_exceeded",
];

type Retry = { failureCount: number; retryTimeMs: number };

/** Uploads one file at a time. It writes no synced column. */
export class UploadQueue {
  readonly progressChanges = new Emitter();
  private progress: UploadProgress = {};
  private readonly retriesById = new Map<string, Retry>();

  /** `requestSync` asks for a record sync after `delayMs`, which is followed by `uploadDueFiles`. */
  constructor(
    private readonly workspace: Workspace,
    private readonly requestSync: (delayMs: number) => void,
  ) {}

  getProgress = (): UploadProgress => this.progress;

  /** Requeues an upload that was in progress when the app was terminated. */
  recoverInterruptedUpload(): void {
    this.setUploadState(eq(attachments.uploadState, "uploading"), "pending");
  }

  /** Makes a failed or delayed upload due, or every such upload if `attachmentId` is omitted. */
  resetAttempts(attachmentId?: string): void {
    if (attachmentId) this.retriesById.delete(attachmentId);
    else this.retriesById.clear();
    const hasId = attachmentId ? eq(attachments.id, attachmentId) : undefined;
    this.setUploadState(
      and(eq(attachments.uploadState, "failed"), hasId),
      "pending",
    );
  }

  async uploadDueFiles(signal: AbortSignal): Promise<void> {
    // A file that was downloaded is pending only after a restore from a backup that lacks it.
    await adoptDownloadedFiles(
      this.workspace,
      eq(attachments.uploadState, "pending"),
    );
    while (!signal.aborted) {
      const [attachment] = this.listPendingAttachments().sort(
        (first, second) =>
          this.getRetryTimeMs(first) - this.getRetryTimeMs(second),
      );
      if (!attachment) return;
      const delayMs = this.getRetryTimeMs(attachment) - Date.now();
      if (delayMs > 0) return this.requestSync(delayMs);
      const isUploaded = await this.uploadAttachment(attachment, signal);
      // The sync fetches uploadedAt. After a failure, it must succeed before another attempt is spent.
      this.requestSync(0);
      if (!isUploaded) return;
    }
  }

  private getRetryTimeMs({ id }: Attachment): number {
    return this.retriesById.get(id)?.retryTimeMs ?? 0;
  }

  private listPendingAttachments(): Attachment[] {
    return this.workspace.database
      .select()
      .from(attachments)
      .where(
        and(
          eq(attachments.uploadState, "pending"),
          gt(attachments.syncVersion, 0),
          isNotNull(attachments.localPath),
        ),
      )
      .orderBy(attachments.sizeBytes)
      .all();
  }

  private async uploadAttachment(
    { id, localPath, sha256 }: Attachment,
    signal: AbortSignal,
  ): Promise<boolean> {
    const hasId = eq(attachments.id, id);
    this.setUploadState(hasId, "uploading");
    this.setProgress({ [id]: 0 });
    try {
      await uploadFile(this.workspace, {
        method: "PUT",
        urlPath: `/files/${id}`,
        path: localPath!,
        headers: {
          "Content-Type": "application/octet-stream",
          "X-Content-SHA256": sha256,
        },
        signal,
        onProgress: (fraction) => this.setProgress({ [id]: fraction }),
      });
      this.retriesById.delete(id);
      this.setUploadState(hasId, "done");
      return true;
    } catch (error) {
      if (signal.aborted) this.setUploadState(hasId, "pending");
      else
        this.recordFailure(
          id,
          error instanceof AppError ? error.code : "file_unreadable",
        );
      return false;
    } finally {
      this.setProgress({});
    }
  }

  private recordFailure(attachmentId: string, errorCode: AppErrorCode): void {
    const failureCount =
      (this.retriesById.get(attachmentId)?.failureCount ?? 0) + 1;
    this.retriesById.set(attachmentId, {
      failureCount,
      retryTimeMs: Date.now() + getRetryDelayMs(failureCount),
    });
    const hasId = eq(attachments.id, attachmentId);
    if (
      failureCount >= MAX_ATTEMPT_COUNT ||
      PERMANENT_ERROR_CODES.includes(errorCode)
    )
      this.setUploadState(hasId, "failed", errorCode);
    else this.setUploadState(hasId, "pending");
  }

  private setUploadState(
    condition: SQL | undefined,
    uploadState: UploadState,
    uploadErrorCode: AppErrorCode | null = null,
  ): void {
    runWrite(this.workspace, "remote", ({ transaction }) =>
      transaction
        .update(attachments)
        .set({ uploadState, uploadErrorCode })
        // A pull can report an upload as done although its response was lost.
        .where(and(condition, ne(attachments.uploadState, "done")))
        .run(),
    );
  }

  private setProgress(progress: UploadProgress): void {
    this.progress = progress;
    this.progressChanges.emit();
  }
}
