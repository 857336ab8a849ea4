export type SyncSummary = {
  /** "waiting" means that the server is unreachable, and "failed" that an item needs the user. */
  state: "synced" | "syncing" | "waiting" | "failed";
  /** The number of records and files that exist only on this device. */
  unsyncedCount: number;
};
