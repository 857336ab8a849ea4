import { asc, isNull } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { categories } from "@/services/database/schema/incidents";
import type { Category } from "@/types/records";

/** Includes archived categories. */
export function listCategories(database: Database): Category[] {
  return database
    .select()
    .from(categories)
    .where(isNull(categories.deletedAt))
    .orderBy(asc(categories.createdAt))
    .all();
}
