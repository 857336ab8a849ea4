import { count, eq } from "drizzle-orm";

import { SEVERITY_LEVELS } from "@/constants/severity";
import type { DateRange } from "@/domain/dates";
import type { IncidentFilter } from "@/domain/incidents/filter";
import { UNKNOWN_CATEGORY_NAME } from "@/domain/incidents/summary";
import type {
  CategoryGroup,
  IncidentGroup,
  IncidentStatistics,
  WeekCount,
} from "@/domain/insights/types";
import { getWeeksRange } from "@/domain/insights/weeks";
import { normalizeCategoryName } from "@/domain/settings/categories";
import type { Database } from "@/services/database/database";
import { categories, incidents } from "@/services/database/schema/incidents";

import { buildIncidentCondition, countIncidents } from "./incidents";
import { countMessages } from "./messages";

function getIncidentGroup(
  database: Database,
  filter: IncidentFilter,
): IncidentGroup {
  return { filter, count: countIncidents(database, filter) };
}

/** Merges categories with the same name, which two offline devices can create. The largest group is first. */
function listCategoryGroups(
  database: Database,
  dateRange: DateRange,
): CategoryGroup[] {
  const rows = database
    .select({
      id: incidents.categoryId,
      name: categories.name,
      colour: categories.colour,
      count: count(),
    })
    .from(incidents)
    .leftJoin(categories, eq(categories.id, incidents.categoryId))
    .where(buildIncidentCondition({ dateRange }))
    .groupBy(incidents.categoryId)
    .orderBy(categories.createdAt, categories.name)
    .all();
  const groupsByName = new Map<string, CategoryGroup>();
  for (const row of rows) {
    const name = row.name ?? UNKNOWN_CATEGORY_NAME;
    const group = groupsByName.get(normalizeCategoryName(name));
    groupsByName.set(normalizeCategoryName(name), {
      name: group?.name ?? name,
      colour: group?.colour ?? row.colour,
      count: (group?.count ?? 0) + row.count,
      filter: {
        dateRange,
        categoryIds: [...(group?.filter.categoryIds ?? []), row.id],
      },
    });
  }
  return [...groupsByName.values()].sort(
    (first, second) => second.count - first.count,
  );
}

export function getIncidentStatistics(
  database: Database,
  weeks: DateRange[],
): IncidentStatistics {
  const dateRange = getWeeksRange(weeks);
  const totalCount = countIncidents(database, { dateRange });
  const datedCount = countIncidents(database, {
    dateRange,
    excludesMonthPrecision: true,
  });
  return {
    totalCount,
    monthPrecisionCount: totalCount - datedCount,
    weeks: weeks.map((week) => ({
      week,
      ...getIncidentGroup(database, {
        dateRange: week,
        excludesMonthPrecision: true,
      }),
    })),
    categories: listCategoryGroups(database, dateRange),
    severities: SEVERITY_LEVELS.map((severity) => ({
      severity,
      ...getIncidentGroup(database, { dateRange, severities: [severity] }),
    })),
    withEvidence: getIncidentGroup(database, { dateRange, hasEvidence: true }),
  };
}

export function countMessagesByWeek(
  database: Database,
  weeks: DateRange[],
): WeekCount[] {
  return weeks.map((week) => ({
    week,
    count: countMessages(database, week),
  }));
}
