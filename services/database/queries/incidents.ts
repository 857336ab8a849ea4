import { addDays, endOfMonth, parseISO, startOfMonth, subDays } from "date-fns";
import {
  and,
  between,
  type Column,
  count,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  ne,
  not,
  or,
  type SQL,
  sql,
} from "drizzle-orm";

import { type DateRange, toCalendarDate } from "@/domain/dates";
import type { IncidentFilter } from "@/domain/incidents/filter";
import {
  type IncidentSummary,
  UNKNOWN_CATEGORY_NAME,
} from "@/domain/incidents/summary";
import { normalizeSearchText } from "@/domain/search";
import type { Database } from "@/services/database/database";
import { attachments } from "@/services/database/schema/attachments";
import { children, contacts } from "@/services/database/schema/family";
import { categories, incidents } from "@/services/database/schema/incidents";
import { outbox } from "@/services/database/schema/sync";
import type { Incident } from "@/types/records";

import { buildTimestampCondition } from "./conditions";

// UTC offsets span 26 hours.
const TIME_ZONE_MARGIN_DAYS = 2;
// SQLite limits the depth of an expression, and a user can paste a whole note.
const MAX_SEARCH_TERM_COUNT = 20;

/** The last incident of the previous page. */
export type IncidentCursor = Pick<Incident, "occurredAt" | "id">;

const isIncidentAttachment = and(
  eq(attachments.ownerId, incidents.id),
  isNull(attachments.deletedAt),
);

function buildDateRangeCondition({ from, to }: DateRange): SQL | undefined {
  const { occurredAt, occurredAtPrecision, statedDate } = incidents;
  const firstMonthStart = startOfMonth(parseISO(from));
  const lastMonthEnd = endOfMonth(parseISO(to));
  return and(
    // These outer bounds select no extra row. They let SQLite use the occurred_at index.
    between(
      occurredAt,
      subDays(firstMonthStart, TIME_ZONE_MARGIN_DAYS).toISOString(),
      addDays(lastMonthEnd, TIME_ZONE_MARGIN_DAYS).toISOString(),
    ),
    or(
      and(
        eq(occurredAtPrecision, "minute"),
        buildTimestampCondition(occurredAt, { from, to }),
      ),
      and(eq(occurredAtPrecision, "day"), between(statedDate, from, to)),
      and(
        eq(occurredAtPrecision, "month"),
        between(statedDate, toCalendarDate(firstMonthStart), to),
      ),
    ),
  );
}

function buildContainsAnyCondition(
  idListColumn: Column,
  ids: string[] = [],
): SQL | undefined {
  return or(
    ...ids.map((id) => sql`instr(${idListColumn}, ${JSON.stringify(id)})`),
  );
}

function buildEvidenceCondition(hasEvidence: boolean): SQL {
  const hasAttachment = sql`exists (select 1 from ${attachments} where ${isIncidentAttachment})`;
  return hasEvidence ? hasAttachment : not(hasAttachment);
}

/** Selects saved, undeleted incidents. Only `listIncidents` and `countIncidents` apply `searchText`. */
export function buildIncidentCondition(
  filter: Omit<IncidentFilter, "searchText">,
): SQL | undefined {
  const { dateRange, categoryIds, severities, hasEvidence } = filter;
  return and(
    isNull(incidents.deletedAt),
    eq(incidents.status, "saved"),
    dateRange && buildDateRangeCondition(dateRange),
    filter.excludesMonthPrecision
      ? ne(incidents.occurredAtPrecision, "month")
      : undefined,
    categoryIds?.length
      ? inArray(incidents.categoryId, categoryIds)
      : undefined,
    severities?.length ? inArray(incidents.severity, severities) : undefined,
    buildContainsAnyCondition(incidents.childIds, filter.childIds),
    buildContainsAnyCondition(incidents.contactIds, filter.contactIds),
    buildContainsAnyCondition(incidents.documentIds, filter.documentIds),
    hasEvidence === undefined ? undefined : buildEvidenceCondition(hasEvidence),
  );
}

function listIdsByName(
  database: Database,
  table: typeof categories | typeof children | typeof contacts,
  searchTerm: string,
): string[] {
  return database
    .select({ id: table.id, name: table.name })
    .from(table)
    .all()
    .filter(({ name }) => normalizeSearchText(name).includes(searchTerm))
    .map(({ id }) => id);
}

/** Each term must occur in the notes, the location, or the name of the category, a contact or a child. */
function buildSearchCondition(
  database: Database,
  searchText = "",
): SQL | undefined {
  const searchTerms = normalizeSearchText(searchText)
    .split(" ", MAX_SEARCH_TERM_COUNT)
    .filter(Boolean);
  return and(
    ...searchTerms.map((term) =>
      or(
        sql`instr(${incidents.searchText}, ${term})`,
        inArray(
          incidents.categoryId,
          listIdsByName(database, categories, term),
        ),
        buildContainsAnyCondition(
          incidents.contactIds,
          listIdsByName(database, contacts, term),
        ),
        buildContainsAnyCondition(
          incidents.childIds,
          listIdsByName(database, children, term),
        ),
      ),
    ),
  );
}

function getSyncState(states: string[]): IncidentSummary["syncState"] {
  if (states.includes("failed")) return "failed";
  return states.includes("pending") || states.includes("uploading")
    ? "pending"
    : "done";
}

function listSummaries(
  database: Database,
  condition: SQL | undefined,
  limit = -1,
): IncidentSummary[] {
  const parseStates = (json: string): string[] => JSON.parse(json);
  return database
    .select({
      incident: incidents,
      categoryName: categories.name,
      uploadStates:
        sql`(select json_group_array(${attachments.uploadState}) from ${attachments} where ${isIncidentAttachment})`.mapWith(
          parseStates,
        ),
      mutationStates:
        sql`(select json_group_array(${outbox.state}) from ${outbox} where ${outbox.entityId} = ${incidents.id})`.mapWith(
          parseStates,
        ),
    })
    .from(incidents)
    .leftJoin(categories, eq(categories.id, incidents.categoryId))
    .where(condition)
    .orderBy(desc(incidents.occurredAt), desc(incidents.id))
    .limit(limit)
    .all()
    .map(({ incident, categoryName, uploadStates, mutationStates }) => ({
      ...incident,
      categoryName: categoryName ?? UNKNOWN_CATEGORY_NAME,
      attachmentCount: uploadStates.length,
      syncState: getSyncState([...uploadStates, ...mutationStates]),
    }));
}

/** Returns the newest first. */
export function listIncidents(
  database: Database,
  filter: IncidentFilter = {},
  { limit, cursor }: { limit?: number; cursor?: IncidentCursor } = {},
): IncidentSummary[] {
  const condition = and(
    buildIncidentCondition(filter),
    buildSearchCondition(database, filter.searchText),
    cursor &&
      sql`(${incidents.occurredAt}, ${incidents.id}) < (${Date.parse(cursor.occurredAt)}, ${cursor.id})`,
  );
  return listSummaries(database, condition, limit);
}

export function listDeletedIncidents(database: Database): IncidentSummary[] {
  return listSummaries(database, isNotNull(incidents.deletedAt));
}

export function countIncidents(
  database: Database,
  filter: IncidentFilter = {},
): number {
  const [{ incidentCount }] = database
    .select({ incidentCount: count() })
    .from(incidents)
    .where(
      and(
        buildIncidentCondition(filter),
        buildSearchCondition(database, filter.searchText),
      ),
    )
    .all();
  return incidentCount;
}

/** Also finds a soft-deleted incident. */
export function findIncident(
  database: Database,
  incidentId: string,
): Incident | undefined {
  return database
    .select()
    .from(incidents)
    .where(eq(incidents.id, incidentId))
    .get();
}
