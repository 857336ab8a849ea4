import type {
  CallAdapter,
  CallStream,
  CameraConstraints,
} from "@/services/device/calls/types";
import type { CallMode } from "@/types/api";

export type LocalMediaState = {
  stream: CallStream | null;
  hasCamera: boolean;
  isMuted: boolean;
  isCameraOn: boolean;
  isFrontCamera: boolean;
  isSpeakerOn: boolean;
};

function buildCameraConstraints(isFrontCamera: boolean): CameraConstraints {
  return {
    facingMode: isFrontCamera ? "user" : "environment",
    width: 640,
    height: 480,
    frameRate: 30,
  };
}

/** The microphone, camera and audio route of one call. */
export class LocalMedia {
  state: LocalMediaState;
  private isReleased = false;

  constructor(
    private readonly adapter: CallAdapter,
    private readonly mode: CallMode,
    private readonly onChange: (state: LocalMediaState) => void,
  ) {
    this.state = {
      stream: null,
      hasCamera: false,
      isMuted: false,
      isCameraOn: false,
      isFrontCamera: true,
      isSpeakerOn: mode === "video",
    };
  }

  /** Resolves to null when `release()` ran while the devices were opening. */
  async startCapture(hasCamera: boolean): Promise<CallStream | null> {
    this.updateState({ hasCamera, isCameraOn: hasCamera });
    const stream = await this.adapter.getUserMedia({
      audio: true,
      video: hasCamera && buildCameraConstraints(true),
    });
    if (this.isReleased) {
      this.adapter.releaseStream(stream);
      return null;
    }
    this.updateState({ stream });
    this.adapter.startAudioSession(this.mode);
    return stream;
  }

  toggleMute(): void {
    this.updateState({ isMuted: !this.state.isMuted });
  }

  toggleCamera(): void {
    this.updateState({ isCameraOn: !this.state.isCameraOn });
  }

  toggleSpeaker(): void {
    if (!this.state.stream) return;
    this.updateState({ isSpeakerOn: !this.state.isSpeakerOn });
    this.adapter.setSpeakerOn(this.state.isSpeakerOn);
  }

  async flipCamera(): Promise<void> {
    const track = this.state.stream?.getVideoTracks().at(0);
    if (!track) return;
    const isFrontCamera = !this.state.isFrontCamera;
    await track.applyConstraints(buildCameraConstraints(isFrontCamera));
    this.updateState({ isFrontCamera });
  }

  release(): void {
    this.isReleased = true;
    const { stream } = this.state;
    if (!stream) return;
    this.updateState({ stream: null });
    this.adapter.releaseStream(stream);
    this.adapter.stopAudioSession();
  }

  private updateState(changes: Partial<LocalMediaState>): void {
    this.state = { ...this.state, ...changes };
    const { stream, isMuted, isCameraOn } = this.state;
    for (const track of stream?.getAudioTracks() ?? [])
      track.enabled = !isMuted;
    for (const track of stream?.getVideoTracks() ?? [])
      track.enabled = isCameraOn;
    this.onChange(this.state);
  }
}
