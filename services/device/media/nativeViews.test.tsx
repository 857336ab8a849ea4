import { render, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { useKeepAwake } from "expo-keep-awake";
import { createRef } from "react";
import { Platform } from "react-native";

import {
  NativeMediaPlayer,
  NativePdfView,
  NativeVideoCamera,
} from "./nativeViews";
import type { VideoCameraHandle } from "./types";

const mockPlayer = {
  pause: jest.fn(),
  addListener: jest.fn().mockReturnValue({ remove: () => {} }),
};

jest.mock("react-native-pdf-renderer", () => "PdfRendererView");
jest.mock("expo-camera", () => ({ CameraView: "CameraView" }));
jest.mock("expo-video", () => ({
  useVideoPlayer: () => mockPlayer,
  VideoView: "VideoView",
}));
jest.mock("expo-file-system", () => ({
  Paths: jest.requireActual("node:path"),
  File: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

function renderPdf(trailer: string) {
  const content = Buffer.from(`%PDF-1.7${" ".repeat(1_000_000)}${trailer}`);
  const handle = {
    offset: 0,
    readBytes: (byteCount: number) =>
      content.subarray(handle.offset, handle.offset + byteCount),
    close: () => {},
  };
  (File as unknown as jest.Mock).mockReturnValue({
    size: content.length,
    open: () => handle,
  });
  const onError = jest.fn();
  render(<NativePdfView uri="file:///Court%20order.pdf" onError={onError} />);
  return onError;
}

beforeEach(() => jest.clearAllMocks());

test("the PDF view reports a document that cannot be rendered", () => {
  const onError = renderPdf("trailer<</Root 1 0 R>>");

  screen.root.props.onError();

  expect(onError).toHaveBeenCalled();
});

test("a PDF's URI is decoded only on Android", () => {
  renderPdf("trailer<</Root 1 0 R>>");

  expect(screen.root.props.source).toBe(
    Platform.select({
      ios: "file:///Court%20order.pdf",
      android: "file:///Court order.pdf",
    }),
  );
});

test("an encrypted PDF reaches the native renderer only on iOS", () => {
  renderPdf("trailer<</Root 1 0 R/Encrypt 2 0 R>>");

  expect(screen.toJSON()).toEqual(
    Platform.select({ ios: expect.anything(), android: null }),
  );
});

test("the player pauses when it becomes inactive", () => {
  render(
    <NativeMediaPlayer uri="file:///clip.mp4" isActive onError={() => {}} />,
  );

  screen.rerender(
    <NativeMediaPlayer
      uri="file:///clip.mp4"
      isActive={false}
      onError={() => {}}
    />,
  );

  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

test("the player reports a file that cannot be decoded", () => {
  const onError = jest.fn();
  render(
    <NativeMediaPlayer uri="file:///clip.webm" isActive onError={onError} />,
  );

  mockPlayer.addListener.mock.lastCall[1]({ status: "error" });

  expect(onError).toHaveBeenCalled();
});

function renderCamera(recordAsync = jest.fn()) {
  const ref = createRef<VideoCameraHandle>();
  render(
    <NativeVideoCamera
      ref={ref}
      isMuted={false}
      onReady={() => {}}
      onError={() => {}}
    />,
    { createNodeMock: () => ({ recordAsync }) },
  );
  return ref.current!;
}

test("the camera records with the size limit", async () => {
  const recordAsync = jest
    .fn()
    .mockResolvedValue({ uri: "file:///cache/1.mov" });

  const clip = await renderCamera(recordAsync).recordVideo(1000);

  expect(recordAsync).toHaveBeenCalledWith(
    expect.objectContaining({ maxFileSize: 1000 }),
  );
  expect(clip).toEqual({ uri: "file:///cache/1.mov", fileName: "Video.mov" });
});

test("the camera keeps the screen on", () => {
  renderCamera();

  expect(useKeepAwake).toHaveBeenCalled();
});
