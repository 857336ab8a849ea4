import type { Confirmation } from "@/components/ConfirmationSheet";
import { useConfirmation } from "@/context/ConfirmationContext";
import { useSessionState } from "@/context/SessionContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { formatCount } from "@/domain/formatting";
import { countLocalOnlyItems } from "@/services/account/localOnlyItems";
import { showErrorToast } from "@/services/toasts";

function buildConfirmation(unsyncedCount: number): Confirmation {
  if (unsyncedCount === 0) {
    return {
      title: "Sign out?",
      message:
        "Your records and files will be removed from this phone. They're backed up, and come back when you sign in.",
      confirmLabel: "Sign out of this phone",
    };
  }
  return {
    title: "Not everything is backed up",
    message: `Signing out now permanently deletes ${formatCount(unsyncedCount, "item")} that only this phone has. Stay signed in until everything is saved and backed up.`,
    confirmLabel: "Delete and sign out",
    cancelLabel: "Stay signed in",
    isDestructive: true,
  };
}

/** Returns a function that asks for confirmation, then signs out. */
export function useSignOut(): () => void {
  const { database } = useWorkspace();
  const { signOut } = useSessionState();
  const requestConfirmation = useConfirmation();

  async function confirmSignOut(): Promise<void> {
    const unsyncedCount = countLocalOnlyItems(database);
    if (await requestConfirmation(buildConfirmation(unsyncedCount)))
      await signOut();
  }

  return () => confirmSignOut().catch(showErrorToast);
}
