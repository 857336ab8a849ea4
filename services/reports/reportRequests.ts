import {
  createReport,
  createTranscript,
  deleteReport,
} from "@/services/api/generated";
import { logError } from "@/services/logger";
import type { Workspace } from "@/services/workspace";
import type { ReportResponse } from "@/types/api";

import { deleteGeneratedFiles } from "./generatedFiles";

export async function requestPdf(
  { api: { client } }: Workspace,
  body: ReportResponse["request"],
): Promise<ReportResponse> {
  const response = await ("conversationId" in body
    ? createTranscript({ client, body })
    : createReport({ client, body }));
  return response.data;
}

export async function removeReport(
  workspace: Workspace,
  id: string,
): Promise<void> {
  await deleteReport({ client: workspace.api.client, path: { id } });
  await deleteGeneratedFiles(workspace, "pdf");
}

/** Returns the job that replaces `failedReport`. */
export async function retryReport(
  workspace: Workspace,
  failedReport: ReportResponse,
): Promise<ReportResponse> {
  const report = await requestPdf(workspace, failedReport.request);
  // The new job is running, so a failure here only leaves a row that the user can delete.
  await removeReport(workspace, failedReport.id).catch((error) =>
    logError("removeFailedReport", error),
  );
  return report;
}
