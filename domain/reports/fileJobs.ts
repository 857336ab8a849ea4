import type { ExportResponse, ReportResponse } from "@/types/api";

/** A server job that generates one file. */
export type FileJob = ReportResponse | ExportResponse;

export function isJobRunning({ state }: FileJob): boolean {
  return state === "pending" || state === "processing";
}
