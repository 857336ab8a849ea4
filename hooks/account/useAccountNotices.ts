import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useSocket } from "@/context/SocketContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import {
  dismissAccountNotice,
  listAccountNotices,
} from "@/services/api/generated";
import { logError } from "@/services/logger";
import type { AccountNoticeResponse } from "@/types/api";

/** Queries whose key starts with this value run again after a new sign-in or a reconnection. */
export const ACCOUNT_QUERY_KEY = "account";

type AccountNoticesState = {
  notices: AccountNoticeResponse[];
  handleAcknowledge: () => void;
  handleReview: () => void;
};

export function useAccountNotices(): AccountNoticesState {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { client } = useWorkspace().api;
  const { socket } = useSocket();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const { data: storedNotices = [] } = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, "notices"],
    queryFn: async () => (await listAccountNotices({ client })).data,
  });
  const notices = storedNotices.filter(({ id }) => !dismissedIds.includes(id));

  useEffect(
    () =>
      socket.frames.subscribe(({ type }) => {
        if (type === "session.new" || type === "auth.ok")
          void queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
      }),
    [socket, queryClient],
  );

  // A notice whose dismissal fails is shown again at the next launch.
  function dismissNotices(): void {
    setDismissedIds(storedNotices.map(({ id }) => id));
    for (const { id } of notices) {
      dismissAccountNotice({ client, path: { id } }).catch((error) =>
        logError("dismissAccountNotice", error),
      );
    }
  }

  return {
    notices,
    handleAcknowledge: dismissNotices,
    handleReview() {
      dismissNotices();
      navigation.navigate("Devices");
    },
  };
}
