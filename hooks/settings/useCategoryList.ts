import type { RecordListState } from "@/components/family/RecordListScreen";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { listCategories } from "@/services/database/queries/categories";
import type { Category } from "@/types/records";

export function useCategoryList(): RecordListState<Category> {
  const navigation = useAppNavigation();
  const query = useLocalQuery(["categoriesWithArchivedLast"], (database) =>
    listCategories(database).sort(
      (first, second) => Number(first.archived) - Number(second.archived),
    ),
  );
  return {
    query,
    handleBack: navigation.goBack,
    handleAdd: () => navigation.navigate("CategoryEditor", {}),
    handleOpen: (category) =>
      navigation.navigate("CategoryEditor", { category }),
  };
}
