import { AudioModule, setAudioModeAsync } from "expo-audio";
import { File, Paths } from "expo-file-system";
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
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("@/services/logger");

const outputFile = new File(Paths.document, "Audio", "recording.aac");

function mockAudioRecorder() {
  outputFile.create({ intermediates: true, overwrite: true });
  const recorder = {
    uri: outputFile.uri,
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

test("the recorder receives the platform's options for ADTS", async () => {
  mockAudioRecorder();

  await nativeRecorderAdapter.startRecording();

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      extension: ".aac",
      outputFormat: Platform.OS === "ios" ? "aac " : "aac_adts",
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
  recorder.uri = new File(Paths.document, "Audio", "empty.aac").uri;
  recorder.stop.mockRejectedValue(new Error("media services were reset"));

  const { uri } = await recording.stopRecording();

  expect(uri).toBe(outputFile.uri);
});

test("the file of a recording that was never stopped is found by its path", async () => {
  mockAudioRecorder();
  const { filePath } = await nativeRecorderAdapter.startRecording();
  outputFile.write("audio");

  expect(nativeRecorderAdapter.findRecordedFile(filePath)?.uri).toBe(
    outputFile.uri,
  );
});

test("an empty file is not a recorded file", async () => {
  mockAudioRecorder();
  const { filePath } = await nativeRecorderAdapter.startRecording();

  expect(nativeRecorderAdapter.findRecordedFile(filePath)).toBeNull();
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
