import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useConfirmation } from "@/context/ConfirmationContext";
import { useIsOnline } from "@/context/ConnectivityContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { listSessions, revokeSession } from "@/services/api/generated";
import { showErrorToast } from "@/services/toasts";
import type { SessionResponse } from "@/types/api";

import { ACCOUNT_QUERY_KEY } from "./useAccountNotices";
import { useSignOut } from "./useSignOut";

type DevicesState = {
  query: UseQueryResult<SessionResponse[]>;
  isOnline: boolean;
  handleSignOut: (session: SessionResponse) => void;
  handleEmailChange: () => void;
  handleBack: () => void;
};

export function useDevices(): DevicesState {
  const navigation = useAppNavigation();
  const { client } = useWorkspace().api;
  const requestConfirmation = useConfirmation();
  const confirmSignOut = useSignOut();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, "sessions"],
    queryFn: async () => (await listSessions({ client })).data,
  });
  const revocation = useMutation({
    mutationFn: (id: string) => revokeSession({ client, path: { id } }),
    onError: showErrorToast,
    onSettled: () => query.refetch(),
  });

  async function confirmRevocation(session: SessionResponse): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Sign out ${session.deviceName}?`,
      message:
        "It loses access to your account now, and hides your records the next time it connects.",
      confirmLabel: "Sign out device",
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate(session.id);
  }

  return {
    query,
    isOnline,
    handleSignOut: (session) =>
      session.isCurrent ? confirmSignOut() : confirmRevocation(session),
    handleEmailChange: () => navigation.navigate("ChangeEmail"),
    handleBack: navigation.goBack,
  };
}
