import { useMutation } from "@tanstack/react-query";

import { useConfirmation } from "@/context/ConfirmationContext";
import { useSync } from "@/context/SyncContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { formatCount } from "@/domain/formatting";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { logError } from "@/services/logger";
import { listUnsyncedRecords } from "@/services/sync/unsyncedRecords";
import { showErrorToast } from "@/services/toasts";

/** Syncs before `sendRequest`, and asks first if something has still not reached the server. */
export function useSyncedRequest<Result>(
  sendRequest: () => Promise<Result>,
  onSent?: (result: Result) => void,
): { isPending: boolean; startRequest: () => void } {
  const navigation = useAppNavigation();
  const { database } = useWorkspace();
  const { backUpNow } = useSync();
  const requestConfirmation = useConfirmation();

  const mutation = useMutation({
    async mutationFn() {
      // The count below tells the user what a failed sync left behind.
      await backUpNow().catch((error) => logError("syncBeforeRequest", error));
      if (!navigation.isFocused()) return null;
      const unsyncedCount = listUnsyncedRecords(database).length;
      const isConfirmed =
        unsyncedCount === 0 ||
        (await requestConfirmation({
          title: "Not everything is backed up",
          message: `${formatCount(unsyncedCount, "item")} on this phone couldn't be backed up just now. Anything that isn't backed up will be missing from the file.`,
          confirmLabel: "Continue anyway",
        }));
      return isConfirmed ? sendRequest() : null;
    },
    onError: showErrorToast,
  });

  return {
    isPending: mutation.isPending,
    startRequest: () =>
      mutation.mutate(undefined, {
        onSuccess: (result) => result && onSent?.(result),
      }),
  };
}
