import { AppError } from "@/services/api/errors";
import type { SocketClient } from "@/services/api/socketClient";
import type { CallAdapter } from "@/services/device/calls/types";
import { Emitter, type Unsubscribe } from "@/services/emitter";
import type {
  CallEndFrame,
  CallInvitedFrame,
  ClientFrame,
  ServerFrame,
} from "@/types/api";

import { type CallDetails, CallSession } from "./callSession";

/** Routes the socket's call frames to the one call that this device can have. */
export class CallController {
  /** Emits when `session` or its state changes. */
  readonly changes = new Emitter();
  /** The latest call. It stays after it ends, until it is dismissed or replaced. */
  session: CallSession | null = null;
  /** Repeated on the next socket, because a dead socket drops a frame without an error. */
  private lastEndFrame: CallEndFrame | null = null;

  constructor(
    private readonly adapter: CallAdapter,
    private readonly socket: SocketClient,
  ) {}

  start(): Unsubscribe {
    const subscriptions = [
      this.socket.frames.subscribe((frame) => this.handleFrame(frame)),
      this.socket.connectionChanges.subscribe((isConnected) =>
        isConnected ? this.handleConnect() : this.handleDisconnect(),
      ),
    ];
    return () => {
      // Signing out does not decline: the user's other devices keep ringing.
      if (this.session?.state.phase === "incoming") this.session.close();
      else this.session?.endCall();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  async placeCall(details: Omit<CallDetails, "isCaller">): Promise<void> {
    if (this.findLiveSession()) return;
    if (!this.socket.isConnected)
      throw new AppError("network_error", "socket is not connected");
    await this.openSession({ ...details, isCaller: true }).sendInvite();
  }

  dismissEndedCall(): void {
    this.session = this.findLiveSession();
    this.changes.emit();
  }

  private findLiveSession(): CallSession | null {
    return this.session?.state.phase === "ended" ? null : this.session;
  }

  private openSession(details: CallDetails): CallSession {
    this.session = new CallSession(details, this.adapter, (frame) =>
      this.sendFrame(frame),
    );
    this.session.stateChanges.subscribe(this.changes.emit);
    this.changes.emit();
    return this.session;
  }

  private sendFrame(frame: ClientFrame): void {
    this.socket.sendFrame(frame);
    if (frame.type === "call.end") this.lastEndFrame = frame;
    // A network change kills the socket with the media, and the call would time out before the next heartbeat.
    if (frame.type === "call.resume") this.socket.checkConnection();
  }

  private handleConnect(): void {
    if (this.lastEndFrame) this.socket.sendFrame(this.lastEndFrame);
    this.lastEndFrame = null;
    this.session?.requestServerState();
  }

  private handleDisconnect(): void {
    // The server ends a ringing call when its caller's socket closes.
    if (this.session?.state.phase === "outgoing") this.session.reportFailure();
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === "call.invite") {
      this.handleInvite(frame);
    } else if (frame.type === "resync") {
      this.session?.requestServerState();
    } else if (
      "callId" in frame &&
      frame.callId === this.session?.details.callId
    ) {
      this.session?.handleFrame(frame);
    } else if (frame.type === "call.accept") {
      // The app restarted during this call, so its media connection no longer exists.
      this.sendFrame({
        type: "call.end",
        callId: frame.callId,
        failure: "connection_lost",
      });
    }
  }

  private handleInvite({
    callId,
    conversationId,
    callerName,
    mode,
  }: CallInvitedFrame): void {
    if (callId === this.session?.details.callId) return;
    const liveSession = this.findLiveSession();
    if (liveSession) {
      // When both parents call at once, the server keeps one call, and this invite shows that it is the peer's.
      const isSimultaneousCall =
        liveSession.state.phase === "outgoing" &&
        liveSession.details.conversationId === conversationId;
      if (!isSimultaneousCall) return;
      liveSession.endCall();
    }
    this.openSession({
      callId,
      conversationId,
      peerName: callerName,
      mode,
      isCaller: false,
    });
  }
}
