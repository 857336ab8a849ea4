import { toast } from "sonner-native";

import { useIsOnline } from "@/context/ConnectivityContext";
import { useSession, useSessionState } from "@/context/SessionContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import {
  type EmailVerification,
  useEmailVerification,
} from "@/hooks/auth/useEmailVerification";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { changeEmail, requestEmailChangeCode } from "@/services/api/generated";

type ChangeEmailState = {
  currentEmail: string;
  isOnline: boolean;
  verification: EmailVerification;
  handleBack: () => void;
};

export function useChangeEmail(): ChangeEmailState {
  const navigation = useAppNavigation();
  const { client } = useWorkspace().api;
  const { token, user } = useSession();
  const { storeSession } = useSessionState();
  const isOnline = useIsOnline();
  const verification = useEmailVerification({
    sendCode: (email) => requestEmailChangeCode({ client, body: { email } }),
    async submitCode(body) {
      const { data: changedUser } = await changeEmail({ client, body });
      await storeSession({ token, user: changedUser });
      toast.success("Your email has been changed.");
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return {
    currentEmail: user.email,
    isOnline,
    verification,
    handleBack: navigation.goBack,
  };
}
