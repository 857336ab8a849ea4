import * as Linking from "expo-linking";
import {
  getScheme,
  getShareExtensionKey,
  parseShareIntent,
  ShareIntentModule,
} from "expo-share-intent";
import { Platform } from "react-native";

import type { Unsubscribe } from "@/services/emitter";
import { logError } from "@/services/logger";

import { deleteTemporaryFile } from "./nativeTemporaryFiles";
import type { SharedContent } from "./types";

/** With one file, the module appends an entry that has none of these properties. */
type AndroidPayload = {
  text?: string | null;
  files?: { contentUri?: string; filePath?: string; fileName?: string }[];
};

const DEFAULT_FILE_NAME = "Shared file";
// After these errors, the Android module sends no "onChange" event.
const DROPPED_CONTENT_PATTERN = /^(Invalid action|empty uri)/;

function toFileUri(path: string): string {
  return `file://${path.split("/").map(encodeURIComponent).join("/")}`;
}

/**
 * Uses `contentUri` and deletes the module's copies. Their `filePath` is unreadable for a
 * document provider, and is the same for two files with one name.
 */
function consumeAndroidPayload({
  text,
  files = [],
}: AndroidPayload): SharedContent {
  for (const { filePath } of files) {
    if (filePath)
      deleteTemporaryFile(toFileUri(filePath)).catch((error) =>
        logError("deleteTemporaryFile", error),
      );
  }
  return {
    text: text ?? "",
    files: files.flatMap(({ contentUri, fileName }) =>
      contentUri
        ? { uri: contentUri, fileName: fileName || DEFAULT_FILE_NAME }
        : [],
    ),
  };
}

function parseIosPayload(json: string): SharedContent {
  const { text, files } = parseShareIntent(json, {});
  return {
    text: text ?? "",
    files: (files ?? []).map(({ path, fileName }) => ({
      uri: path,
      fileName: fileName || DEFAULT_FILE_NAME,
    })),
  };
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
  function handleChange({ value }: { value: string | AndroidPayload }): void {
    void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    listener(
      typeof value === "string"
        ? parseIosPayload(value)
        : consumeAndroidPayload(value),
    );
  }

  const subscriptions = [
    ShareIntentModule?.addListener("onChange", handleChange),
    ShareIntentModule?.addListener("onError", ({ value }) => {
      if (DROPPED_CONTENT_PATTERN.test(value))
        listener({ text: "", files: [] });
    }),
    Linking.addEventListener("url", ({ url }) => requestSharedContent(url)),
  ];
  requestSharedContent(Linking.getLinkingURL());
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}
