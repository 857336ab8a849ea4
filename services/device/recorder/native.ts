import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { File, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import { logError } from "@/services/logger";

import type { ActiveRecording, RecordedFile, RecorderAdapter } from "./types";

const KEEP_AWAKE_TAG = "recorder";
const FILE_EXTENSION = "aac";
// ADTS is readable up to its last frame after a crash, whereas M4A is unreadable until it is closed.
// iOS selects the container by `extension`, and Android by `outputFormat`.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  extension: `.${FILE_EXTENSION}`,
  android: { outputFormat: "aac_adts", audioEncoder: "aac" },
  // The OS can evict the cache directory before the next launch.
  directory: "document",
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await Promise.all([
    deactivateKeepAwake(KEEP_AWAKE_TAG),
    // iOS stays in its recording category, with quiet playback, until the mode is reset.
    setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }),
  ]).catch((error) => logError("releaseRecorder", error));
}

function toRecordedFile(file: File): RecordedFile {
  return {
    uri: file.uri,
    extension: FILE_EXTENSION,
    endTime: new Date(file.lastModified ?? Date.now()),
    deleteFile: () => file.delete(),
  };
}

function createActiveRecording(
  recorder: AudioRecorder,
  file: File,
): ActiveRecording {
  return {
    // Relative to the document directory, which can move in an app update.
    filePath: `${file.parentDirectory.name}/${file.name}`,
    getStatus() {
      const { durationMillis, metering, isRecording } = recorder.getStatus();
      return {
        durationMs: durationMillis,
        levelDecibels: metering ?? -Infinity,
        isInterrupted: !isRecording,
      };
    },
    async stopRecording() {
      // The file can hold audio even if the recorder fails to stop.
      await recorder.stop().catch((error) => logError("stopRecording", error));
      await releaseRecorder(recorder);
      return toRecordedFile(file);
    },
  };
}

export const nativeRecorderAdapter: RecorderAdapter = {
  requestPermission: async () =>
    (await requestRecordingPermissionsAsync()).granted,
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  async startRecording() {
    // Unlike useAudioRecorder, the constructor reads the platform's options from the top level.
    const platformOptions =
      Platform.OS === "ios" ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
    const recorder = new AudioModule.AudioRecorder({
      ...RECORDING_OPTIONS,
      ...platformOptions,
    });
    try {
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
        interruptionMode: "doNotMix",
      });
      // An automatic screen lock would background the app, which ends the recording.
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      await recorder.prepareToRecordAsync();
      // iOS assigns a new URI after a media services reset, so it is read now.
      const { uri } = recorder;
      if (!uri) throw new Error("prepared recorder has no uri");
      recorder.record();
      return createActiveRecording(recorder, new File(uri));
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }
  },
  findRecordedFile(filePath) {
    const file = new File(Paths.document, filePath);
    return file.exists && file.size > 0 ? toRecordedFile(file) : null;
  },
};
