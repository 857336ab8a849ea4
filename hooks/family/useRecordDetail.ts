import type { Confirmation } from "@/components/ConfirmationSheet";
import type { RecordDetailState } from "@/components/family/RecordDetailScreen";
import { useConfirmation } from "@/context/ConfirmationContext";
import { useLocalMutation } from "@/hooks/data/useLocalMutation";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import type { Database } from "@/services/database/database";
import { deleteRecord, restoreRecord } from "@/services/sync/localWrites";

type RecordDetailOptions<Item> = {
  entityType: "child" | "contact" | "document";
  recordId: string;
  findRecord: (database: Database, recordId: string) => Item | undefined;
  deleteConfirmation: Confirmation;
};

export function useRecordDetail<Item>({
  entityType,
  recordId,
  findRecord,
  deleteConfirmation,
}: RecordDetailOptions<Item>): Omit<RecordDetailState<Item>, "handleEdit"> {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const query = useLocalQuery(
    ["recordDetail", entityType, recordId],
    (database): Item | null => findRecord(database, recordId) ?? null,
  );
  const deletion = useLocalMutation((context) =>
    deleteRecord(context, entityType, recordId),
  );
  const restoration = useLocalMutation((context) =>
    restoreRecord(context, entityType, recordId),
  );

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...deleteConfirmation,
      isDestructive: true,
    });
    if (isConfirmed)
      deletion.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return {
    query,
    handleBack: navigation.goBack,
    handleDelete,
    handleRestore: () => restoration.mutate(),
  };
}
