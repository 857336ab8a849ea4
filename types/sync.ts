import type { MutableEntityType } from "@/services/database/schema/sync";

export type SyncSummary = {
  /**
   * "initial" means that the server has never answered, "waiting" that it is unreachable, and
   * "failed" that an item needs the user.
   */
  state: "initial" | "synced" | "syncing" | "waiting" | "failed";
  /** The number of records and files that exist only on this device. */
  unsyncedCount: number;
};

export type RecordKey = { entityType: MutableEntityType; id: string };

export type UnsyncedItem = RecordKey & {
  title: string;
  errorMessage: string | null;
};
