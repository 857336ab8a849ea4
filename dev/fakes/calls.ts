import type {
  CallAdapter,
  CallPermission,
  CallStream,
  CameraConstraints,
  PeerConnection,
} from "@/services/device/calls/types";
import type {
  IceCandidate,
  IceConfiguration,
  SessionDescription,
} from "@/types/api";
import { EventEmitter } from "node:events";

class FakeTrack {
  enabled = true;

  constructor(public constraints?: CameraConstraints) {}

  async applyConstraints(constraints: CameraConstraints): Promise<void> {
    this.constraints = constraints;
  }
}

class FakeStream implements CallStream {
  private readonly audioTracks = [new FakeTrack()];

  constructor(private readonly videoTracks: FakeTrack[]) {}

  getAudioTracks = (): FakeTrack[] => this.audioTracks;
  getVideoTracks = (): FakeTrack[] => this.videoTracks;
  getTracks = (): FakeTrack[] => [...this.audioTracks, ...this.videoTracks];
}

/** Connects when an offer has been answered. */
class FakePeerConnection implements PeerConnection {
  connectionState: RTCPeerConnectionState = "new";
  signalingState: RTCSignalingState = "stable";
  remoteDescription: SessionDescription | null = null;
  readonly remoteCandidates: IceCandidate[] = [];
  private readonly events = new EventEmitter();
  addEventListener = this.events.addListener.bind(this.events);

  constructor(public configuration: IceConfiguration) {}

  addTrack(): void {}

  async createOffer(options: {
    iceRestart: boolean;
  }): Promise<{ sdp: string }> {
    return { sdp: options.iceRestart ? "restart offer" : "offer" };
  }

  async createAnswer(): Promise<{ sdp: string }> {
    return { sdp: "answer" };
  }

  async setLocalDescription({ type }: SessionDescription): Promise<void> {
    if (type === "offer") this.signalingState = "have-local-offer";
    else this.completeNegotiation();
  }

  async setRemoteDescription(description: SessionDescription): Promise<void> {
    this.remoteDescription = description;
    this.events.emit("track", { streams: [new FakeStream([new FakeTrack()])] });
    if (description.type === "answer") this.completeNegotiation();
  }

  async addIceCandidate(candidate: IceCandidate): Promise<void> {
    if (!this.remoteDescription) throw new Error("remoteDescription is null");
    this.remoteCandidates.push(candidate);
  }

  setConfiguration(configuration: IceConfiguration): void {
    this.configuration = configuration;
  }

  setConnectionState(connectionState: RTCPeerConnectionState): void {
    this.connectionState = connectionState;
    this.events.emit("connectionstatechange");
  }

  close(): void {
    this.setConnectionState("closed");
  }

  private completeNegotiation(): void {
    this.signalingState = "stable";
    this.setConnectionState("connected");
  }
}

class FakeCallAdapter implements CallAdapter {
  readonly deniedPermissions = new Set<CallPermission>();
  readonly connections: FakePeerConnection[] = [];
  openStreams: FakeStream[] = [];
  tone: "ringtone" | "ringback" | null = null;
  audioRoute: "default" | "speaker" | "earpiece" | null = null;
  VideoView = (): null => null;

  async requestPermission(name: CallPermission): Promise<boolean> {
    return !this.deniedPermissions.has(name);
  }

  async getUserMedia({
    video,
  }: {
    video: CameraConstraints | false;
  }): Promise<CallStream> {
    const stream = new FakeStream(video ? [new FakeTrack(video)] : []);
    this.openStreams.push(stream);
    return stream;
  }

  releaseStream(stream: CallStream): void {
    this.openStreams = this.openStreams.filter((open) => open !== stream);
  }

  createPeerConnection(configuration: IceConfiguration): PeerConnection {
    const connection = new FakePeerConnection(configuration);
    this.connections.push(connection);
    return connection;
  }

  startRingtone(): void {
    this.tone = "ringtone";
  }

  startRingback(): void {
    this.tone = "ringback";
  }

  stopTones(): void {
    this.tone = null;
  }

  startAudioSession(): void {
    this.audioRoute = "default";
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.audioRoute = isSpeakerOn ? "speaker" : "earpiece";
  }

  stopAudioSession(): void {
    this.audioRoute = null;
  }
}

export function createFakeCallAdapter(): FakeCallAdapter {
  return new FakeCallAdapter();
}
