import type { UseQueryResult } from "@tanstack/react-query";

import type { ArchiveJobState } from "@/components/reports/ArchiveActionBar";
import { useWorkspace } from "@/context/WorkspaceContext";
import { getRegionalSettings } from "@/domain/reports/regionalSettings";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { createExport, listExports } from "@/services/api/generated";
import type { ExportResponse } from "@/types/api";

import { useArchiveJob } from "./useArchiveJob";
import { useJobQuery } from "./useJobQuery";
import { useSyncedRequest } from "./useSyncedRequest";

type DataExport = {
  query: UseQueryResult<ExportResponse[]>;
  archive: ArchiveJobState;
  isCreating: boolean;
  handleCreate: () => void;
  handleBack: () => void;
};

export function useDataExport(): DataExport {
  const navigation = useAppNavigation();
  const { api } = useWorkspace();
  const query = useJobQuery(["exports"], (client) => listExports({ client }));
  const creation = useSyncedRequest(async () => {
    await createExport({ client: api.client, body: getRegionalSettings() });
    await query.refetch({ throwOnError: true });
  });

  return {
    query,
    archive: useArchiveJob(query.data?.at(0)),
    isCreating: creation.isPending,
    handleCreate: creation.startRequest,
    handleBack: navigation.goBack,
  };
}
