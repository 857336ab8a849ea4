import { createElement, type ReactNode } from "react";
import { PermissionsAndroid, Platform, StyleSheet } from "react-native";
import InCallManager from "react-native-incall-manager";
import {
  mediaDevices,
  type MediaStream,
  permissions,
  RTCPeerConnection,
  RTCView,
} from "react-native-webrtc";

import type { CallAdapter, CallPermission, VideoViewProps } from "./types";

const ANDROID_12_API_LEVEL = 31;
const MAX_RINGTONE_SECONDS = 60;
// InCallManager plays a vibration pattern once, so the pattern lasts as long as the ringtone.
const VIBRATION_PATTERN_MS = Array<number>(MAX_RINGTONE_SECONDS).fill(1000);

function VideoView({ stream, isMirrored, isOnTop }: VideoViewProps): ReactNode {
  return createElement(RTCView, {
    streamURL: (stream as MediaStream).toURL(),
    objectFit: "cover",
    mirror: isMirrored,
    // On Android each view is a SurfaceView, which ignores the order of the view tree.
    zOrder: isOnTop ? 1 : 0,
    style: StyleSheet.absoluteFill,
  });
}

async function requestPermission(name: CallPermission): Promise<boolean> {
  if (!(await permissions.request({ name }))) return false;
  // Without this permission InCallManager ignores a Bluetooth headset, and the call still works.
  if (
    name === "microphone" &&
    Platform.OS === "android" &&
    Platform.Version >= ANDROID_12_API_LEVEL
  )
    await PermissionsAndroid.request("android.permission.BLUETOOTH_CONNECT");
  return true;
}

export const nativeCallAdapter: CallAdapter = {
  requestPermission,
  getUserMedia: (constraints) => mediaDevices.getUserMedia(constraints),
  // track.stop() only disables a track; release() frees the camera and microphone.
  releaseStream: (stream) => (stream as MediaStream).release(),
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  VideoView,
  startRingtone: () =>
    InCallManager.startRingtone(
      "_DEFAULT_",
      VIBRATION_PATTERN_MS,
      "default",
      MAX_RINGTONE_SECONDS,
    ),
  startRingback: () => InCallManager.startRingback("_DTMF_"),
  stopTones() {
    InCallManager.stopRingtone();
    InCallManager.stopRingback();
  },
  startAudioSession: (mode) =>
    InCallManager.start({ media: mode === "video" ? "video" : "audio" }),
  setSpeakerOn: (isSpeakerOn) =>
    InCallManager.setForceSpeakerphoneOn(isSpeakerOn),
  stopAudioSession: () => InCallManager.stop(),
};
