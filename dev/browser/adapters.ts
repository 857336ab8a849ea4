import type { Adapters } from "@/services/device/types";

import { browserCallAdapter } from "./calls";
import { browserDatabaseAdapter } from "./databases";
import { BrowserDateTimePicker } from "./DateTimePicker";
import { openBrowserFileStore } from "./files";
import { createBrowserKeyValueStore } from "./keyValueStores";
import { browserLinkAdapter } from "./links";
import { browserLocationAdapter } from "./location";
import { browserMediaAdapter } from "./media";
import { browserRecorderAdapter } from "./recorder";
import { browserSecurityAdapter } from "./security";
import { browserSocketAdapter } from "./sockets";
import { browserSystemAdapter } from "./system";

export function createBrowserAdapters(apiUrl: string): Adapters {
  return {
    server: { url: apiUrl },
    databases: browserDatabaseAdapter,
    openFileStore: openBrowserFileStore,
    keychain: createBrowserKeyValueStore("keychain"),
    preferences: createBrowserKeyValueStore("preferences"),
    system: browserSystemAdapter,
    DateTimePicker: BrowserDateTimePicker,
    calls: browserCallAdapter,
    links: browserLinkAdapter,
    location: browserLocationAdapter,
    media: browserMediaAdapter,
    recorder: browserRecorderAdapter,
    security: browserSecurityAdapter,
    sockets: browserSocketAdapter,
  };
}
