import { useEffect } from "react";

import { MAX_ATTACHMENT_COUNT } from "@/constants/limits";
import { useAdapters } from "@/context/AdaptersContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import type { SharedContent } from "@/services/device/media/types";
import { importPickedFiles } from "@/services/incidents/pickedFiles";
import { recoverDrafts } from "@/services/incidents/recoverDrafts";
import { showErrorToast } from "@/services/toasts";

// On Android, expo-share-intent reports a shared text/plain file without the file.
const NO_SHARED_FILE_MESSAGE =
  "No file came with what you shared. To attach one, save it on this phone and add it under Evidence.";

/** Opens the editor for each unsaved draft at launch, and for content that another app shares. */
export function useIncidentEntryPoints(): void {
  const workspace = useWorkspace();
  const { media } = useAdapters();
  const navigation = useAppNavigation();

  useEffect(() => {
    async function openDrafts(): Promise<void> {
      for (const incidentId of await recoverDrafts(workspace, media))
        navigation.push("IncidentEditor", { incidentId, isRestored: true });
    }
    openDrafts().catch(showErrorToast);
  }, [workspace, media, navigation]);

  useEffect(() => {
    async function openSharedContent(content: SharedContent): Promise<void> {
      const { files, errorMessage } = await importPickedFiles(
        workspace,
        media,
        content.files,
        MAX_ATTACHMENT_COUNT,
      );
      navigation.push("IncidentEditor", {
        prefill: {
          files,
          fields: { notes: content.text },
          errorMessage:
            content.files.length === 0 ? NO_SHARED_FILE_MESSAGE : errorMessage,
          isDateUnknown: true,
        },
      });
    }
    return media.subscribeToSharedContent((content) =>
      openSharedContent(content).catch(showErrorToast),
    );
  }, [workspace, media, navigation]);
}
