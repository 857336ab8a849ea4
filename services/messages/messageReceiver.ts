import { getRetryDelayMs } from "@/domain/backoff";
import { AppError } from "@/services/api/errors";
import type { SocketClient } from "@/services/api/socketClient";
import { listConversations } from "@/services/database/queries/conversations";
import { Emitter, type Unsubscribe } from "@/services/emitter";
import { logError } from "@/services/logger";
import type { Workspace } from "@/services/workspace";
import type {
  MessageReadResponse,
  MessageResponse,
  ServerFrame,
} from "@/types/api";

import { acknowledgeMessages, storeLiveRead, storeMessages } from "./archive";
import { fetchHistory } from "./fetchHistory";

/** Keeps the local history equal to the server's: it stores frames that arrive in order, and otherwise fetches. */
export class MessageReceiver {
  /** Emits after each fetch, successful or not. */
  readonly fetchCompletions = new Emitter();
  private isFetching = false;
  private isFetchRequested = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private abortController = new AbortController();

  constructor(
    private readonly workspace: Workspace,
    private readonly socket: SocketClient,
  ) {}

  hasFetchFailed(): boolean {
    return this.failureCount > 0;
  }

  start(): Unsubscribe {
    this.abortController = new AbortController();
    const unsubscribe = this.socket.frames.subscribe((frame) =>
      this.handleFrame(frame),
    );
    return () => {
      unsubscribe();
      clearTimeout(this.retryTimer);
      this.abortController.abort();
    };
  }

  private handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case "auth.ok":
      case "resync":
      case "conversation.new":
        return this.requestFetch();
      case "message.new":
        return this.handleMessage(frame.message);
      case "message.read":
        return this.handleRead(frame);
      case "pong":
        return this.checkSequenceNumbers(frame.lastSequenceNumbers);
      case "error":
        if (frame.code === "conversation_closed") this.requestFetch();
    }
  }

  private handleMessage(message: MessageResponse): void {
    const cursor = this.findCursor(message.conversationId);
    // A system message means that the conversation's own fields have changed too.
    if (
      cursor === undefined ||
      message.sequenceNumber > cursor + 1 ||
      message.type === "system"
    )
      this.requestFetch();
    else if (message.sequenceNumber === cursor + 1)
      storeMessages(this.workspace, [message]);
    else acknowledgeMessages(this.workspace, [message]);
  }

  private handleRead(read: MessageReadResponse): void {
    const cursor = this.findCursor(read.conversationId);
    if (cursor === undefined || read.sequenceNumber > cursor)
      this.requestFetch();
    else storeLiveRead(this.workspace, read);
  }

  private checkSequenceNumbers(
    lastSequenceNumbers: Record<string, number>,
  ): void {
    const entries = Object.entries(lastSequenceNumbers);
    if (
      entries.some(
        ([conversationId, sequenceNumber]) =>
          sequenceNumber !== this.findCursor(conversationId),
      )
    )
      this.requestFetch();
  }

  /** Returns undefined for an unknown conversation, and while a fetch owns the cursors. */
  private findCursor(conversationId: string): number | undefined {
    if (this.isFetching || this.isFetchRequested) return undefined;
    return listConversations(this.workspace.database).find(
      ({ id }) => id === conversationId,
    )?.syncedSequenceNumber;
  }

  private requestFetch(): void {
    this.isFetchRequested = true;
    if (!this.isFetching) void this.runRequestedFetches();
  }

  private async runRequestedFetches(): Promise<void> {
    const { signal } = this.abortController;
    clearTimeout(this.retryTimer);
    this.isFetching = true;
    try {
      while (this.isFetchRequested) {
        this.isFetchRequested = false;
        await fetchHistory(this.workspace, signal);
      }
      this.failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof AppError)) logError("fetchHistory", error);
      this.isFetchRequested = true;
      this.failureCount += 1;
      this.retryTimer = setTimeout(
        () => this.requestFetch(),
        getRetryDelayMs(this.failureCount),
      );
    } finally {
      this.isFetching = false;
      this.fetchCompletions.emit();
    }
  }
}
