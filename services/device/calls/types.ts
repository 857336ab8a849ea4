import type { ComponentType } from "react";

import type {
  CallMode,
  IceCandidate,
  IceConfiguration,
  SessionDescription,
} from "@/types/api";

export type CallPermission = "microphone" | "camera";

export type CameraConstraints = {
  facingMode: "user" | "environment";
  width: number;
  height: number;
  frameRate: number;
};

// The next three types are the parts of WebRTC that react-native-webrtc and browsers share.

type CallTrack = {
  enabled: boolean;
  applyConstraints(constraints: CameraConstraints): Promise<void>;
};

export type CallStream = {
  getTracks(): CallTrack[];
  getAudioTracks(): CallTrack[];
  getVideoTracks(): CallTrack[];
};

export type PeerConnection = {
  readonly connectionState: RTCPeerConnectionState;
  readonly signalingState: RTCSignalingState;
  readonly remoteDescription: object | null;
  addTrack(track: CallTrack, stream: CallStream): unknown;
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  setConfiguration(configuration: IceConfiguration): void;
  addEventListener(type: "connectionstatechange", listener: () => void): void;
  addEventListener(
    type: "icecandidate",
    listener: (event: { candidate: IceCandidate | null }) => void,
  ): void;
  addEventListener(
    type: "track",
    listener: (event: { streams: readonly CallStream[] }) => void,
  ): void;
  close(): void;
};

export type VideoViewProps = {
  stream: CallStream;
  isMirrored?: boolean;
  /** Set on a view that overlaps another video view. */
  isOnTop?: boolean;
};

export type CallAdapter = {
  /** Prompts if the user has not decided yet, and resolves to whether it is granted. */
  requestPermission(name: CallPermission): Promise<boolean>;
  getUserMedia(constraints: {
    audio: true;
    video: CameraConstraints | false;
  }): Promise<CallStream>;
  releaseStream(stream: CallStream): void;
  /** The connection plays the audio that it receives. */
  createPeerConnection(configuration: IceConfiguration): PeerConnection;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
  startRingtone(): void;
  startRingback(): void;
  stopTones(): void;
  /** Routes audio to a headset, or else to the speaker for video and the earpiece for voice. */
  startAudioSession(mode: CallMode): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  stopAudioSession(): void;
};
