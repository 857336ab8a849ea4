import { nativeCallAdapter } from "./calls/native";
import { nativeDatabaseAdapter } from "./databases/native";
import { NativeDateTimePicker } from "./dateTimePicker/native";
import { openNativeFileStore } from "./files/native";
import { nativeKeychain, nativePreferences } from "./keyValueStores/native";
import { nativeLinkAdapter } from "./links/native";
import { nativeLocationAdapter } from "./location/native";
import { nativeMediaAdapter } from "./media/native";
import { nativeRecorderAdapter } from "./recorder/native";
import { nativeSecurityAdapter } from "./security/native";
import { nativeSocketAdapter } from "./sockets/native";
import { nativeSystemAdapter } from "./system/native";
import type { Adapters } from "./types";

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    server: { url: apiUrl.replace(/\/+$/, "") },
    databases: nativeDatabaseAdapter,
    openFileStore: openNativeFileStore,
    keychain: nativeKeychain,
    preferences: nativePreferences,
    system: nativeSystemAdapter,
    DateTimePicker: NativeDateTimePicker,
    calls: nativeCallAdapter,
    links: nativeLinkAdapter,
    location: nativeLocationAdapter,
    media: nativeMediaAdapter,
    recorder: nativeRecorderAdapter,
    security: nativeSecurityAdapter,
    sockets: nativeSocketAdapter,
  };
}
