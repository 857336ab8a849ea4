import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { AppErrorCode } from "@/services/api/errors";
import { editableColumns, timestamp } from "@/services/database/columns";
import type { AttachmentKind, AttachmentOwnerType } from "@/types/api";
import type { UploadState } from "@/types/files";

export const attachments = sqliteTable(
  "attachment",
  {
    ...editableColumns,
    ownerType: text().$type<AttachmentOwnerType>().notNull(),
    ownerId: text().notNull(),
    kind: text().$type<AttachmentKind>().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    uploadedAt: timestamp(),
    uploadState: text().$type<UploadState>().notNull().default("pending"),
    uploadErrorCode: text().$type<AppErrorCode>(),
    /** Relative to the user's file store. Null for a file that another device added. */
    localPath: text(),
  },
  (table) => [
    index("attachment_owner_id").on(table.ownerId),
    index("attachment_upload_state").on(table.uploadState),
  ],
);
