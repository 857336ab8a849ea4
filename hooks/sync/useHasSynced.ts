import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { findCursor } from "@/services/sync/cursor";

/** Until the server has answered once, an empty database does not mean an empty account. */
export function useHasSynced(): boolean {
  const { data: hasSynced = true } = useLocalQuery(
    ["hasSynced"],
    (database) => findCursor(database) !== undefined,
  );
  return hasSynced;
}
