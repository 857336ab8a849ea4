import { asc, eq, getTableColumns, isNull, type SQL, sql } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { attachments } from "@/services/database/schema/attachments";
import {
  children,
  contacts,
  documents,
  keyInfoEntries,
} from "@/services/database/schema/family";
import type {
  Attachment,
  Child,
  Contact,
  FamilyDocument,
  KeyInfo,
} from "@/types/records";

export type ChildSummary = Child & { photo: Attachment | null };
export type KeyInfoSummary = KeyInfo & { childName: string | null };
/** `attachment` is null until its row has synced. */
export type DocumentSummary = FamilyDocument & {
  childName: string | null;
  attachment: Attachment | null;
};

function selectChildren(database: Database, condition: SQL): ChildSummary[] {
  return database
    .select({ ...getTableColumns(children), photo: attachments })
    .from(children)
    .leftJoin(attachments, eq(attachments.id, children.photoAssetId))
    .where(condition)
    .orderBy(asc(children.createdAt))
    .all();
}

export function listChildren(database: Database): ChildSummary[] {
  return selectChildren(database, isNull(children.deletedAt));
}

/** Also finds a deleted child. */
export function findChild(
  database: Database,
  childId: string,
): ChildSummary | undefined {
  return selectChildren(database, eq(children.id, childId)).at(0);
}

export function listContacts(database: Database): Contact[] {
  return database
    .select()
    .from(contacts)
    .where(isNull(contacts.deletedAt))
    .orderBy(sql`${contacts.name} collate nocase`)
    .all();
}

/** Also finds a deleted contact. */
export function findContact(
  database: Database,
  contactId: string,
): Contact | undefined {
  return database
    .select()
    .from(contacts)
    .where(eq(contacts.id, contactId))
    .get();
}

function selectDocuments(
  database: Database,
  condition: SQL,
): DocumentSummary[] {
  return database
    .select({
      ...getTableColumns(documents),
      childName: children.name,
      attachment: attachments,
    })
    .from(documents)
    .leftJoin(children, eq(children.id, documents.childId))
    .leftJoin(attachments, eq(attachments.id, documents.attachmentId))
    .where(condition)
    .orderBy(sql`${documents.title} collate nocase`)
    .all();
}

export function listDocuments(database: Database): DocumentSummary[] {
  return selectDocuments(database, isNull(documents.deletedAt));
}

/** Also finds a deleted document. */
export function findDocument(
  database: Database,
  documentId: string,
): DocumentSummary | undefined {
  return selectDocuments(database, eq(documents.id, documentId)).at(0);
}

export function listKeyInfo(database: Database): KeyInfoSummary[] {
  return database
    .select({ ...getTableColumns(keyInfoEntries), childName: children.name })
    .from(keyInfoEntries)
    .leftJoin(children, eq(children.id, keyInfoEntries.childId))
    .where(isNull(keyInfoEntries.deletedAt))
    .orderBy(sql`${keyInfoEntries.label} collate nocase`)
    .all();
}
