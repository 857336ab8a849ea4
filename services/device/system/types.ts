import type { Unsubscribe } from "@/services/emitter";

export type SystemAdapter = {
  deviceName: string;
  appVersion: string;
  createId: () => string;
  /** Calls `listener` with the current state, then on each change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  playHaptic(kind: "success" | "impact"): void;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** The recipient sees the last segment of the file's path as its name. */
  shareFile(file: {
    uri: string;
    fileName: string;
    mime: string;
  }): Promise<void>;
};
