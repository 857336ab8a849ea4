import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { formatDate, formatFileSize } from "@/domain/formatting";
import { isJobRunning } from "@/domain/reports/fileJobs";
import type { ExportResponse } from "@/types/api";

import { ActionBar } from "./ActionBar";
import { JobProgress } from "./JobProgress";

export type ArchiveJobState = {
  job: ExportResponse | undefined;
  failureMessage: string | undefined;
  /** Undefined unless a download is under way. */
  downloadProgress: number | undefined;
  isOnline: boolean;
  onShare: (job: ExportResponse) => void;
};

type ArchiveActionBarProps = ArchiveJobState & {
  isCreating: boolean;
  onCreate: () => void;
};

export function ArchiveActionBar({
  job,
  failureMessage,
  downloadProgress,
  isOnline,
  isCreating,
  onCreate,
  onShare,
}: ArchiveActionBarProps): ReactNode {
  if (downloadProgress !== undefined)
    return (
      <ActionBar>
        <JobProgress label="Downloading…" progress={downloadProgress} />
      </ActionBar>
    );
  if (job && isJobRunning(job))
    return (
      <ActionBar>
        <JobProgress label="Preparing the ZIP…" progress={job.progress} />
      </ActionBar>
    );
  if (job?.state === "done" && !isCreating)
    return (
      <ActionBar
        status={`Made ${formatDate(job.createdAt, "dateTime")} · ${formatFileSize(job.sizeBytes ?? 0)}`}
      >
        <Button
          label="Share ZIP"
          icon="export-variant"
          isDisabled={!isOnline}
          onPress={() => onShare(job)}
        />
      </ActionBar>
    );
  return (
    <ActionBar>
      {failureMessage !== undefined && (
        <Banner isError message={failureMessage} />
      )}
      <Button
        label={failureMessage ? "Try again" : "Create ZIP"}
        icon="folder-zip-outline"
        isDisabled={!isOnline}
        isLoading={isCreating}
        onPress={onCreate}
      />
    </ActionBar>
  );
}
