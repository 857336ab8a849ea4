import { useEffect } from "react";

import { useInviteLink } from "@/context/InviteLinkContext";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";

export function useInviteLinkNavigation(): void {
  const navigation = useAppNavigation();
  const { pendingCode, clearPendingCode } = useInviteLink();

  useEffect(() => {
    if (!pendingCode) return;
    navigation.navigate("AcceptInvite", { code: pendingCode });
    clearPendingCode();
  }, [navigation, pendingCode, clearPendingCode]);
}
