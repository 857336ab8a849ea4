import type { RecordListState } from "@/components/family/RecordListScreen";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import {
  type ChildSummary,
  listChildren,
} from "@/services/database/queries/family";

export function useChildList(): RecordListState<ChildSummary> {
  const navigation = useAppNavigation();
  return {
    query: useLocalQuery(["children"], listChildren),
    handleBack: navigation.goBack,
    handleAdd: () => navigation.navigate("ChildEditor", {}),
    handleOpen: ({ id }) => navigation.navigate("ChildDetail", { childId: id }),
  };
}
