import type { VideoCameraProps } from "@/services/device/media/types";
import type { PickedFile } from "@/types/files";
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from "react";

const CHUNK_DURATION_MS = 250;

function recordVideo(
  recorder: MediaRecorder,
  maxSizeBytes: number,
): Promise<PickedFile> {
  return new Promise((resolve, reject) => {
    let clip = new Blob();
    recorder.ondataavailable = ({ data }) => {
      clip = new Blob([clip, data]);
      if (clip.size >= maxSizeBytes) recorder.stop();
    };
    recorder.onstop = () =>
      resolve({ uri: URL.createObjectURL(clip), fileName: "Video.webm" });
    recorder.onerror = reject;
    recorder.start(CHUNK_DURATION_MS);
  });
}

export function BrowserVideoCamera({
  ref,
  isMuted,
  onReady,
  onError,
}: VideoCameraProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const tracks = navigator.mediaDevices
      .getUserMedia({ video: true, audio: !isMuted })
      .then(
        (stream) => {
          if (videoRef.current) videoRef.current.srcObject = stream;
          recorderRef.current = new MediaRecorder(stream);
          return stream.getTracks();
        },
        () => reportError(),
      );
    return () =>
      void tracks.then((openTracks) =>
        openTracks?.forEach((track) => track.stop()),
      );
  }, [isMuted]);

  useImperativeHandle(ref, () => ({
    recordVideo: (maxSizeBytes) =>
      recordVideo(recorderRef.current!, maxSizeBytes),
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      style={{ flex: 1, minHeight: 0 }}
      onPlaying={onReady}
    />
  );
}
