import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useCallSession } from "@/context/CallContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import {
  MAX_RECORDING_DURATION_MS,
  type PendingRecording,
  toMeterLevel,
} from "@/domain/voice/recording";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { logError } from "@/services/logger";
import {
  type RecordingSession,
  startRecordingSession,
} from "@/services/voice/recordingSession";

const STATUS_INTERVAL_MS = 100;
const METER_BAR_COUNT = 28;
const INITIAL_PROGRESS = {
  durationMs: 0,
  levels: Array<number>(METER_BAR_COUNT).fill(0),
};

type StopReason = "finished" | "interrupted";

export type RecorderState = {
  isRecording: boolean;
  /** The microphone is opening, or the recording is being stored. */
  isBusy: boolean;
  durationMs: number;
  /** Recent input levels from 0 to 1, oldest first. */
  levels: number[];
  hasStartFailed: boolean;
  hasSaveFailed: boolean;
  wasInterrupted: boolean;
  handleStart: () => void;
  handleStop: () => void;
  handleSaveRetry: () => void;
};

/** An interrupted recording is stored without a call to `onFinished`. */
export function useRecorder(
  onFinished: (recording: PendingRecording) => void,
): RecorderState {
  const { recorder, security, system } = useAdapters();
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const callSession = useCallSession();
  const [activeSession, setActiveSession] = useState<RecordingSession | null>(
    null,
  );
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  const startMutation = useMutation({
    async mutationFn() {
      // iOS suppresses haptics while the microphone is open.
      system.playHaptic("impact");
      const isCancelled = (): boolean => !navigation.isFocused();
      setActiveSession(
        await startRecordingSession(workspace, recorder, isCancelled),
      );
    },
    onError: (error) => logError("startRecording", error),
  });

  const saveMutation = useMutation({
    mutationFn: ({
      session,
    }: {
      session: RecordingSession;
      reason: StopReason;
    }) => session.saveRecording(),
  });

  function saveSession(
    session: RecordingSession | null | undefined,
    reason: StopReason,
  ): void {
    if (!session) return;
    setActiveSession(null);
    saveMutation.mutate(
      { session, reason },
      {
        onSuccess(recording) {
          setProgress(INITIAL_PROGRESS);
          system.playHaptic("success");
          if (reason === "finished") onFinished(recording);
        },
      },
    );
  }

  const handleInterruption = useEffectEvent(() =>
    saveSession(activeSession, "interrupted"),
  );

  const updateProgress = useEffectEvent(() => {
    const status = activeSession?.readStatus();
    if (!status) return;
    const { durationMs, levelDecibels, isInterrupted } = status;
    setProgress({
      durationMs,
      levels: [...progress.levels.slice(1), toMeterLevel(levelDecibels)],
    });
    // On iOS, even the ringtone switches the audio session to a category without input.
    const hasCall = callSession !== null && callSession.state.phase !== "ended";
    if (isInterrupted || hasCall) saveSession(activeSession, "interrupted");
    else if (durationMs >= MAX_RECORDING_DURATION_MS)
      saveSession(activeSession, "finished");
  });

  useEffect(() => {
    if (!activeSession) return;
    const statusTimer = setInterval(() => updateProgress(), STATUS_INTERVAL_MS);
    // expo-audio would pause in the background and resume later, which leaves an unmarked gap in the audio.
    const unsubscribe = security.subscribeToForeground((isForeground) => {
      if (!isForeground) handleInterruption();
    });
    return () => {
      clearInterval(statusTimer);
      unsubscribe();
      // Keeps the audio if the screen closes during the recording.
      activeSession
        .saveRecording()
        .catch((error) => logError("saveRecording", error));
    };
  }, [activeSession, security]);

  return {
    ...progress,
    isRecording: activeSession !== null,
    isBusy: startMutation.isPending || saveMutation.isPending,
    hasStartFailed: startMutation.isError,
    hasSaveFailed: saveMutation.isError,
    wasInterrupted:
      saveMutation.isSuccess && saveMutation.variables.reason === "interrupted",
    handleStart: () => startMutation.mutate(),
    handleStop: () => saveSession(activeSession, "finished"),
    handleSaveRetry: () =>
      saveSession(saveMutation.variables?.session, "finished"),
  };
}
