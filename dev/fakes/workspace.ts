import { createApiClient } from "@/services/api/client";
import type { Database } from "@/services/database/database";
import journal from "@/services/database/migrations/meta/_journal.json";
import { Emitter } from "@/services/emitter";
import type { Workspace } from "@/services/workspace";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { createInMemoryDatabase } from "./databases";
import { FakeFileStore } from "./files";
import { InMemoryApi } from "./inMemoryApi";

/** Reads the SQL from disk, since only Babel can inline the imports in migrations.js. */
export function applyMigrations(
  database: Database,
  migrationCount = journal.entries.length,
): Promise<void> {
  const entries = journal.entries.slice(0, migrationCount);
  const migrations = entries.map(({ tag }) => [
    `m${tag.slice(0, 4)}`,
    readFileSync(`services/database/migrations/${tag}.sql`, "utf8"),
  ]);
  return migrate(database, {
    journal: { entries },
    migrations: Object.fromEntries(migrations),
  });
}

/** A workspace for service tests and benchmarks in Node. */
export async function createFakeWorkspace(
  server = new InMemoryApi(),
): Promise<Workspace> {
  const database = await createInMemoryDatabase();
  await applyMigrations(database);
  return {
    userId: randomUUID(),
    database,
    files: new FakeFileStore(server),
    api: {
      client: createApiClient(server),
      url: server.url,
      token: "test-token",
    },
    databaseChanges: new Emitter(),
    createId: () => randomUUID(),
  };
}
