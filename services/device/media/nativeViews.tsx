import { useEventListener } from "expo";
import { CameraView } from "expo-camera";
import { Paths } from "expo-file-system";
import { useKeepAwake } from "expo-keep-awake";
import { useVideoPlayer, VideoView } from "expo-video";
import {
  type ReactNode,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
} from "react";
import { Platform, StyleSheet } from "react-native";
import PdfRendererView from "react-native-pdf-renderer";

import { isPdfEncrypted } from "./nativePdfEncryption";
import type {
  FileViewProps,
  MediaPlayerProps,
  VideoCameraProps,
} from "./types";

// About 90 seconds of 720p video fit in one attachment.
const VIDEO_BITS_PER_SECOND = 2_000_000;

export function NativePdfView({ uri, onError }: FileViewProps): ReactNode {
  // On Android the library does not catch the SecurityException of a password-protected PDF, so the app would crash.
  const isRenderable = useMemo(
    () => Platform.OS !== "android" || !isPdfEncrypted(uri),
    [uri],
  );
  useEffect(() => {
    if (!isRenderable) onError();
  }, [isRenderable, onError]);
  // The Android view takes the URI as a path, without decoding it.
  const source = Platform.OS === "android" ? decodeURIComponent(uri) : uri;
  return isRenderable && <PdfRendererView source={source} onError={onError} />;
}

export function NativeMediaPlayer({
  uri,
  isActive,
  onError,
}: MediaPlayerProps): ReactNode {
  const player = useVideoPlayer(uri);
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onError();
  });
  useEffect(() => {
    if (!isActive) player.pause();
  }, [isActive, player]);
  return (
    <VideoView
      nativeControls
      player={player}
      // Both modes would stay visible above the lock screen.
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture={false}
      surfaceType="textureView"
      style={styles.fill}
    />
  );
}

/** The system camera accepts only a duration limit, and on Android it chooses its own bit rate. */
export function NativeVideoCamera({
  ref,
  isMuted,
  onReady,
  onError,
}: VideoCameraProps): ReactNode {
  // The screen timeout would end the recording.
  useKeepAwake();
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async recordVideo(maxSizeBytes) {
      // iOS applies videoBitrate only when a codec is named.
      const video = await cameraRef.current?.recordAsync({
        maxFileSize: maxSizeBytes,
        codec: "avc1",
      });
      if (!video) throw new Error("recordAsync returned no file");
      return { uri: video.uri, fileName: `Video${Paths.extname(video.uri)}` };
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));
  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      mute={isMuted}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      style={styles.fill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
