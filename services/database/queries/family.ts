import { asc, isNull, sql } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  children,
  contacts,
  documents,
  keyInfoEntries,
} from "@/services/database/schema/family";
import type { Child, Contact, FamilyDocument, KeyInfo } from "@/types/records";

export function listChildren(database: Database): Child[] {
  return database
    .select()
    .from(children)
    .where(isNull(children.deletedAt))
    .orderBy(asc(children.createdAt))
    .all();
}

export function listContacts(database: Database): Contact[] {
  return database
    .select()
    .from(contacts)
    .where(isNull(contacts.deletedAt))
    .orderBy(sql`${contacts.name} collate nocase`)
    .all();
}

export function listDocuments(database: Database): FamilyDocument[] {
  return database
    .select()
    .from(documents)
    .where(isNull(documents.deletedAt))
    .orderBy(sql`${documents.title} collate nocase`)
    .all();
}

export function listKeyInfo(database: Database): KeyInfo[] {
  return database
    .select()
    .from(keyInfoEntries)
    .where(isNull(keyInfoEntries.deletedAt))
    .orderBy(sql`${keyInfoEntries.label} collate nocase`)
    .all();
}
