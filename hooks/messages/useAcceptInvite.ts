import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { type Control, useForm } from "react-hook-form";
import { z } from "zod";

import { useIsOnline } from "@/context/ConnectivityContext";
import { useSession } from "@/context/SessionContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { inviteCodeSchema } from "@/domain/messages/invites";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { getErrorMessage } from "@/services/api/errorMessages";
import { acceptInvite, previewInvite } from "@/services/api/generated";
import { storeConversation } from "@/services/messages/archive";
import type { InviteCodeRequest, InvitePreview } from "@/types/api";

const codeFormSchema = z.object({ code: inviteCodeSchema });

type AcceptInvite = {
  control: Control<InviteCodeRequest>;
  /** Set once the server has checked the code. Nothing is accepted before `handleAccept`. */
  preview: InvitePreview | undefined;
  userEmail: string;
  acceptErrorMessage: string | null;
  isOnline: boolean;
  isSubmitting: boolean;
  handleContinue: () => void;
  handleAccept: () => void;
  handleBack: () => void;
};

export function useAcceptInvite(initialCode: string): AcceptInvite {
  const workspace = useWorkspace();
  const { client } = workspace.api;
  const { user } = useSession();
  const isOnline = useIsOnline();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: initialCode },
  });
  const codeCheck = useMutation({
    mutationFn: async (body: InviteCodeRequest) =>
      (await previewInvite({ client, body })).data,
    onError: (error) =>
      form.setError("code", { message: getErrorMessage(error) }),
  });
  const acceptance = useMutation({
    mutationFn: async (body: InviteCodeRequest) =>
      (await acceptInvite({ client, body })).data,
    onSuccess: (conversation) => storeConversation(workspace, conversation),
  });

  return {
    control: form.control,
    preview: codeCheck.data,
    userEmail: user.email,
    acceptErrorMessage: acceptance.error && getErrorMessage(acceptance.error),
    isOnline,
    isSubmitting: codeCheck.isPending || acceptance.isPending,
    handleContinue: form.handleSubmit((body) => codeCheck.mutate(body)),
    handleAccept: form.handleSubmit((body) =>
      acceptance.mutate(body, {
        onSuccess: ({ id }) =>
          navigation.replace("Thread", { conversationId: id }),
      }),
    ),
    handleBack: navigation.goBack,
  };
}
