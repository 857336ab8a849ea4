import { and, count, eq, inArray, type SQL } from "drizzle-orm";

import type { DateRange } from "@/domain/dates";
import type {
  MatchCounts,
  ReportFormValues,
} from "@/domain/reports/reportForm";
import type { Database } from "@/services/database/database";
import { buildTimestampCondition } from "@/services/database/queries/conditions";
import { countIncidents } from "@/services/database/queries/incidents";
import { IS_USER_MESSAGE } from "@/services/database/queries/messages";
import { messages } from "@/services/database/schema/messages";

export function countConversationMatches(
  database: Database,
  conversationIds: string[],
  dateRange: DateRange | undefined,
): MatchCounts {
  function countEntries(typeCondition: SQL): number {
    const [{ entryCount }] = database
      .select({ entryCount: count() })
      .from(messages)
      .where(
        and(
          inArray(messages.conversationId, conversationIds),
          eq(messages.isOnServer, true),
          dateRange && buildTimestampCondition(messages.sentAt, dateRange),
          typeCondition,
        ),
      )
      .all();
    return entryCount;
  }

  return {
    message: countEntries(IS_USER_MESSAGE),
    call: countEntries(eq(messages.type, "call_log")),
  };
}

export function countReportMatches(
  database: Database,
  values: ReportFormValues,
  conversationIds: string[],
): MatchCounts {
  const { dateRange, categoryIds, childIds } = values;
  const counts = countConversationMatches(database, conversationIds, dateRange);
  return {
    incident: countIncidents(database, { dateRange, categoryIds, childIds }),
    message: values.includeMessages ? counts.message : undefined,
    call: values.includeCalls ? counts.call : undefined,
  };
}
