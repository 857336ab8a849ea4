import type { UseQueryResult } from "@tanstack/react-query";
import { toast } from "sonner-native";

import type { FileGalleryContent } from "@/components/files/FileGallery";
import { RETENTION_DAYS } from "@/constants/limits";
import { useConfirmation } from "@/context/ConfirmationContext";
import { useSync } from "@/context/SyncContext";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useFileGallery } from "@/hooks/files/useFileGallery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import {
  findIncidentDetail,
  type IncidentDetail,
} from "@/services/incidents/incidentDetail";
import { deleteRecord } from "@/services/sync/localWrites";
import { showErrorToast } from "@/services/toasts";

import { useIncidentRestoration } from "./useIncidentRestoration";

type IncidentDetailState = {
  query: UseQueryResult<IncidentDetail | null>;
  gallery: FileGalleryContent;
  isEditable: boolean;
  handleBack: () => void;
  handleEdit: () => void;
  handleDelete: () => void;
  handleRestore: () => void;
  handleRetry: () => void;
  handleDocumentPress: (documentId: string) => void;
  handleRevisionPress: (revisionId: string) => void;
};

export function useIncidentDetail(incidentId: string): IncidentDetailState {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { syncNow, retryUpload } = useSync();
  const restoreIncident = useIncidentRestoration();
  const query = useLocalQuery(["incidentDetail", incidentId], (database) =>
    findIncidentDetail(database, incidentId),
  );
  const gallery = useFileGallery(query.data?.attachments ?? []);
  const deleteMutation = useLocalMutation((context) =>
    deleteRecord(context, "incident", incidentId),
  );

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this incident?",
      message: `You can restore it from Recently deleted for ${RETENTION_DAYS} days. After that it's deleted for good, with its history and files.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(undefined, {
      onSuccess() {
        toast.success("Moved to Recently deleted");
        navigation.goBack();
      },
    });
  }

  function handleRetry(): void {
    const failedAttachments = gallery.files.filter(
      ({ uploadState }) => uploadState === "failed",
    );
    for (const { id } of failedAttachments) retryUpload(id);
    syncNow().catch(showErrorToast);
  }

  return {
    query,
    gallery,
    isEditable: query.data?.incident.deletedAt === null,
    handleBack: navigation.goBack,
    handleEdit: () => navigation.navigate("IncidentEditor", { incidentId }),
    handleDelete,
    handleRestore: () => restoreIncident(incidentId),
    handleRetry,
    handleDocumentPress: (documentId) =>
      navigation.push("DocumentDetail", { documentId }),
    handleRevisionPress: (revisionId) =>
      navigation.navigate("IncidentRevision", { incidentId, revisionId }),
  };
}
