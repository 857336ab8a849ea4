import { getPresetDateRange, isDateRangeValid } from "@/domain/dateRanges";
import type { DateRange } from "@/domain/dates";
import { formatCount } from "@/domain/formatting";
import type { ReportRequest } from "@/types/api";

export type ReportFormValues = Required<
  Omit<ReportRequest, "from" | "to" | "timeZone" | "locale">
> & {
  /** Undefined selects all dates. */
  dateRange: DateRange | undefined;
};

/** A count is undefined when the PDF does not include that kind of entry. */
export type MatchCounts = {
  incident?: number;
  message?: number;
  call?: number;
};

export type MatchSummary = { description: string; canCreate: boolean };

export function createReportFormValues(currentTime: Date): ReportFormValues {
  return {
    dateRange: getPresetDateRange("Last 30 days", currentTime),
    categoryIds: [],
    childIds: [],
    conversationIds: [],
    includeAttachments: true,
    includeExhibits: false,
    includeCitedDocuments: true,
    includeMessages: false,
    includeCalls: false,
    includeSchedule: false,
    includeLocations: true,
    includeCoordinates: false,
    useChildInitials: false,
  };
}

export function includesConversations(values: ReportFormValues): boolean {
  return values.includeMessages || values.includeCalls;
}

/** With several conversations, none is selected until the user chooses. */
export function selectConversationIds(
  values: ReportFormValues,
  conversations: { id: string }[],
): string[] {
  if (!includesConversations(values)) return [];
  return conversations.length > 1
    ? values.conversationIds
    : conversations.map(({ id }) => id);
}

/** An option that the form hides is sent as false, whatever it was set to before. */
export function buildReportRequest(
  values: ReportFormValues,
  conversations: { id: string }[],
): ReportRequest {
  const { dateRange, ...options } = values;
  return {
    ...options,
    ...dateRange,
    conversationIds: selectConversationIds(values, conversations),
    includeExhibits: values.includeAttachments && values.includeExhibits,
    includeCoordinates: values.includeLocations && values.includeCoordinates,
  };
}

export function summarizeMatches(
  dateRange: DateRange | undefined,
  counts: MatchCounts,
  includesSchedule = false,
): MatchSummary {
  if (dateRange && !isDateRangeValid(dateRange))
    return { description: "Check the dates.", canCreate: false };
  if (!includesSchedule && !Object.values(counts).some(Boolean))
    return {
      description: "Nothing matches. Try a longer period.",
      canCreate: false,
    };
  const parts = Object.entries(counts)
    .filter(([, count]) => count !== undefined)
    .map(([noun, count]) => formatCount(count, noun));
  if (includesSchedule) parts.push("parenting schedule");
  return { description: parts.join(" · "), canCreate: true };
}

export function summarizeReport(
  values: ReportFormValues,
  conversationIds: string[],
  counts: MatchCounts,
): MatchSummary {
  if (includesConversations(values) && conversationIds.length === 0)
    return {
      description: "Choose which conversations to include.",
      canCreate: false,
    };
  return summarizeMatches(values.dateRange, counts, values.includeSchedule);
}
