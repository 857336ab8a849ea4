import type {
  CallAdapter,
  CallPermission,
  CallStream,
  VideoViewProps,
} from "@/services/device/calls/types";
import { createElement, type ReactNode, useCallback } from "react";

function VideoView({ stream, isMirrored }: VideoViewProps): ReactNode {
  const attachStream = useCallback(
    (video: HTMLVideoElement | null) => {
      if (video) video.srcObject = stream as MediaStream;
    },
    [stream],
  );
  return createElement("video", {
    ref: attachStream,
    autoPlay: true,
    muted: true,
    playsInline: true,
    style: {
      position: "absolute",
      width: "100%",
      height: "100%",
      objectFit: "cover",
      transform: isMirrored ? "scaleX(-1)" : undefined,
    },
  });
}

function releaseStream(stream: CallStream): void {
  for (const track of (stream as MediaStream).getTracks()) track.stop();
}

async function requestPermission(name: CallPermission): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name });
  if (state !== "prompt") return state === "granted";
  // A browser prompts only from getUserMedia.
  try {
    releaseStream(
      await navigator.mediaDevices.getUserMedia({
        audio: name === "microphone",
        video: name === "camera",
      }),
    );
    return true;
  } catch {
    return false;
  }
}

export const browserCallAdapter: CallAdapter = {
  requestPermission,
  getUserMedia: (constraints) =>
    navigator.mediaDevices.getUserMedia(constraints),
  releaseStream,
  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    const audio = Object.assign(new Audio(), { autoplay: true });
    connection.addEventListener("track", ({ track }) => {
      if (track.kind === "audio") audio.srcObject = new MediaStream([track]);
    });
    return connection;
  },
  VideoView,
  // A browser has no system ringtone and no audio routing.
  startRingtone: () => {},
  startRingback: () => {},
  stopTones: () => {},
  startAudioSession: () => {},
  setSpeakerOn: () => {},
  stopAudioSession: () => {},
};
