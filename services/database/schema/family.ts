import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import { editableColumns } from "@/services/database/columns";
import type { ContactRelation } from "@/types/api";

export const children = sqliteTable("child", {
  ...editableColumns,
  name: text().notNull(),
  birthDate: text(),
  notes: text().notNull().default(""),
  photoAssetId: text(),
});

export const contacts = sqliteTable("contact", {
  ...editableColumns,
  name: text().notNull(),
  relation: text().$type<ContactRelation>().notNull().default("other"),
  phone: text(),
  email: text(),
  notes: text().notNull().default(""),
});

export const documents = sqliteTable("document", {
  ...editableColumns,
  title: text().notNull(),
  childId: text(),
  attachmentId: text().notNull(),
});

export const keyInfoEntries = sqliteTable("key_info", {
  ...editableColumns,
  label: text().notNull(),
  value: text().notNull(),
  childId: text(),
});
