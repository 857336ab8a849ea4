import { addEventListener, createURL, getLinkingURL } from "expo-linking";

import type { LinkAdapter } from "./types";

export const nativeLinkAdapter: LinkAdapter = {
  createUrl: (path) => createURL(path),
  subscribeToUrls(listener) {
    const launchUrl = getLinkingURL();
    if (launchUrl) listener(launchUrl);
    const subscription = addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
