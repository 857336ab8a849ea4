import { useFormState } from "react-hook-form";
import { toast } from "sonner-native";

import { useIsOnline } from "@/context/ConnectivityContext";
import { useSession, useSessionState } from "@/context/SessionContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { formatDate } from "@/domain/formatting";
import {
  type EmailVerification,
  useEmailVerification,
} from "@/hooks/auth/useEmailVerification";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { deleteAccount, requestDeletionCode } from "@/services/api/generated";

const CONFIRMATION_DURATION_MS = 15_000;

type DeleteAccountState = {
  email: string;
  isOnline: boolean;
  verification: EmailVerification;
  requestErrorMessage: string | undefined;
  handleExport: () => void;
  handleBack: () => void;
};

export function useDeleteAccount(): DeleteAccountState {
  const navigation = useAppNavigation();
  const { client } = useWorkspace().api;
  const { user } = useSession();
  const { suspendSession } = useSessionState();
  const isOnline = useIsOnline();
  const verification = useEmailVerification({
    initialEmail: user.email,
    sendCode: () => requestDeletionCode({ client }),
    async submitCode({ code }) {
      const { data } = await deleteAccount({ client, body: { code } });
      // Local records stay until the erasure, so that cancelling it loses no unsynced record.
      await suspendSession();
      toast.success(
        `Your account will be erased on ${formatDate(data.erasesAt, "date")}. Sign in before then to keep it.`,
        { duration: CONFIRMATION_DURATION_MS },
      );
    },
  });
  const { errors } = useFormState({ control: verification.emailControl });
  return {
    email: user.email,
    isOnline,
    verification,
    requestErrorMessage: errors.email?.message,
    handleExport: () => navigation.navigate("DataExport"),
    handleBack: navigation.goBack,
  };
}
