import type {
  RecorderAdapter,
  RecordingStatus,
} from "@/services/device/recorder/types";

import { createDataUri } from "./files";

export const FAKE_AUDIO_CONTENT = "\0\0\0\x14ftypM4A \0\0\0\0M4A ";

/** Tests assign `isPermissionGranted` and `status`, and read `isMicrophoneOpen`. */
type FakeRecorderAdapter = RecorderAdapter & {
  isPermissionGranted: boolean;
  isMicrophoneOpen: boolean;
  status: RecordingStatus;
};

export function createFakeRecorderAdapter(): FakeRecorderAdapter {
  const adapter: FakeRecorderAdapter = {
    isPermissionGranted: true,
    isMicrophoneOpen: false,
    status: { durationMs: 20_000, levelDecibels: -20, isInterrupted: false },
    requestPermission: async () => adapter.isPermissionGranted,
    hasPermission: async () => adapter.isPermissionGranted,
    async startRecording() {
      adapter.isMicrophoneOpen = true;
      return {
        getStatus: () => adapter.status,
        async stopRecording() {
          adapter.isMicrophoneOpen = false;
          return {
            uri: createDataUri(FAKE_AUDIO_CONTENT),
            extension: "m4a",
            deleteFile: () => {},
          };
        },
      };
    },
  };
  return adapter;
}
