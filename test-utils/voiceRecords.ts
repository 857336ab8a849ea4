import type { PendingRecording } from "@/domain/voice/recording";

export const PENDING_RECORDING: PendingRecording = {
  id: "recording",
  recordedAt: "2026-03-10T23:00:00.000Z",
  timeZone: "America/New_York",
  durationMs: 20_000,
  file: {
    id: "recording",
    fileName: "Voice log.m4a",
    kind: "audio",
    mime: "audio/mp4",
    sizeBytes: 5,
    sha256: "0".repeat(64),
    localPath: "originals/recording.m4a",
  },
};
