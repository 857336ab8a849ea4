import { usePreventRemove } from "@react-navigation/native";
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { type RefObject, useEffect, useRef, useState } from "react";

import { MAX_FILE_SIZE_BYTES } from "@/constants/limits";
import { useAdapters } from "@/context/AdaptersContext";
import { useIsInCall } from "@/context/CallContext";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import type { VideoCameraHandle } from "@/services/device/media/types";
import { Emitter } from "@/services/emitter";
import { showErrorToast } from "@/services/toasts";
import type { PickedFile } from "@/types/files";

// The encoder writes buffered frames and the index after it reaches the limit.
const FINALIZATION_MARGIN_BYTES = 2 * 1024 * 1024;
const MAX_RECORDING_SIZE_BYTES =
  MAX_FILE_SIZE_BYTES - FINALIZATION_MARGIN_BYTES;

// Route parameters must be serializable, so the result cannot return through a callback parameter.
const captureResults = new Emitter<PickedFile[]>();

/** Resolves when the VideoCapture screen finishes: with its clip, or with no files. */
export function waitForVideoCapture(): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const unsubscribe = captureResults.subscribe((files) => {
      unsubscribe();
      resolve(files);
    });
  });
}

type VideoCaptureState = {
  cameraRef: RefObject<VideoCameraHandle | null>;
  microphonePermissionQuery: UseQueryResult<boolean>;
  cameraState: "starting" | "ready" | "failed";
  isRecording: boolean;
  isInCall: boolean;
  handleCameraReady: () => void;
  handleCameraError: () => void;
  handleRetry: () => void;
  handleRecord: () => void;
  handleStop: () => void;
  handleClose: () => void;
};

export function useVideoCapture(): VideoCaptureState {
  const { media, system } = useAdapters();
  const navigation = useAppNavigation();
  const isInCall = useIsInCall();
  const cameraRef = useRef<VideoCameraHandle>(null);
  const [cameraState, setCameraState] =
    useState<VideoCaptureState["cameraState"]>("starting");
  const microphonePermissionQuery = useQuery({
    queryKey: ["videoMicrophonePermission"],
    queryFn: () => media.requestPermission("microphone"),
    staleTime: Infinity,
  });
  const {
    data: clip,
    isPending: isRecording,
    mutate: startRecording,
  } = useMutation({
    mutationFn: (camera: VideoCameraHandle) =>
      camera.recordVideo(MAX_RECORDING_SIZE_BYTES),
    onError: showErrorToast,
  });

  function handleRecord(): void {
    system.playHaptic("impact");
    if (cameraRef.current) startRecording(cameraRef.current);
  }

  function handleStop(): void {
    cameraRef.current?.stopRecording();
  }

  // Leaving during a recording stops it, so that the clip is kept.
  usePreventRemove(isRecording, handleStop);

  // The clip would otherwise include the call's audio.
  useEffect(() => {
    if (isInCall) cameraRef.current?.stopRecording();
  }, [isInCall]);

  useEffect(() => {
    if (!clip) return;
    captureResults.emit([clip]);
    navigation.goBack();
  }, [clip, navigation]);
  useEffect(() => () => captureResults.emit([]), []);

  return {
    cameraRef,
    microphonePermissionQuery,
    cameraState,
    isRecording,
    isInCall,
    handleCameraReady: () => setCameraState("ready"),
    handleCameraError: () => setCameraState("failed"),
    handleRetry: () => setCameraState("starting"),
    handleRecord,
    handleStop,
    handleClose: navigation.goBack,
  };
}
