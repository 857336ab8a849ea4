import type {
  RecordedFile,
  RecorderAdapter,
  RecordingStatus,
} from "@/services/device/recorder/types";
import { randomUUID } from "node:crypto";

import { createDataUri } from "./files";

/** One ADTS frame. */
export const FAKE_AUDIO_CONTENT = Buffer.from("fff15040017ffc01182007", "hex");

/** Tests assign `isPermissionGranted` and `status`, and read `isMicrophoneOpen` and `filesByPath`. */
type FakeRecorderAdapter = RecorderAdapter & {
  isPermissionGranted: boolean;
  isMicrophoneOpen: boolean;
  status: RecordingStatus;
  filesByPath: Map<string, RecordedFile>;
};

export function createFakeRecorderAdapter(): FakeRecorderAdapter {
  const adapter: FakeRecorderAdapter = {
    isPermissionGranted: true,
    isMicrophoneOpen: false,
    status: { durationMs: 20_000, levelDecibels: -20, isInterrupted: false },
    filesByPath: new Map(),
    requestPermission: async () => adapter.isPermissionGranted,
    hasPermission: async () => adapter.isPermissionGranted,
    async startRecording() {
      const filePath = randomUUID();
      const recordedFile = {
        uri: createDataUri(FAKE_AUDIO_CONTENT),
        extension: "aac",
        endTime: new Date(),
        deleteFile: () => adapter.filesByPath.delete(filePath),
      };
      adapter.filesByPath.set(filePath, recordedFile);
      adapter.isMicrophoneOpen = true;
      return {
        filePath,
        getStatus: () => adapter.status,
        async stopRecording() {
          adapter.isMicrophoneOpen = false;
          return recordedFile;
        },
      };
    },
    findRecordedFile: (filePath) => adapter.filesByPath.get(filePath) ?? null,
  };
  return adapter;
}
