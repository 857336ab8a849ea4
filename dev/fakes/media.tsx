import type {
  MediaAdapter,
  SharedContent,
  VideoCameraProps,
} from "@/services/device/media/types";
import { Emitter } from "@/services/emitter";
import type { PickedFile } from "@/types/files";
import { type ReactNode, useEffect, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

import { createDataUri } from "./files";

function FakeVideoCamera({
  ref,
  isMuted,
  onReady,
}: VideoCameraProps): ReactNode {
  const finishRecordingRef = useRef<(clip: PickedFile) => void>(null);
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    recordVideo: () =>
      new Promise((resolve) => {
        finishRecordingRef.current = resolve;
      }),
    stopRecording: () =>
      finishRecordingRef.current?.({
        uri: createDataUri("video"),
        fileName: "Video.mp4",
      }),
  }));
  return <View aria-label={isMuted ? "Muted camera" : "Camera"} />;
}

/** The pickers return no files; a test replaces the one that it uses. */
export function createFakeMediaAdapter(): MediaAdapter & {
  shareContent(content: SharedContent): void;
} {
  const sharedContent = new Emitter<SharedContent>();
  return {
    requestPermission: async () => true,
    capturePhoto: async () => [],
    pickFromLibrary: async () => [],
    pickDocuments: async () => [],
    recoverPickedFiles: async () => [],
    deleteTemporaryFile: async () => {},
    subscribeToSharedContent: sharedContent.subscribe,
    shareContent: sharedContent.emit,
    createThumbnail: async () => createDataUri("thumbnail"),
    PdfView: () => <View aria-label="PDF preview" />,
    MediaPlayer: ({ isActive }) => (
      <View aria-label={isActive ? "Player" : "Paused player"} />
    ),
    VideoCamera: FakeVideoCamera,
  };
}
