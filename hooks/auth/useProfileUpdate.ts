import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useSessionState } from "@/context/SessionContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { updateProfile } from "@/services/api/generated";
import type { ProfileUpdate } from "@/types/api";

export function useProfileUpdate(): UseMutationResult<
  void,
  Error,
  ProfileUpdate
> {
  const { api } = useWorkspace();
  const { storeSession } = useSessionState();
  return useMutation({
    async mutationFn(body: ProfileUpdate) {
      const { data: user } = await updateProfile({ client: api.client, body });
      await storeSession({ token: api.token, user });
    },
  });
}
