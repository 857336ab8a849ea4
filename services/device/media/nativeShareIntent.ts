import * as Linking from "expo-linking";
import {
  getScheme,
  getShareExtensionKey,
  parseShareIntent,
  ShareIntentModule,
} from "expo-share-intent";
import { Platform } from "react-native";

import type { Unsubscribe } from "@/services/emitter";

import type { SharedContent } from "./types";

/** On Android the library prefixes a raw path with "file://", so "%", "#" or "?" in a name would break the URI. */
function toFileUri(path: string): string {
  if (Platform.OS !== "android" || !path.startsWith("file://")) return path;
  return encodeURI(path).replace(/[#?]/g, encodeURIComponent);
}

/** The module answers with an "onChange" event if content is waiting. The iOS extension announces it with a link. */
function requestSharedContent(url: string | null): void {
  if (Platform.OS === "android") ShareIntentModule?.getShareIntent("");
  else if (url?.startsWith(`${getScheme()}://dataUrl=`))
    ShareIntentModule?.getShareIntent(url);
}

export function subscribeToSharedContent(
  listener: (content: SharedContent) => void,
): Unsubscribe {
  const shareSubscription = ShareIntentModule?.addListener(
    "onChange",
    ({ value }) => {
      const { files, text } = parseShareIntent(value, {});
      void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
      listener({
        files: (files ?? []).map(({ path, fileName }) => ({
          uri: toFileUri(path),
          fileName: fileName || "Shared file",
        })),
        text: text ?? "",
      });
    },
  );
  const linkSubscription = Linking.addEventListener("url", ({ url }) =>
    requestSharedContent(url),
  );
  requestSharedContent(Linking.getLinkingURL());
  return () => {
    shareSubscription?.remove();
    linkSubscription.remove();
  };
}
