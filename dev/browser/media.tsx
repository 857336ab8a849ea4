import type {
  FileViewProps,
  MediaAdapter,
  MediaPlayerProps,
} from "@/services/device/media/types";
import type { PickedFile } from "@/types/files";
import { type ReactNode, useEffect, useRef } from "react";

import { BrowserVideoCamera } from "./VideoCamera";

const FILL_STYLE = { flex: 1, minHeight: 0, width: "100%" };

function toPickedFiles(files: FileList | null | undefined): PickedFile[] {
  return Array.from(files ?? [], (file) => ({
    uri: URL.createObjectURL(file),
    fileName: file.name,
  }));
}

function openFileChooser(
  accept: string,
  maxCount: number,
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept,
    multiple: maxCount > 1,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<PickedFile[]>((resolve) => {
    input.onchange = () => resolve(toPickedFiles(input.files));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

function BrowserPdfView({ uri }: FileViewProps): ReactNode {
  return (
    <embed
      title="PDF preview"
      type="application/pdf"
      src={`${uri}#toolbar=0&view=FitH`}
      style={FILL_STYLE}
    />
  );
}

function BrowserMediaPlayer({
  uri,
  isActive,
  onError,
}: MediaPlayerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (!isActive) videoRef.current?.pause();
  }, [isActive]);
  return (
    <video
      ref={videoRef}
      aria-label="Player"
      controls
      src={uri}
      style={FILL_STYLE}
      onError={onError}
    />
  );
}

export const browserMediaAdapter: MediaAdapter = {
  requestPermission: async (name) =>
    name === "library" ||
    (await navigator.permissions.query({ name })).state !== "denied",
  capturePhoto: () => openFileChooser("image/*", 1),
  pickFromLibrary: ({ maxCount, isImageOnly }) =>
    openFileChooser(isImageOnly ? "image/*" : "image/*,video/*", maxCount),
  pickDocuments: ({ maxCount, isImageOnly }) =>
    openFileChooser(isImageOnly ? "image/*" : "", maxCount),
  recoverPickedFiles: async () => [],
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  /** Dropping files on the page takes the place of the OS share sheet. */
  subscribeToSharedContent(listener) {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener("dragover", (event) => event.preventDefault(), {
      signal,
    });
    window.addEventListener(
      "drop",
      (event) => {
        event.preventDefault();
        const files = toPickedFiles(event.dataTransfer?.files);
        if (files.length > 0) listener({ files, text: "" });
      },
      { signal },
    );
    return () => controller.abort();
  },
  async createThumbnail(imageUri, widthPixels) {
    const image = await (await fetch(imageUri)).blob();
    const bitmap = await createImageBitmap(image, {
      resizeWidth: widthPixels,
      resizeQuality: "medium",
    });
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext("2d")?.drawImage(bitmap, 0, 0);
    return URL.createObjectURL(
      await canvas.convertToBlob({ type: "image/jpeg" }),
    );
  },
  PdfView: BrowserPdfView,
  MediaPlayer: BrowserMediaPlayer,
  VideoCamera: BrowserVideoCamera,
};
