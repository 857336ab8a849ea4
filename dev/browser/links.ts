import type { LinkAdapter } from "@/services/device/links/types";

/** The path is in the fragment, because the preview's server has one page. */
export const browserLinkAdapter: LinkAdapter = {
  createUrl: (path) => `${location.origin}/#/${path}`,
  subscribeToUrls(listener) {
    function consumeUrl(): void {
      if (!location.hash) return;
      listener(location.href);
      history.replaceState(null, "", location.pathname);
    }
    consumeUrl();
    window.addEventListener("hashchange", consumeUrl);
    return () => window.removeEventListener("hashchange", consumeUrl);
  },
};
