import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { type Control, useForm } from "react-hook-form";
import { z } from "zod";

import { useIsOnline } from "@/context/ConnectivityContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { emailSchema } from "@/domain/fieldSchemas";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { getErrorMessage } from "@/services/api/errorMessages";
import { createInvite } from "@/services/api/generated";
import type { InviteRequest } from "@/types/api";

import { INVITES_QUERY_KEY } from "./useConversationList";

const inviteSchema = z.object({ email: emailSchema });

type InviteForm = {
  control: Control<InviteRequest>;
  isOnline: boolean;
  isCreating: boolean;
  handleCreate: () => void;
  handleBack: () => void;
};

export function useInviteForm(): InviteForm {
  const { api } = useWorkspace();
  const isOnline = useIsOnline();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { email: "" },
  });
  const creation = useMutation({
    mutationFn: (body: InviteRequest) =>
      createInvite({ client: api.client, body }),
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: [INVITES_QUERY_KEY] }),
    onError: (error) =>
      form.setError("email", { message: getErrorMessage(error) }),
  });

  return {
    control: form.control,
    isOnline,
    isCreating: creation.isPending,
    handleCreate: form.handleSubmit((body) =>
      creation.mutate(body, {
        onSuccess: ({ data: invite }) =>
          navigation.replace("InviteDetail", { invite }),
      }),
    ),
    handleBack: navigation.goBack,
  };
}
