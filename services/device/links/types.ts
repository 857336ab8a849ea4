import type { Unsubscribe } from "@/services/emitter";

export type LinkAdapter = {
  /** Returns a URL that opens the app. */
  createUrl(path: string): string;
  /** Calls `listener` with the URL that launched the app, if any, then with each URL that it receives. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
};
