import type { RecordDetailState } from "@/components/family/RecordDetailScreen";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import {
  type DocumentSummary,
  findDocument,
} from "@/services/database/queries/family";

import { useRecordDetail } from "./useRecordDetail";

export function useDocumentDetail(
  documentId: string,
): RecordDetailState<DocumentSummary> {
  const navigation = useAppNavigation();
  const detail = useRecordDetail({
    entityType: "document",
    recordId: documentId,
    findRecord: findDocument,
    deleteConfirmation: {
      title: "Delete this document?",
      message:
        "It will be removed from Documents on all your phones. Incidents that cite it keep it, and so do their reports.",
      confirmLabel: "Delete document",
    },
  });
  return {
    ...detail,
    handleEdit: (document) =>
      navigation.navigate("DocumentEditor", { document }),
  };
}
