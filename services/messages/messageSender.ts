import { AppError } from "@/services/api/errors";
import type { SocketClient } from "@/services/api/socketClient";
import { listPendingMessages } from "@/services/database/queries/messages";
import { Emitter, type Unsubscribe } from "@/services/emitter";
import { uploadFile } from "@/services/files/transfers";
import { logError } from "@/services/logger";
import type { Workspace } from "@/services/workspace";
import type { ConversationFileResponse, ServerFrame } from "@/types/api";
import type { ImportedFile, UploadProgress } from "@/types/files";
import type { MessageDraft, PendingMessage } from "@/types/messages";

import { enqueueDraft, updatePendingMessage } from "./drafts";

/**
 * Sends pending messages in order, and again on each new connection until MessageReceiver stores them.
 * A text does not wait for an earlier upload, which can take minutes.
 */
export class MessageSender {
  readonly progressChanges = new Emitter();
  uploadProgress: UploadProgress = {};
  /** The client message IDs that were sent on the current connection. */
  private readonly sentIds = new Set<string>();
  private isUploading = false;
  private abortController = new AbortController();

  constructor(
    private readonly workspace: Workspace,
    private readonly socket: SocketClient,
  ) {}

  start(): Unsubscribe {
    this.abortController = new AbortController();
    const unsubscribe = this.socket.frames.subscribe((frame) =>
      this.handleFrame(frame),
    );
    return () => {
      unsubscribe();
      this.abortController.abort();
    };
  }

  sendDraft(conversationId: string, draft: MessageDraft): void {
    enqueueDraft(this.workspace, conversationId, draft);
    this.sendPendingMessages();
  }

  retryMessage(clientMessageId: string): void {
    // The file is uploaded again, because the server purges one that stays unsent.
    updatePendingMessage(this.workspace, clientMessageId, {
      errorCode: null,
      attachmentId: null,
    });
    this.sentIds.delete(clientMessageId);
    this.sendPendingMessages();
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === "auth.ok") {
      this.sentIds.clear();
      this.sendPendingMessages();
    } else if (frame.type === "error" && frame.clientMessageId) {
      updatePendingMessage(this.workspace, frame.clientMessageId, {
        errorCode: frame.code,
      });
    }
  }

  private sendPendingMessages(): void {
    if (!this.socket.isConnected) return;
    for (const pending of listPendingMessages(this.workspace.database)) {
      const { conversationId, clientMessageId, body, file, attachmentId } =
        pending;
      if (pending.errorCode || this.sentIds.has(clientMessageId)) continue;
      if (file && !attachmentId) {
        if (!this.isUploading)
          this.uploadAndResume(pending, file).catch((error) =>
            logError("uploadAndResume", error),
          );
        continue;
      }
      this.sentIds.add(clientMessageId);
      this.socket.sendFrame({
        type: "message.send",
        conversationId,
        clientMessageId,
        body,
        attachmentId,
      });
    }
  }

  private async uploadAndResume(
    { conversationId, clientMessageId }: PendingMessage,
    file: ImportedFile,
  ): Promise<void> {
    const { signal } = this.abortController;
    this.isUploading = true;
    try {
      const attachment = await uploadFile<ConversationFileResponse>(
        this.workspace,
        {
          urlPath: `/conversations/${conversationId}/files`,
          method: "POST",
          path: file.localPath,
          multipart: {
            fieldName: "file",
            mime: file.mime,
            fields: { fileName: file.fileName },
          },
          signal,
          onProgress: (fraction) => this.setProgress({ [file.id]: fraction }),
        },
      );
      updatePendingMessage(this.workspace, clientMessageId, {
        attachmentId: attachment.id,
      });
    } catch (error) {
      if (signal.aborted) return;
      const errorCode =
        error instanceof AppError ? error.code : "file_unreadable";
      updatePendingMessage(this.workspace, clientMessageId, { errorCode });
    } finally {
      this.isUploading = false;
      this.setProgress({});
    }
    this.sendPendingMessages();
  }

  private setProgress(uploadProgress: UploadProgress): void {
    this.uploadProgress = uploadProgress;
    this.progressChanges.emit();
  }
}
