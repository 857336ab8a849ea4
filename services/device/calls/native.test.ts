import { render, screen } from "@testing-library/react-native";
import { createElement } from "react";
import { PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import {
  MediaStream,
  permissions,
  RTCPeerConnection,
} from "react-native-webrtc";

import { nativeCallAdapter } from "./native";

jest.mock("react-native-incall-manager");
jest.mock("react-native-webrtc", () => ({
  permissions: { request: jest.fn() },
  MediaStream: jest.fn(() => ({ release: jest.fn(), toURL: () => "stream-1" })),
  RTCPeerConnection: jest.fn(),
  RTCView: "RTCView",
}));

test.each([true, false])(
  "requestPermission resolves to %s",
  async (isGranted) => {
    jest.mocked(permissions.request).mockResolvedValue(isGranted);

    expect(await nativeCallAdapter.requestPermission("camera")).toBe(isGranted);
    expect(permissions.request).toHaveBeenLastCalledWith({ name: "camera" });
  },
);

test("only Android requests Bluetooth, which may be denied", async () => {
  jest.mocked(permissions.request).mockResolvedValue(true);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(31);
  const request = jest
    .spyOn(PermissionsAndroid, "request")
    .mockResolvedValue("denied");

  expect(await nativeCallAdapter.requestPermission("microphone")).toBe(true);
  expect(request).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("a connection gets only the server's ICE configuration", () => {
  nativeCallAdapter.createPeerConnection({
    iceServers: [],
    iceTransportPolicy: "relay",
  });

  expect(RTCPeerConnection).toHaveBeenCalledWith({
    iceServers: [],
    iceTransportPolicy: "relay",
  });
});

test("releaseStream frees the native stream", () => {
  const stream = new MediaStream();

  nativeCallAdapter.releaseStream(stream);

  expect(stream.release).toHaveBeenCalledWith();
});

test("an overlapping video view has the higher z-order", () => {
  render(
    createElement(nativeCallAdapter.VideoView, {
      stream: new MediaStream(),
      isOnTop: true,
    }),
  );

  expect(screen.root.props).toMatchObject({ streamURL: "stream-1", zOrder: 1 });
});

test.each([
  ["voice", "audio"],
  ["video", "video"],
] as const)("a %s call starts a session with media=%s", (mode, media) => {
  nativeCallAdapter.startAudioSession(mode);

  expect(InCallManager.start).toHaveBeenLastCalledWith({ media });
});

test("stopTones stops the ringtone and the ringback", () => {
  nativeCallAdapter.stopTones();

  expect(InCallManager.stopRingtone).toHaveBeenCalled();
  expect(InCallManager.stopRingback).toHaveBeenCalled();
});
