import { formatCount, formatDate, formatFileSize } from "@/domain/formatting";
import type { ReportKind, ReportOriginal, ReportResponse } from "@/types/api";

import { isJobRunning } from "./fileJobs";

export const REPORT_KIND_LABELS: Record<ReportKind, string> = {
  report: "Report",
  transcript: "Transcript",
};

export function describeReportPeriod({ request }: ReportResponse): string {
  const dates = [request.from, request.to].map((date) =>
    date ? formatDate(date, "date") : "",
  );
  return dates.some(Boolean) ? dates.join(" – ").trim() : "All dates";
}

export function describeReportResult(report: ReportResponse): string {
  if (isJobRunning(report)) return "Being prepared…";
  if (report.state === "failed") return "Couldn't be finished";
  return [
    formatCount(report.entryCount ?? 0, "entry", "entries"),
    formatCount(report.pageCount ?? 0, "page"),
    formatFileSize(report.sizeBytes ?? 0),
  ].join(" · ");
}

/** Tells apart reports of one period that are meant for different readers. Empty with the default options. */
export function describePrivacyOptions({ request }: ReportResponse): string {
  if ("conversationId" in request) return "";
  return [
    request.useChildInitials && "Children by initials",
    request.includeLocations === false && "No locations",
    request.includeCoordinates && "Shows GPS coordinates",
  ]
    .filter(Boolean)
    .join(" · ");
}

export function describeOriginal(original: ReportOriginal): string {
  const source =
    original.exhibitNumber === null
      ? `Entry ${original.entryNumber}`
      : `Exhibit ${original.exhibitNumber}`;
  return `${source} · ${formatFileSize(original.sizeBytes)}`;
}
