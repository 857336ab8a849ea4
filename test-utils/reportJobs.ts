import type { InMemoryApi } from "@/dev/fakes/inMemoryApi";
import type { ExportResponse, ReportResponse } from "@/types/api";

import { createFakeAdapters } from "./fakeAdapters";

export const FILE_CONTENT = Buffer.from("generated file");

const FINISHED_JOB = {
  id: "job-id",
  state: "done",
  progress: 1,
  errorCode: null,
  createdAt: "2026-03-10T12:00:00Z",
  fileRemoteId: "job-id",
  sizeBytes: FILE_CONTENT.length,
  sha256: "0".repeat(64),
} as const;

export function buildReport(fields?: Partial<ReportResponse>): ReportResponse {
  return {
    ...FINISHED_JOB,
    kind: "report",
    request: {},
    fileName: "Kinlog report.pdf",
    verificationCode: "CODE",
    pageCount: 2,
    entryCount: 1,
    ...fields,
  };
}

export function buildExport(fields?: Partial<ExportResponse>): ExportResponse {
  return {
    ...FINISHED_JOB,
    fileName: "Kinlog export.zip",
    reportId: null,
    expiresAt: "2026-03-17T12:00:00Z",
    ...fields,
  };
}

/** Serves the file of every job, and records what is shared. */
export function createReportAdapters() {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /files/{id}", () => FILE_CONTENT);
  adapters.system.shareFile = jest.fn(async () => {});
  return adapters;
}

/** Answers `route` with `response`, and returns the list that collects its request bodies. */
export function recordRequests(
  server: InMemoryApi,
  route: string,
  response: unknown,
): unknown[] {
  const bodies: unknown[] = [];
  server.setHandler(route, ({ body }) => {
    bodies.push(body);
    return response;
  });
  return bodies;
}
