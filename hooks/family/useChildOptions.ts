import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { findChild, listChildren } from "@/services/database/queries/family";
import type { Child } from "@/types/records";

/** Returns the current children, and the child `linkedChildId` even if that one is deleted. */
export function useChildOptions(linkedChildId: string | null): Child[] {
  const query = useLocalQuery(["childOptions", linkedChildId], (database) => {
    const children = listChildren(database);
    const linkedChild =
      linkedChildId === null ? undefined : findChild(database, linkedChildId);
    return linkedChild?.deletedAt ? [...children, linkedChild] : children;
  });
  return query.data ?? [];
}
