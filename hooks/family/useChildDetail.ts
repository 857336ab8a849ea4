import type { RecordDetailState } from "@/components/family/RecordDetailScreen";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import type { Database } from "@/services/database/database";
import {
  type ChildSummary,
  type DocumentSummary,
  findChild,
  type KeyInfoSummary,
  listDocuments,
  listKeyInfo,
} from "@/services/database/queries/family";
import type { KeyInfo } from "@/types/records";

import { useRecordDetail } from "./useRecordDetail";

type ChildDetail = ChildSummary & {
  documents: DocumentSummary[];
  keyInfoEntries: KeyInfoSummary[];
};

type ChildDetailState = RecordDetailState<ChildDetail> & {
  handleDocumentAdd: () => void;
  handleDocumentPress: (documentId: string) => void;
  handleKeyInfoAdd: () => void;
  handleKeyInfoPress: (keyInfo: KeyInfo) => void;
};

function findChildDetail(
  database: Database,
  id: string,
): ChildDetail | undefined {
  const child = findChild(database, id);
  if (!child) return undefined;
  return {
    ...child,
    documents: listDocuments(database).filter(({ childId }) => childId === id),
    keyInfoEntries: listKeyInfo(database).filter(
      ({ childId }) => childId === id,
    ),
  };
}

export function useChildDetail(childId: string): ChildDetailState {
  const navigation = useAppNavigation();
  const detail = useRecordDetail({
    entityType: "child",
    recordId: childId,
    findRecord: findChildDetail,
    deleteConfirmation: {
      title: "Delete this child's profile?",
      message:
        "Their name stays in past incidents and reports. Their documents and key info are kept.",
      confirmLabel: "Delete profile",
    },
  });
  return {
    ...detail,
    handleEdit: (child) => navigation.navigate("ChildEditor", { child }),
    handleDocumentAdd: () => navigation.navigate("DocumentEditor", { childId }),
    handleDocumentPress: (documentId) =>
      navigation.navigate("DocumentDetail", { documentId }),
    handleKeyInfoAdd: () => navigation.navigate("KeyInfoEditor", { childId }),
    handleKeyInfoPress: (keyInfo) =>
      navigation.navigate("KeyInfoEditor", { keyInfo }),
  };
}
