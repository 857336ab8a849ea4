import { useMutation, type UseQueryResult } from "@tanstack/react-query";

import { useIsOnline } from "@/context/ConnectivityContext";
import { useSync } from "@/context/SyncContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import {
  getErrorCodeMessage,
  getErrorMessage,
} from "@/services/api/errorMessages";
import type { Database } from "@/services/database/database";
import { findChild } from "@/services/database/queries/family";
import { findRecord } from "@/services/database/recordTables";
import { listUnsyncedRecords } from "@/services/sync/unsyncedRecords";
import type { UploadProgress } from "@/types/files";
import type { RecordKey, UnsyncedItem } from "@/types/sync";

import { useHasSynced } from "./useHasSynced";
import { useSyncError, useSyncSummary } from "./useSyncSummary";
import { useUploadProgress } from "./useUploadProgress";

const MAX_LISTED_ITEM_COUNT = 50;

type SyncStatusState = {
  query: UseQueryResult<UnsyncedItem[]>;
  unsyncedCount: number;
  uploadProgress: UploadProgress;
  hasSynced: boolean;
  isOnline: boolean;
  isBackingUp: boolean;
  errorMessage: string | null;
  handleBack: () => void;
  handleBackUp: () => void;
  handleOpen: (record: RecordKey) => void;
};

function getRecordTitle(
  database: Database,
  { entityType, id }: RecordKey,
): string {
  const row = findRecord(database, entityType, id);
  if (!row) return "";
  if ("categoryId" in row)
    return getRecordTitle(database, {
      entityType: "category",
      id: row.categoryId,
    });
  if ("fileName" in row) return row.fileName;
  if ("title" in row) return row.title;
  return "label" in row ? row.label : row.name;
}

function listUnsyncedItems(database: Database): UnsyncedItem[] {
  return listUnsyncedRecords(database)
    .slice(0, MAX_LISTED_ITEM_COUNT)
    .map(({ errorCode, ...key }) => ({
      ...key,
      title: getRecordTitle(database, key),
      errorMessage: errorCode && getErrorCodeMessage(errorCode),
    }));
}

export function useSyncStatus(): SyncStatusState {
  const navigation = useAppNavigation();
  const { database } = useWorkspace();
  const syncError = useSyncError();
  // A failure is shown through syncError.
  const backup = useMutation({ mutationFn: useSync().backUpNow });

  function handleOpen({ entityType, id }: RecordKey): void {
    switch (entityType) {
      case "incident":
        return navigation.navigate("IncidentDetail", { incidentId: id });
      case "category":
        return navigation.navigate("CategoryEditor", {
          category: findRecord(database, entityType, id),
        });
      case "child":
        return navigation.navigate("ChildEditor", {
          child: findChild(database, id),
        });
      case "contact":
        return navigation.navigate("ContactEditor", {
          contact: findRecord(database, entityType, id),
        });
      case "document":
        return navigation.navigate("DocumentEditor", {
          document: findRecord(database, entityType, id),
        });
      case "key_info":
        return navigation.navigate("KeyInfoEditor", {
          keyInfo: findRecord(database, entityType, id),
        });
      case "calendar_event": {
        const event = findRecord(database, entityType, id);
        return event && navigation.navigate("EventEditor", { event });
      }
      case "attachment": {
        const attachment = findRecord(database, entityType, id);
        return (
          attachment &&
          handleOpen({
            entityType: attachment.ownerType,
            id: attachment.ownerId,
          })
        );
      }
    }
  }

  return {
    query: useLocalQuery(["unsyncedItems"], listUnsyncedItems),
    unsyncedCount: useSyncSummary().unsyncedCount,
    uploadProgress: useUploadProgress(),
    hasSynced: useHasSynced(),
    isOnline: useIsOnline(),
    isBackingUp: backup.isPending,
    errorMessage: syncError ? getErrorMessage(syncError) : null,
    handleBack: navigation.goBack,
    handleBackUp: () => backup.mutate(),
    handleOpen,
  };
}
