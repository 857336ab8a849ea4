import { StackActions } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import { useIsOnline } from "@/context/ConnectivityContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import type { StructuringResult } from "@/domain/voice/incidentPrefill";
import type { PendingRecording } from "@/domain/voice/recording";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { showErrorToast } from "@/services/toasts";
import { moveRecordingToDraft } from "@/services/voice/pendingRecordings";
import { structureRecording } from "@/services/voice/structureRecording";

export type StructuringState = {
  isActive: boolean;
  /** From 0 to 1. At 1, the server is processing the recording. */
  uploadFraction: number;
  handleStart: (recording: PendingRecording) => void;
  handleSkip: () => void;
};

/** Sends a recording for structuring, then replaces the current screen with the incident editor. */
export function useStructuring(): StructuringState {
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [activeRecording, setActiveRecording] =
    useState<PendingRecording | null>(null);
  const [uploadFraction, setUploadFraction] = useState(0);

  function openEditor(
    recording: PendingRecording,
    result: StructuringResult,
  ): void {
    setActiveRecording(null);
    try {
      const incidentId = moveRecordingToDraft(workspace, recording, result);
      navigation.dispatch({
        ...StackActions.replace("IncidentEditor", { incidentId }),
        // Without `target`, the action replaces the top screen, which a link or a shared file may have opened.
        target: navigation.getState().key,
      });
    } catch (error) {
      showErrorToast(error);
    }
  }

  const handleResult = useEffectEvent(openEditor);

  useEffect(() => {
    if (!activeRecording) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    void structureRecording(workspace, activeRecording, {
      signal,
      onUploadProgress: setUploadFraction,
    }).then((result) => {
      if (!signal.aborted) handleResult(activeRecording, result);
    });
    return () => abortController.abort();
  }, [activeRecording, workspace]);

  return {
    isActive: activeRecording !== null,
    uploadFraction,
    handleStart(recording) {
      setUploadFraction(0);
      if (isOnline) setActiveRecording(recording);
      else openEditor(recording, {});
    },
    handleSkip() {
      if (activeRecording) openEditor(activeRecording, {});
    },
  };
}
