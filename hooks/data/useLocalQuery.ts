import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { LOCAL_QUERY_KEY, useWorkspace } from "@/context/WorkspaceContext";
import type { Database } from "@/services/database/database";

/** Reads the local database, and reads again after each change. `queryKey` lists every input of `readData`. */
export function useLocalQuery<Data>(
  queryKey: unknown[],
  readData: (database: Database) => Data,
): UseQueryResult<Data> {
  const { database } = useWorkspace();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...queryKey],
    queryFn: () => readData(database),
    placeholderData: keepPreviousData,
  });
}
