import type { ImportedFile } from "@/types/files";

export const MAX_RECORDING_DURATION_MS = 5 * 60 * 1000;
const SILENCE_DECIBELS = -55;
const FULL_LEVEL_DECIBELS = -10;

/** A stored recording that no incident draft holds yet. */
export type PendingRecording = {
  id: string;
  file: ImportedFile;
  /** When the recording ended. */
  recordedAt: string;
  timeZone: string;
  durationMs: number;
};

/** Maps a level in decibels to a fraction from 0 to 1. */
export function toMeterLevel(levelDecibels: number): number {
  const level =
    (levelDecibels - SILENCE_DECIBELS) /
    (FULL_LEVEL_DECIBELS - SILENCE_DECIBELS);
  return Math.min(1, Math.max(0, level));
}
