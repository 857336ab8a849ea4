import { AudioModule, setAudioModeAsync } from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import { nativeRecorderAdapter } from "./native";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: {
      ios: { outputFormat: "aac " },
      android: { outputFormat: "mpeg4" },
    },
  },
  setAudioModeAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("@/services/logger");

function mockAudioRecorder() {
  const recorder = {
    uri: "file:///cache/recording.m4a",
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(async () => {}),
    release: jest.fn(),
    getStatus: jest.fn(),
  };
  jest.mocked(AudioModule.AudioRecorder).mockReturnValue(recorder as never);
  return recorder;
}

beforeEach(() => jest.clearAllMocks());

test("the recorder receives the platform's output format", async () => {
  mockAudioRecorder();

  await nativeRecorderAdapter.startRecording();

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      outputFormat: Platform.OS === "ios" ? "aac " : "mpeg4",
    }),
  );
});

test("a recorder that the OS paused is interrupted", async () => {
  mockAudioRecorder().getStatus.mockReturnValue({
    isRecording: false,
    durationMillis: 4000,
  });

  const recording = await nativeRecorderAdapter.startRecording();

  expect(recording.getStatus().isInterrupted).toBe(true);
});

test("the original file is returned after a media services reset", async () => {
  const recorder = mockAudioRecorder();
  const recording = await nativeRecorderAdapter.startRecording();
  recorder.uri = "file:///cache/empty.m4a";
  recorder.stop.mockRejectedValue(new Error("media services were reset"));

  const { uri } = await recording.stopRecording();

  expect(uri).toBe("file:///cache/recording.m4a");
});

test("the screen stays awake only during the recording", async () => {
  mockAudioRecorder();
  const recording = await nativeRecorderAdapter.startRecording();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await recording.stopRecording();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test("a failed start releases the microphone", async () => {
  const recorder = mockAudioRecorder();
  recorder.prepareToRecordAsync.mockRejectedValue(new Error("session is busy"));

  await expect(nativeRecorderAdapter.startRecording()).rejects.toThrow(
    "session is busy",
  );

  expect(recorder.release).toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});
