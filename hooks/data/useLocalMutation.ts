import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useWorkspace } from "@/context/WorkspaceContext";
import type { WriteContext } from "@/services/sync/localWrites";
import { showErrorToast } from "@/services/toasts";
import { runLocalWrite } from "@/services/workspace";

/** Runs `write` in one transaction, and shows a toast if it fails. */
export function useLocalMutation<Result, Variables = void>(
  write: (context: WriteContext, variables: Variables) => Result,
): UseMutationResult<Result, Error, Variables> {
  const workspace = useWorkspace();
  return useMutation<Result, Error, Variables>({
    mutationFn: async (variables: Variables) =>
      runLocalWrite(workspace, (context) => write(context, variables)),
    onError: showErrorToast,
  });
}
