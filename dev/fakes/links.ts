import type { LinkAdapter } from "@/services/device/links/types";
import { Emitter } from "@/services/emitter";

export function createFakeLinkAdapter(): LinkAdapter & {
  /** Before the app renders, this sets the launch URL. */
  openUrl(url: string): void;
} {
  const urls = new Emitter<string>();
  let launchUrl: string | undefined;
  return {
    createUrl: (path) => `kinlog://${path}`,
    subscribeToUrls(listener) {
      if (launchUrl) listener(launchUrl);
      return urls.subscribe(listener);
    },
    openUrl(url) {
      launchUrl = url;
      urls.emit(url);
    },
  };
}
