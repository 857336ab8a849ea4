import { render, screen } from "@testing-library/react-native";
import { createRef } from "react";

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
}));

beforeEach(() => jest.clearAllMocks());

test("the PDF view reports a document that cannot be rendered", () => {
  const onError = jest.fn();
  render(<NativePdfView uri="file:///locked.pdf" onError={onError} />);

  screen.root.props.onError();

  expect(onError).toHaveBeenCalled();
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

test("the camera records with the size limit", async () => {
  const ref = createRef<VideoCameraHandle>();
  const recordAsync = jest
    .fn()
    .mockResolvedValue({ uri: "file:///cache/1.mov" });
  render(
    <NativeVideoCamera
      ref={ref}
      isMuted={false}
      onReady={() => {}}
      onError={() => {}}
    />,
    { createNodeMock: () => ({ recordAsync }) },
  );

  const clip = await ref.current!.recordVideo(1000);

  expect(recordAsync).toHaveBeenCalledWith(
    expect.objectContaining({ maxFileSize: 1000 }),
  );
  expect(clip).toEqual({ uri: "file:///cache/1.mov", fileName: "Video.mov" });
});
