import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import type { ArchiveJobState } from "@/components/reports/ArchiveActionBar";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import {
  createReportBundle,
  getExport,
  listReportOriginals,
} from "@/services/api/generated";
import { showErrorToast } from "@/services/toasts";
import type { ReportOriginal } from "@/types/api";

import { useArchiveJob } from "./useArchiveJob";
import { useJobQuery } from "./useJobQuery";

// The server reads every cited file to find GPS positions.
const LISTING_TIMEOUT_MS = 300_000;

type ReportOriginals = {
  query: UseQueryResult<ReportOriginal[]>;
  includedGpsFileIds: string[];
  archive: ArchiveJobState;
  isCreating: boolean;
  handleGpsFileChange: (fileId: string, isIncluded: boolean) => void;
  handleCreate: () => void;
  handleBack: () => void;
};

export function useReportOriginals(reportId: string): ReportOriginals {
  const navigation = useAppNavigation();
  const { client } = useWorkspace().api;
  const [includedGpsFileIds, setIncludedGpsFileIds] = useState<string[]>([]);
  const query = useQuery({
    queryKey: ["reportOriginals", reportId],
    queryFn: async () =>
      (
        await listReportOriginals({
          client,
          path: { id: reportId },
          timeout: LISTING_TIMEOUT_MS,
        })
      ).data,
  });
  const creation = useMutation({
    mutationFn: () =>
      createReportBundle({
        client,
        path: { id: reportId },
        body: { includedGpsFileIds },
      }),
    onError: showErrorToast,
  });
  const bundle = creation.data?.data;
  const jobQuery = useJobQuery(
    ["export", bundle?.id],
    bundle && (() => getExport({ client, path: { id: bundle.id } })),
  );

  function handleGpsFileChange(fileId: string, isIncluded: boolean): void {
    const otherIds = includedGpsFileIds.filter((id) => id !== fileId);
    setIncludedGpsFileIds(isIncluded ? [...otherIds, fileId] : otherIds);
    // A bundle of the previous selection could hold a file that is now excluded.
    creation.reset();
  }

  return {
    query,
    includedGpsFileIds,
    archive: useArchiveJob(jobQuery.data ?? bundle),
    isCreating: creation.isPending,
    handleGpsFileChange,
    handleCreate: () => creation.mutate(),
    handleBack: navigation.goBack,
  };
}
