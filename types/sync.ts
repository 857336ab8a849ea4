import type { MutableEntityType } from "@/services/database/schema/sync";

export type SyncSummary = {
  /** "waiting" means that the server is unreachable, and "failed" that an item needs the user. */
  state: "synced" | "syncing" | "waiting" | "failed";
  /** The number of records and files that exist only on this device. */
  unsyncedCount: number;
};

export type RecordKey = { entityType: MutableEntityType; id: string };

export type UnsyncedItem = RecordKey & {
  title: string;
  errorMessage: string | null;
};
