import { createDatabase, type SqliteConnection } from "./database";

function createDatabaseWithStatement(executeSync: () => object) {
  const finalizeSync = jest.fn();
  const prepareSync = (): object => ({ executeSync, finalizeSync });
  const database = createDatabase({
    prepareSync,
  } as unknown as SqliteConnection);
  return { database, finalizeSync };
}

test("a statement is finalized after it executes", () => {
  const { database, finalizeSync } = createDatabaseWithStatement(() => ({
    getAllSync: () => [],
  }));

  database.run("delete from outbox");

  expect(finalizeSync).toHaveBeenCalledTimes(1);
});

test("a statement is finalized after it fails", () => {
  const { database, finalizeSync } = createDatabaseWithStatement(() => {
    throw new Error("database or disk is full");
  });

  expect(() => database.run("delete from outbox")).toThrow();

  expect(finalizeSync).toHaveBeenCalledTimes(1);
});
