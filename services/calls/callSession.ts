import { type CallPhase, PHASE_TIMEOUTS_MS } from "@/domain/calls/callPhase";
import { END_NOTICES, type EndNotice } from "@/domain/calls/callWording";
import { getErrorCodeMessage } from "@/services/api/errorMessages";
import type {
  CallAdapter,
  CallPermission,
  CallStream,
} from "@/services/device/calls/types";
import { Emitter } from "@/services/emitter";
import { logError } from "@/services/logger";
import type {
  CallEndFrame,
  CallMode,
  ClientFrame,
  IceConfiguration,
  ServerFrame,
} from "@/types/api";

import { LocalMedia, type LocalMediaState } from "./localMedia";
import { MediaConnection } from "./mediaConnection";
import { findDeniedPermission } from "./permissions";

export type CallDetails = {
  callId: string;
  conversationId: string;
  peerName: string;
  mode: CallMode;
  isCaller: boolean;
};

export type CallState = {
  phase: CallPhase;
  connectedAtMs: number | null;
  local: LocalMediaState;
  remoteVideoStream: CallStream | null;
  isPeerMuted: boolean;
  isPeerCameraOn: boolean;
  deniedPermission: CallPermission | null;
  endNotice: EndNotice | null;
};

/** One call on this device. Every exit goes through `close`, which releases the media. */
export class CallSession {
  readonly stateChanges = new Emitter();
  readonly localMedia: LocalMedia;
  state: CallState;
  private localStream: Promise<CallStream | null> | null = null;
  private connection: MediaConnection | null = null;
  private phaseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly details: CallDetails,
    private readonly adapter: CallAdapter,
    private readonly sendFrame: (frame: ClientFrame) => void,
  ) {
    this.localMedia = new LocalMedia(adapter, details.mode, (local) => {
      this.updateState({ local });
      this.sendMediaState();
    });
    this.state = {
      phase: details.isCaller ? "outgoing" : "incoming",
      connectedAtMs: null,
      local: this.localMedia.state,
      remoteVideoStream: null,
      isPeerMuted: false,
      isPeerCameraOn: true,
      deniedPermission: null,
      endNotice: null,
    };
    this.enterPhase(this.state.phase);
  }

  async sendInvite(): Promise<void> {
    const { callId, conversationId, mode } = this.details;
    this.sendFrame({ type: "call.invite", callId, conversationId, mode });
    await this.startCapture(mode);
    if (this.state.phase === "outgoing") this.adapter.startRingback();
  }

  /** Call it only while the user can see the call, because the log then says "not answered". */
  startRinging(): void {
    if (this.state.phase !== "incoming") return;
    this.adapter.startRingtone();
    this.sendFrame({ type: "call.ringing", callId: this.details.callId });
  }

  stopRinging(): void {
    if (this.state.phase === "incoming") this.adapter.stopTones();
  }

  /** `captureMode` is "voice" to accept a video call without the camera. */
  async acceptCall(captureMode: CallMode): Promise<void> {
    const deniedPermission = await findDeniedPermission(
      this.adapter,
      captureMode,
    );
    if (this.state.phase !== "incoming") return;
    this.updateState({ deniedPermission });
    if (deniedPermission === "microphone") this.reportFailure();
    if (deniedPermission) return;
    this.enterPhase("connecting");
    this.adapter.stopTones();
    this.requestServerState();
    await this.startCapture(captureMode);
  }

  /** Declines, cancels or hangs up. */
  endCall(): void {
    this.sendEnd(
      this.state.phase === "connecting" ? "connection_failed" : null,
    );
    this.close();
  }

  reportFailure(): void {
    const failure =
      this.state.connectedAtMs === null
        ? "connection_failed"
        : "connection_lost";
    this.sendEnd(failure);
    this.close(END_NOTICES[failure]);
  }

  /** The server answers with `call.accept`, which has new TURN credentials, or with how the call ended. */
  requestServerState(): void {
    if (this.state.phase === "ended") return;
    const isAcceptPending =
      this.state.phase === "connecting" && !this.connection;
    this.sendFrame({
      type: isAcceptPending ? "call.accept" : "call.resume",
      callId: this.details.callId,
    });
  }

  handleFrame(frame: ServerFrame): void {
    if (this.state.phase === "ended") return;
    switch (frame.type) {
      case "call.accept":
        return this.applyIceConfiguration(frame.iceConfiguration);
      case "call.signal":
        return this.connection?.receiveSignal(frame);
      case "call.media":
        return this.updateState({
          isPeerMuted: frame.isMuted,
          isPeerCameraOn: frame.isCameraOn,
        });
      case "call.dismiss":
        return this.connection ? undefined : this.close();
      case "call.end":
        return this.close(END_NOTICES[frame.endReason]);
      case "error":
        return this.handleRejection(getErrorCodeMessage(frame.code));
    }
  }

  close(notice?: EndNotice): void {
    const { phase, deniedPermission } = this.state;
    if (phase === "ended") return;
    // A call that the user never tried to accept must not leave a screen over their work.
    const isNoticeShown = phase !== "incoming" || deniedPermission !== null;
    if (notice && isNoticeShown) this.updateState({ endNotice: notice });
    this.enterPhase("ended");
    this.connection?.close();
    this.connection = null;
    this.adapter.stopTones();
    this.localMedia.release();
  }

  private handleRejection(message: string): void {
    // After the accept, a rejected frame is recovered from like a lost one.
    if (!this.connection)
      this.close({ title: "The call could not start", message });
  }

  private handleError(error: unknown): null {
    logError("call", error);
    this.reportFailure();
    return null;
  }

  private startCapture(captureMode: CallMode): Promise<CallStream | null> {
    this.localStream = this.localMedia
      .startCapture(captureMode === "video")
      .catch((error) => this.handleError(error));
    return this.localStream;
  }

  private applyIceConfiguration(configuration: IceConfiguration): void {
    if (!this.localStream) return;
    try {
      if (this.connection) this.connection.updateConfiguration(configuration);
      else this.openConnection(configuration, this.localStream);
      this.sendMediaState();
    } catch (error) {
      this.handleError(error);
    }
  }

  private openConnection(
    configuration: IceConfiguration,
    localStream: Promise<CallStream | null>,
  ): void {
    const { callId, isCaller } = this.details;
    this.enterPhase("connecting");
    this.adapter.stopTones();
    this.connection = new MediaConnection(
      this.adapter.createPeerConnection(configuration),
      {
        isOfferer: isCaller,
        localStream,
        sendSignal: (signal) =>
          this.sendFrame({ type: "call.signal", callId, ...signal }),
        requestConfiguration: () => this.requestServerState(),
        onRemoteStream: (stream) => {
          if (stream.getVideoTracks().length > 0)
            this.updateState({ remoteVideoStream: stream });
        },
        onConnectionChange: (isConnected) => {
          this.updateState({
            connectedAtMs: this.state.connectedAtMs ?? Date.now(),
          });
          this.enterPhase(isConnected ? "connected" : "reconnecting");
          this.sendMediaState();
        },
        onError: (error) => this.handleError(error),
      },
    );
  }

  private sendMediaState(): void {
    // The server handles a socket's frames in order, so an earlier frame would delay the offer or answer.
    if (this.state.phase !== "connected") return;
    const { callId } = this.details;
    const { isMuted, isCameraOn } = this.state.local;
    this.sendFrame({ type: "call.media", callId, isMuted, isCameraOn });
  }

  private sendEnd(failure: CallEndFrame["failure"]): void {
    if (this.state.phase !== "ended")
      this.sendFrame({
        type: "call.end",
        callId: this.details.callId,
        failure,
      });
  }

  private enterPhase(phase: CallPhase): void {
    clearTimeout(this.phaseTimer);
    const timeoutMs = PHASE_TIMEOUTS_MS[phase];
    if (timeoutMs)
      this.phaseTimer = setTimeout(() => this.reportFailure(), timeoutMs);
    this.updateState({ phase });
  }

  private updateState(changes: Partial<CallState>): void {
    this.state = { ...this.state, ...changes };
    this.stateChanges.emit();
  }
}
