import * as SecureStore from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";
import { randomUUID } from "node:crypto";

import { nativeDatabaseAdapter } from "./native";

const mockDeleteDirectory = jest.fn();

jest.mock("expo-crypto", () => {
  const { randomFillSync, randomUUID } = jest.requireActual("node:crypto");
  return { getRandomValues: randomFillSync, randomUUID };
});
jest.mock("expo-file-system", () => ({
  Paths: { document: "file:///documents" },
  Directory: jest.fn((...segments) => {
    const uri = segments.join("/");
    return { uri, exists: true, delete: () => mockDeleteDirectory(uri) };
  }),
}));
jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "this_device_only",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("@react-native-async-storage/async-storage", () => ({}));

const { openDatabase, deleteDatabase } = nativeDatabaseAdapter;
const connection = {
  execAsync: jest.fn(),
  getFirstAsync: jest.fn().mockResolvedValue({ cipher_version: "4.7.0" }),
  closeAsync: jest.fn(),
};
const openFile = (openDatabaseAsync as jest.Mock).mockResolvedValue(connection);
const readKeychain = jest.mocked(SecureStore.getItemAsync);
let userId: string;

beforeEach(() => {
  jest.clearAllMocks();
  userId = randomUUID();
});

test("the stored key is applied to its file before any other statement", async () => {
  readKeychain.mockResolvedValueOnce('{"fileName":"a.db","keyHex":"ab12"}');

  await openDatabase(userId);

  expect(openFile.mock.calls[0][0]).toBe("a.db");
  expect(connection.execAsync.mock.calls[0][0]).toBe(`PRAGMA key = "x'ab12'"`);
});

test("a new 256-bit key is stored for this device only", async () => {
  await openDatabase(userId);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    `database.${userId}`,
    expect.stringMatching(/"keyHex":"[0-9a-f]{64}"/),
    { keychainAccessible: "this_device_only" },
  );
});

test("a missing key opens a file with a new name and deletes nothing", async () => {
  await openDatabase(userId);

  expect(openFile.mock.calls[0][0]).toMatch(/^[0-9a-f-]{36}\.db$/);
  expect(openFile.mock.calls[0][0]).not.toContain(userId);
  expect(mockDeleteDirectory).not.toHaveBeenCalled();
});

test("a keychain failure does not replace the key", async () => {
  readKeychain.mockRejectedValueOnce(new Error("device is locked"));

  await expect(openDatabase(userId)).rejects.toThrow("device is locked");

  expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
});

test("a failed open can be retried", async () => {
  openFile.mockRejectedValueOnce(new Error("disk is full"));
  await expect(openDatabase(userId)).rejects.toThrow();

  await expect(openDatabase(userId)).resolves.toBeDefined();
});

test("a build without SQLCipher opens no database", async () => {
  connection.getFirstAsync.mockResolvedValueOnce(null);

  await expect(openDatabase(userId)).rejects.toThrow("useSQLCipher");
});

test("concurrent opens share one connection", async () => {
  await Promise.all([openDatabase(userId), openDatabase(userId)]);

  expect(openFile).toHaveBeenCalledTimes(1);
});

test("deletion closes the connection and removes the key and the directory", async () => {
  await openDatabase(userId);

  await deleteDatabase(userId);

  expect(connection.closeAsync).toHaveBeenCalled();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith(
    `database.${userId}`,
    expect.anything(),
  );
  expect(mockDeleteDirectory).toHaveBeenCalledWith(
    `file:///documents/databases/${userId}`,
  );
});
