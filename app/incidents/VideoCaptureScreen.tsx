import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ErrorState } from "@/components/ErrorState";
import { QueryContent } from "@/components/QueryContent";
import { RoundButton } from "@/components/RoundButton";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { FIXED_COLORS, RADII, SPACING } from "@/constants/theme";
import { useAdapters } from "@/context/AdaptersContext";
import { useVideoCapture } from "@/hooks/files/useVideoCapture";
import { useContentPadding } from "@/hooks/ui/useContentPadding";

function describeRecordingLimits(
  isInCall: boolean,
  hasMicrophone: boolean,
): string {
  if (isInCall)
    return "Calls are never recorded. You can record a video when this one ends.";
  const sizeNotice =
    "Recording stops by itself before the 25 MB limit, and the video is kept.";
  return hasMicrophone
    ? sizeNotice
    : `${sizeNotice} It will have no sound, because Kinlog doesn't have access to your microphone.`;
}

export function VideoCaptureScreen(): ReactNode {
  const { media } = useAdapters();
  const contentPadding = useContentPadding();
  const {
    cameraRef,
    microphonePermissionQuery,
    cameraState,
    isRecording,
    isInCall,
    handleCameraReady,
    handleCameraError,
    handleRetry,
    handleRecord,
    handleStop,
    handleClose,
  } = useVideoCapture();
  return (
    <Screen
      title={isRecording ? "Recording…" : "Record a video"}
      onClose={handleClose}
    >
      {cameraState === "failed" ? (
        <ErrorState
          title="The camera couldn't start"
          message="Another app or a call may be using it."
          onRetry={handleRetry}
        />
      ) : (
        <QueryContent query={microphonePermissionQuery}>
          {(hasMicrophone) => (
            <>
              <View style={styles.camera}>
                <media.VideoCamera
                  ref={cameraRef}
                  isMuted={!hasMicrophone}
                  onReady={handleCameraReady}
                  onError={handleCameraError}
                />
              </View>
              <View style={[styles.controls, contentPadding]}>
                <Text
                  variant="detail"
                  color="textSecondary"
                  style={styles.hint}
                >
                  {describeRecordingLimits(isInCall, hasMicrophone)}
                </Text>
                <RoundButton
                  icon={isRecording ? "stop" : "record"}
                  label={isRecording ? "Stop recording" : "Start recording"}
                  backgroundColor={FIXED_COLORS.negative}
                  isDisabled={cameraState !== "ready" || isInCall}
                  onPress={isRecording ? handleStop : handleRecord}
                />
              </View>
            </>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The negative margin fills the header's rounded corners.
  camera: {
    flex: 1,
    marginTop: -RADII.card,
    backgroundColor: FIXED_COLORS.viewerBackground,
  },
  controls: { alignItems: "center", gap: SPACING.md },
  hint: { textAlign: "center" },
});
