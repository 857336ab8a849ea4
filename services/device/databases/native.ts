import { getRandomValues, randomUUID } from "expo-crypto";
import { Directory, Paths } from "expo-file-system";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import { encodeHex } from "@/domain/hex";
import { createDatabase } from "@/services/database/database";
import { nativeKeychain } from "@/services/device/keyValueStores/native";

import type { DatabaseAdapter } from "./types";

const KEY_SIZE_BYTES = 32;

type DatabaseSecret = { fileName: string; keyHex: string };

const connectionsByUserId = new Map<string, Promise<SQLiteDatabase>>();

function getDatabaseDirectory(userId: string): Directory {
  return new Directory(Paths.document, "databases", userId);
}

function getKeychainKey(userId: string): string {
  return `database.${userId}`;
}

/** Each key has its own file name, so a file whose key is gone is set aside, never opened or overwritten. */
async function loadOrCreateSecret(userId: string): Promise<DatabaseSecret> {
  const secretJson = await nativeKeychain.getItem(getKeychainKey(userId));
  if (secretJson) return JSON.parse(secretJson);
  const secret = {
    fileName: `${randomUUID()}.db`,
    keyHex: encodeHex(getRandomValues(new Uint8Array(KEY_SIZE_BYTES))),
  };
  await nativeKeychain.setItem(getKeychainKey(userId), JSON.stringify(secret));
  return secret;
}

async function openConnection(userId: string): Promise<SQLiteDatabase> {
  const { fileName, keyHex } = await loadOrCreateSecret(userId);
  const directoryUri = getDatabaseDirectory(userId).uri;
  const connection = await openDatabaseAsync(fileName, {}, directoryUri);
  try {
    await connection.execAsync(`PRAGMA key = "x'${keyHex}'"`);
    // Plain SQLite ignores PRAGMA key and would store the records unencrypted.
    if (!(await connection.getFirstAsync("PRAGMA cipher_version")))
      throw new Error("expo-sqlite was built without useSQLCipher");
    await connection.execAsync("PRAGMA journal_mode = WAL");
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

export const nativeDatabaseAdapter: DatabaseAdapter = {
  async openDatabase(userId) {
    const connection =
      connectionsByUserId.get(userId) ?? openConnection(userId);
    connectionsByUserId.set(userId, connection);
    try {
      return createDatabase(await connection);
    } catch (error) {
      connectionsByUserId.delete(userId);
      throw error;
    }
  },
  async deleteDatabase(userId) {
    const connection = await connectionsByUserId.get(userId);
    connectionsByUserId.delete(userId);
    // The key goes first: the records are then unreadable even if a later step fails.
    await nativeKeychain.removeItem(getKeychainKey(userId));
    await connection?.closeAsync();
    const directory = getDatabaseDirectory(userId);
    if (directory.exists) directory.delete();
  },
};
