import { getRetryDelayMs } from "@/domain/backoff";
import type { Socket, SocketAdapter } from "@/services/device/sockets/types";
import { Emitter } from "@/services/emitter";
import { logError } from "@/services/logger";
import type { ClientFrame, ServerFrame } from "@/types/api";

import type { ApiConnection } from "./client";

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;

/** One authenticated connection to /ws, which it reopens with backoff between `start()` and `stop()`. */
export class SocketClient {
  readonly frames = new Emitter<ServerFrame>();
  readonly connectionChanges = new Emitter<boolean>();
  /** True from `auth.ok` until the socket closes. */
  isConnected = false;
  private isStarted = false;
  private socket: Socket | null = null;
  private failureCount = 0;
  private isAwaitingPong = false;
  /** The one pending step: a reconnect, a heartbeat or a response timeout. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly adapter: SocketAdapter,
    private readonly api: Pick<ApiConnection, "url" | "token">,
  ) {}

  start(): void {
    this.isStarted = true;
    this.checkConnection();
  }

  stop(): void {
    this.isStarted = false;
    this.closeSocket();
  }

  /** Skips the wait for the next reconnect or heartbeat. */
  checkConnection(): void {
    if (this.isConnected) this.sendHeartbeat();
    else if (this.isStarted && !this.socket) this.openSocket();
  }

  /** Returns false, and sends nothing, while disconnected. */
  sendFrame(frame: ClientFrame): boolean {
    if (!this.isConnected) return false;
    this.socket?.sendText(JSON.stringify(frame));
    return true;
  }

  private openSocket(): void {
    const url = `${this.api.url.replace(/^http/, "ws").replace(/\/$/, "")}/ws`;
    const authFrame: ClientFrame = { type: "auth", token: this.api.token };
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    this.socket = this.adapter.openSocket(url, {
      onOpen: () => this.socket?.sendText(JSON.stringify(authFrame)),
      onText: (text) => this.handleText(text),
      onClose: () => this.scheduleReconnect(),
    });
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
    this.isAwaitingPong = false;
    this.setConnected(false);
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.failureCount += 1;
    if (this.isStarted)
      this.setTimer(
        () => this.openSocket(),
        getRetryDelayMs(this.failureCount),
      );
  }

  private sendHeartbeat(): void {
    // A second ping would postpone the timeout of the first.
    if (this.isAwaitingPong) return;
    this.isAwaitingPong = true;
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    this.sendFrame({ type: "ping" });
  }

  private handleText(text: string): void {
    try {
      const frame: ServerFrame = JSON.parse(text);
      // Only a completed heartbeat resets the backoff, so a server that drops each new socket is not flooded.
      if (frame.type === "pong") this.failureCount = 0;
      if (frame.type === "auth.ok" || frame.type === "pong") {
        this.isAwaitingPong = false;
        this.setTimer(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
        this.setConnected(true);
      }
      this.frames.emit(frame);
    } catch (error) {
      // Listeners fetch what they missed after a reconnect.
      logError("handleFrame", error);
      this.scheduleReconnect();
    }
  }

  private setConnected(isConnected: boolean): void {
    if (this.isConnected === isConnected) return;
    this.isConnected = isConnected;
    this.connectionChanges.emit(isConnected);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
