import { useEffect, useRef, useState } from "react";

import type { ComposerProps } from "@/components/messages/Composer";
import { useSocket } from "@/context/SocketContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { longTextSchema } from "@/domain/fieldSchemas";
import { describeCallRestriction } from "@/domain/messages/messageWording";
import { useFilePicker } from "@/hooks/files/useFilePicker";
import { useThumbnailUri } from "@/hooks/files/useThumbnailUris";
import {
  deleteLocalFile,
  EMPTY_DRAFT,
  loadDraft,
  saveDraft,
} from "@/services/messages/drafts";
import { showErrorToast } from "@/services/toasts";
import type { ImportedFile } from "@/types/files";
import type { Conversation, MessageDraft } from "@/types/messages";

export function useComposer(
  conversation: Conversation,
  onSent: () => void,
): ComposerProps {
  const conversationId = conversation.id;
  const workspace = useWorkspace();
  const { isConnected, messageSender } = useSocket();
  const [draft, setDraft] = useState(() =>
    loadDraft(workspace.database, conversationId),
  );
  const sentDraftRef = useRef<MessageDraft>(null);
  const { body, file } = draft;
  const thumbnailUri = useThumbnailUri(file);
  const errorMessage = longTextSchema.safeParse(body.trim()).error?.issues[0]
    .message;

  useEffect(() => {
    try {
      saveDraft(workspace.database, conversationId, draft);
    } catch (error) {
      showErrorToast(error);
    }
  }, [workspace, conversationId, draft]);

  function replaceFile(nextFile: ImportedFile | null): void {
    deleteLocalFile(workspace, file);
    setDraft((current) => ({ ...current, file: nextFile }));
  }

  const { openPicker, isImporting } = useFilePicker({
    title: "Attach to message",
    maxCount: 1,
    onFilesPicked: ([pickedFile]) => replaceFile(pickedFile),
  });

  function handleSend(): void {
    // A second tap can arrive before the render that disables the button, and a message cannot be deleted.
    if (sentDraftRef.current === draft) return;
    try {
      messageSender.sendDraft(conversationId, draft);
      sentDraftRef.current = draft;
      setDraft(EMPTY_DRAFT);
      onSent();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    body,
    file,
    thumbnailUri,
    errorMessage,
    notice: describeCallRestriction(conversation),
    isImporting,
    canSend:
      isConnected &&
      !isImporting &&
      !errorMessage &&
      (body.trim() !== "" || file !== null),
    onBodyChange: (nextBody) =>
      setDraft((current) => ({ ...current, body: nextBody })),
    onAttach: openPicker,
    onRemoveFile: () => replaceFile(null),
    onSend: handleSend,
  };
}
