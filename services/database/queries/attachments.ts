import { and, asc, eq, inArray, isNull, sql } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { attachments } from "@/services/database/schema/attachments";
import type { Attachment } from "@/types/records";

/** Returns the owner's current attachments, in the order that they were added. */
export function listAttachments(
  database: Database,
  ownerId: string,
): Attachment[] {
  return database
    .select()
    .from(attachments)
    .where(and(eq(attachments.ownerId, ownerId), isNull(attachments.deletedAt)))
    .orderBy(asc(attachments.createdAt), sql`rowid`)
    .all();
}

/** Includes removed attachments, which earlier versions still list. */
export function listAttachmentsByIds(
  database: Database,
  ids: string[],
): Attachment[] {
  return database
    .select()
    .from(attachments)
    .where(inArray(attachments.id, ids))
    .all();
}
