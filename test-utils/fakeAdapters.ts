import { createFakeCallAdapter } from "@/dev/fakes/calls";
import { createFakeDatabaseAdapter } from "@/dev/fakes/databases";
import { FakeDateTimePicker } from "@/dev/fakes/DateTimePicker";
import { FakeFileStore } from "@/dev/fakes/files";
import { InMemoryApi } from "@/dev/fakes/inMemoryApi";
import { createFakeKeyValueStore } from "@/dev/fakes/keyValueStores";
import { createFakeLinkAdapter } from "@/dev/fakes/links";
import { createFakeLocationAdapter } from "@/dev/fakes/location";
import { createFakeMediaAdapter } from "@/dev/fakes/media";
import { createFakeRecorderAdapter } from "@/dev/fakes/recorder";
import { createFakeSecurityAdapter } from "@/dev/fakes/security";
import { createFakeSocketAdapter } from "@/dev/fakes/sockets";
import { createFakeSystemAdapter } from "@/dev/fakes/system";

export function createFakeAdapters() {
  const server = new InMemoryApi();
  const fileStores = new Map<string, FakeFileStore>();
  return {
    server,
    databases: createFakeDatabaseAdapter(),
    openFileStore(userId: string) {
      if (!fileStores.has(userId))
        fileStores.set(userId, new FakeFileStore(server));
      return fileStores.get(userId)!;
    },
    keychain: createFakeKeyValueStore(),
    preferences: createFakeKeyValueStore(),
    system: createFakeSystemAdapter(),
    DateTimePicker: FakeDateTimePicker,
    calls: createFakeCallAdapter(),
    links: createFakeLinkAdapter(),
    location: createFakeLocationAdapter(),
    media: createFakeMediaAdapter(),
    recorder: createFakeRecorderAdapter(),
    security: createFakeSecurityAdapter(),
    sockets: createFakeSocketAdapter(),
  };
}
