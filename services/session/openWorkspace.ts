import { migrate } from "drizzle-orm/expo-sqlite/migrator";

import type { ApiConnection } from "@/services/api/client";
import migrations from "@/services/database/migrations/migrations";
import type { Adapters } from "@/services/device/types";
import { Emitter } from "@/services/emitter";
import type { Workspace } from "@/services/workspace";

export async function openWorkspace(
  adapters: Adapters,
  userId: string,
  api: ApiConnection,
): Promise<Workspace> {
  const database = await adapters.databases.openDatabase(userId);
  await migrate(database, migrations);
  return {
    userId,
    database,
    files: adapters.openFileStore(userId),
    api,
    databaseChanges: new Emitter(),
    createId: adapters.system.createId,
  };
}
