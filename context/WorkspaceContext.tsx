import { useQuery, useQueryClient } from "@tanstack/react-query";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
} from "react";

import { ErrorState } from "@/components/ErrorState";
import { LoadingState } from "@/components/LoadingState";
import { createApiClient } from "@/services/api/client";
import type { AppError } from "@/services/api/errors";
import { openWorkspace } from "@/services/session/openWorkspace";
import { showErrorToast } from "@/services/toasts";
import type { Workspace } from "@/services/workspace";

import { useAdapters } from "./AdaptersContext";
import { useSession, useSessionState } from "./SessionContext";
import { useRequiredContext } from "./useRequiredContext";

/** Queries whose key starts with this value run again after each database change. */
export const LOCAL_QUERY_KEY = "local";

const WorkspaceContext = createContext<Workspace | null>(null);

export function WorkspaceProvider({ children }: PropsWithChildren): ReactNode {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const { token, user } = useSession();
  const { suspendSession, signOut } = useSessionState();

  function handleUnauthenticated(error: AppError): void {
    const endSession =
      error.code === "account_erased" ? signOut : suspendSession;
    endSession().catch(showErrorToast);
  }

  const {
    data: workspace,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["workspace"],
    queryFn: () => {
      const client = createApiClient(adapters.server, {
        token,
        onUnauthenticated: handleUnauthenticated,
      });
      return openWorkspace(adapters, user.id, {
        client,
        url: adapters.server.url,
        token,
      });
    },
    staleTime: "static",
    structuralSharing: false,
  });

  useEffect(
    () =>
      workspace?.databaseChanges.subscribe(() =>
        queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] }),
      ),
    [workspace, queryClient],
  );

  if (isError) {
    return (
      <ErrorState
        title="Your records couldn't be opened"
        message="Nothing has been changed or deleted. Check that this phone has free space, then try again."
        onRetry={refetch}
      />
    );
  }
  if (!workspace) return <LoadingState />;
  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, "WorkspaceContext");
}
