import { asc, sql } from "drizzle-orm";

import type {
  IncidentReferences,
  NamedRecord,
} from "@/domain/incidents/references";
import type { Database } from "@/services/database/database";
import {
  children,
  contacts,
  documents,
} from "@/services/database/schema/family";
import { categories } from "@/services/database/schema/incidents";

function toNamedRecord({
  id,
  name,
  deletedAt,
  archived,
}: {
  id: string;
  name: string;
  deletedAt: string | null;
  archived?: boolean;
}): NamedRecord {
  return { id, name, isActive: !deletedAt && !archived };
}

/** Includes deleted and archived records, since past incidents keep their names. */
export function getIncidentReferences(database: Database): IncidentReferences {
  return {
    categories: database
      .select()
      .from(categories)
      .orderBy(asc(categories.createdAt))
      .all()
      .map(toNamedRecord),
    contacts: database
      .select()
      .from(contacts)
      .orderBy(sql`${contacts.name} collate nocase`)
      .all()
      .map(toNamedRecord),
    children: database
      .select()
      .from(children)
      .orderBy(asc(children.createdAt))
      .all()
      .map(toNamedRecord),
    documents: database
      .select()
      .from(documents)
      .orderBy(sql`${documents.title} collate nocase`)
      .all()
      .map((document) => toNamedRecord({ ...document, name: document.title })),
  };
}
