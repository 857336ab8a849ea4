import { useAdapters } from "@/context/AdaptersContext";
import { useIsInCall } from "@/context/CallContext";
import { useConfirmation } from "@/context/ConfirmationContext";
import { useIsOnline } from "@/context/ConnectivityContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import type { PendingRecording } from "@/domain/voice/recording";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { showErrorToast } from "@/services/toasts";
import { deletePendingRecording } from "@/services/voice/pendingRecordings";

import {
  type MicrophonePermission,
  useMicrophonePermission,
} from "./useMicrophonePermission";
import { usePendingRecordings } from "./usePendingRecordings";
import { type RecorderState, useRecorder } from "./useRecorder";
import { type StructuringState, useStructuring } from "./useStructuring";

type VoiceLogState = {
  isOnline: boolean;
  isInCall: boolean;
  permission: MicrophonePermission;
  recorder: RecorderState;
  structuring: StructuringState;
  pendingRecordings: PendingRecording[];
  handlePlay: (recording: PendingRecording) => void;
  handleDelete: (recording: PendingRecording) => void;
  handleSettingsOpen: () => void;
  handleManualEntry: () => void;
  handleBack: () => void;
};

export function useVoiceLog(): VoiceLogState {
  const { system } = useAdapters();
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const isInCall = useIsInCall();
  const permission = useMicrophonePermission();
  const structuring = useStructuring();
  const recorder = useRecorder(structuring.handleStart);
  const pendingRecordings = usePendingRecordings();
  const isIdle =
    !recorder.isRecording && !recorder.isBusy && !structuring.isActive;

  return {
    isOnline,
    isInCall,
    permission,
    recorder,
    structuring,
    pendingRecordings: isIdle ? pendingRecordings : [],
    handlePlay: ({ file }) =>
      navigation.navigate("FileViewer", { files: [file], initialIndex: 0 }),
    async handleDelete(recording) {
      const isConfirmed = await requestConfirmation({
        title: "Delete this recording?",
        message: "It isn't part of an incident, so it can't be restored.",
        confirmLabel: "Delete",
        isDestructive: true,
      });
      if (isConfirmed)
        await deletePendingRecording(workspace, recording).catch(
          showErrorToast,
        );
    },
    handleSettingsOpen: () => system.openAppSettings().catch(showErrorToast),
    handleManualEntry: () => navigation.replace("IncidentEditor"),
    handleBack: navigation.goBack,
  };
}
