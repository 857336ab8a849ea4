import type { CallStream, PeerConnection } from "@/services/device/calls/types";
import { logError } from "@/services/logger";
import type {
  CallSignalFrame,
  IceCandidate,
  IceConfiguration,
  SessionDescription,
} from "@/types/api";

const ICE_RESTART_INTERVAL_MS = 10_000;

type Signal = Pick<CallSignalFrame, "description" | "candidate">;

type MediaConnectionOptions = {
  isOfferer: boolean;
  localStream: Promise<CallStream | null>;
  sendSignal(signal: Signal): void;
  /** Requests new TURN credentials, which arrive through `updateConfiguration`. */
  requestConfiguration(): void;
  onRemoteStream(stream: CallStream): void;
  onConnectionChange(isConnected: boolean): void;
  onError(error: unknown): void;
};

/** Negotiates one WebRTC connection. Only one side sends offers, so two offers never collide. */
export class MediaConnection {
  private lastOperation = Promise.resolve();
  private readonly pendingCandidates: IceCandidate[] = [];
  private restartTimer: ReturnType<typeof setTimeout> | undefined;
  private isRestartPending = false;
  private isConnected = false;
  private isClosed = false;

  constructor(
    private readonly peer: PeerConnection,
    private readonly options: MediaConnectionOptions,
  ) {
    peer.addEventListener("icecandidate", ({ candidate }) => {
      if (candidate) options.sendSignal({ candidate });
    });
    peer.addEventListener("track", ({ streams: [stream] }) => {
      if (stream) options.onRemoteStream(stream);
    });
    peer.addEventListener("connectionstatechange", () =>
      this.handleStateChange(),
    );

    this.enqueueOperation(async () => {
      const stream = await options.localStream;
      stream?.getTracks().forEach((track) => peer.addTrack(track, stream));
    });
    if (options.isOfferer) this.enqueueOffer({ iceRestart: false });
    this.scheduleRestart(ICE_RESTART_INTERVAL_MS);
  }

  receiveSignal({ description, candidate }: Signal): void {
    this.enqueueOperation(async () => {
      if (description) await this.applyRemoteDescription(description);
      if (candidate) this.pendingCandidates.push(candidate);
      if (this.peer.remoteDescription) await this.addPendingCandidates();
    });
  }

  updateConfiguration(configuration: IceConfiguration): void {
    this.enqueueOperation(async () =>
      this.peer.setConfiguration(configuration),
    );
    if (this.isRestartPending && this.options.isOfferer)
      this.enqueueOffer({ iceRestart: true });
    this.isRestartPending = false;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.restartTimer);
    this.peer.close();
  }

  private handleStateChange(): void {
    const isConnected = this.peer.connectionState === "connected";
    if (this.isClosed || isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    this.isRestartPending = false;
    clearTimeout(this.restartTimer);
    if (!isConnected) this.scheduleRestart(0);
    this.options.onConnectionChange(isConnected);
  }

  /** Repeats until connected, because a signal is lost while either socket is down. */
  private scheduleRestart(delayMs: number): void {
    this.restartTimer = setTimeout(() => {
      this.isRestartPending = true;
      this.scheduleRestart(ICE_RESTART_INTERVAL_MS);
      this.options.requestConfiguration();
    }, delayMs);
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    this.lastOperation = this.lastOperation
      .then(() => (this.isClosed ? undefined : operation()))
      .catch((error) => {
        if (!this.isClosed) this.options.onError(error);
      });
  }

  private enqueueOffer(offerOptions: { iceRestart: boolean }): void {
    this.enqueueOperation(async () => {
      const { sdp = "" } = await this.peer.createOffer(offerOptions);
      await this.sendDescription({ type: "offer", sdp });
    });
  }

  private sendDescription(description: SessionDescription): Promise<void> {
    // setLocalDescription starts the gathering of candidates, which must arrive after the description.
    this.options.sendSignal({ description });
    return this.peer.setLocalDescription(description);
  }

  private async applyRemoteDescription(
    description: SessionDescription,
  ): Promise<void> {
    if (description.type === "offer") {
      await this.peer.setRemoteDescription(description);
      const { sdp = "" } = await this.peer.createAnswer();
      await this.sendDescription({ type: "answer", sdp });
    } else if (this.peer.signalingState === "have-local-offer") {
      await this.peer.setRemoteDescription(description);
    }
  }

  private async addPendingCandidates(): Promise<void> {
    for (const candidate of this.pendingCandidates.splice(0)) {
      // A candidate from before an ICE restart is rejected, and the others still apply.
      await this.peer
        .addIceCandidate(candidate)
        .catch((error) => logError("addIceCandidate", error));
    }
  }
}
