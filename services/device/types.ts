import type { ComponentType } from "react";

import type { ServerConfig } from "@/services/api/client";

import type { CallAdapter } from "./calls/types";
import type { DatabaseAdapter } from "./databases/types";
import type { DateTimePickerProps } from "./dateTimePicker/types";
import type { FileStore } from "./files/types";
import type { KeyValueStore } from "./keyValueStores/types";
import type { LinkAdapter } from "./links/types";
import type { LocationAdapter } from "./location/types";
import type { MediaAdapter } from "./media/types";
import type { RecorderAdapter } from "./recorder/types";
import type { SecurityAdapter } from "./security/types";
import type { SocketAdapter } from "./sockets/types";
import type { SystemAdapter } from "./system/types";

/** Everything that the app needs from its platform. The entry point passes it to App. */
export type Adapters = {
  server: ServerConfig;
  databases: DatabaseAdapter;
  openFileStore: (userId: string) => FileStore;
  keychain: KeyValueStore;
  preferences: KeyValueStore;
  system: SystemAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  calls: CallAdapter;
  links: LinkAdapter;
  location: LocationAdapter;
  media: MediaAdapter;
  recorder: RecorderAdapter;
  security: SecurityAdapter;
  sockets: SocketAdapter;
};
