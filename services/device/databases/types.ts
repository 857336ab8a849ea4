import type { Database } from "@/services/database/database";

export type DatabaseAdapter = {
  /** Opens or creates the user's database. Repeated calls share one connection. */
  openDatabase(userId: string): Promise<Database>;
  deleteDatabase(userId: string): Promise<void>;
};
