import type { RecordListState } from "@/components/family/RecordListScreen";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import {
  type DocumentSummary,
  listDocuments,
} from "@/services/database/queries/family";

export function useDocumentList(): RecordListState<DocumentSummary> {
  const navigation = useAppNavigation();
  return {
    query: useLocalQuery(["documents"], listDocuments),
    handleBack: navigation.goBack,
    handleAdd: () => navigation.navigate("DocumentEditor", {}),
    handleOpen: ({ id }) =>
      navigation.navigate("DocumentDetail", { documentId: id }),
  };
}
