import type { ComponentType, Ref } from "react";

import type { Unsubscribe } from "@/services/emitter";
import type { PickedFile } from "@/types/files";

export type MediaPermission = "camera" | "library" | "microphone";
export type PickOptions = { maxCount: number; isImageOnly: boolean };
export type SharedContent = { files: PickedFile[]; text: string };

/** The view fills its parent. `uri` refers to a local file. */
export type FileViewProps = { uri: string; onError: () => void };
export type MediaPlayerProps = FileViewProps & {
  /** Playback pauses when this becomes false. */
  isActive: boolean;
};

export type VideoCameraHandle = {
  /** Resolves with the clip after `stopRecording`, or when it reaches `maxSizeBytes`. */
  recordVideo(maxSizeBytes: number): Promise<PickedFile>;
  stopRecording(): void;
};

export type VideoCameraProps = {
  ref: Ref<VideoCameraHandle>;
  isMuted: boolean;
  onReady: () => void;
  onError: () => void;
};

/** Each picker resolves to the original bytes, or to no files when the user cancels. */
export type MediaAdapter = {
  /** Resolves to whether the permission is granted. */
  requestPermission(permission: MediaPermission): Promise<boolean>;
  capturePhoto(): Promise<PickedFile[]>;
  pickFromLibrary(options: PickOptions): Promise<PickedFile[]>;
  pickDocuments(options: PickOptions): Promise<PickedFile[]>;
  /** Returns, once, the result of a picker that was open when the OS terminated the app. */
  recoverPickedFiles(): Promise<PickedFile[]>;
  /** Deletes `uri` only if it is a copy that a picker made for this app. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Also reports content that was shared before the subscription. */
  subscribeToSharedContent(
    listener: (content: SharedContent) => void,
  ): Unsubscribe;
  /** Resolves to the URI of a temporary JPEG. */
  createThumbnail(imageUri: string, widthPixels: number): Promise<string>;
  PdfView: ComponentType<FileViewProps>;
  MediaPlayer: ComponentType<MediaPlayerProps>;
  VideoCamera: ComponentType<VideoCameraProps>;
};
