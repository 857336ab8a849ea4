import { useIsFocused } from "@react-navigation/native";
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useWorkspace } from "@/context/WorkspaceContext";
import { type FileJob, isJobRunning } from "@/domain/reports/fileJobs";
import type { Client } from "@/services/api/generated/client";

const POLL_INTERVAL_MS = 750;
const ERROR_POLL_INTERVAL_MS = 10_000;

/** Fetches a job or a list of jobs when the screen gains focus, and polls while one is running. */
export function useJobQuery<Data extends FileJob | FileJob[]>(
  queryKey: unknown[],
  fetchJobs: ((client: Client) => Promise<{ data: Data }>) | undefined,
): UseQueryResult<Data> {
  const { api } = useWorkspace();
  return useQuery<Data>({
    queryKey,
    queryFn: fetchJobs
      ? async () => (await fetchJobs(api.client)).data
      : skipToken,
    enabled: useIsFocused(),
    refetchInterval({ state }) {
      if (state.status === "error") return ERROR_POLL_INTERVAL_MS;
      const jobs: FileJob | FileJob[] = state.data ?? [];
      return [jobs].flat().some(isJobRunning) && POLL_INTERVAL_MS;
    },
  });
}
