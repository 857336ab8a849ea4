import type { ReactNode } from "react";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { PermissionNotice } from "@/components/PermissionNotice";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { PendingRecordingSection } from "@/components/voice/PendingRecordingSection";
import { RecorderPanel } from "@/components/voice/RecorderPanel";
import { SpeakingTips } from "@/components/voice/SpeakingTips";
import { StructuringPanel } from "@/components/voice/StructuringPanel";
import { useVoiceLog } from "@/hooks/voice/useVoiceLog";

export function VoiceLogScreen(): ReactNode {
  const {
    isOnline,
    isInCall,
    permission,
    recorder,
    structuring,
    pendingRecordings,
    handlePlay,
    handleDelete,
    handleSettingsOpen,
    handleManualEntry,
    handleBack,
  } = useVoiceLog();
  return (
    <Screen hasGradient title="Voice log" onBack={handleBack}>
      <ScrollContent>
        {!isOnline && (
          <OfflineBanner message="You can still record. The audio will be attached for you to fill in the details." />
        )}
        {permission === "denied" && (
          <PermissionNotice
            title="Microphone access is off"
            message="Kinlog needs the microphone to record a voice log. You can allow it in Settings."
            onOpenSettings={handleSettingsOpen}
          >
            <Button
              isCompact
              variant="text"
              label="Type instead"
              onPress={handleManualEntry}
            />
          </PermissionNotice>
        )}
        {isInCall && (
          <Banner
            icon="phone-outline"
            message="Calls are never recorded. You can make a voice log when this one ends."
          />
        )}
        {recorder.hasStartFailed && (
          <Banner
            isError
            message="Recording couldn't start. If a call or another app is using the microphone, try again when it's finished."
          />
        )}
        {recorder.hasSaveFailed && (
          <Banner
            isError
            message="Your recording couldn't be saved. Free some space on this phone, then try again."
          >
            <Button
              isCompact
              variant="outlined"
              label="Try again"
              onPress={recorder.handleSaveRetry}
            />
          </Banner>
        )}
        {recorder.wasInterrupted && pendingRecordings.length > 0 && (
          <Banner message="The recording was interrupted. What you said has been kept." />
        )}
        {pendingRecordings.map((recording) => (
          <PendingRecordingSection
            key={recording.id}
            recording={recording}
            onStructure={structuring.handleStart}
            onPlay={handlePlay}
            onDelete={handleDelete}
          />
        ))}
        {structuring.isActive ? (
          <StructuringPanel
            uploadFraction={structuring.uploadFraction}
            onSkip={structuring.handleSkip}
          />
        ) : (
          <>
            <RecorderPanel
              isRecording={recorder.isRecording}
              isDisabled={
                permission !== "granted" ||
                isInCall ||
                recorder.isBusy ||
                recorder.hasSaveFailed
              }
              durationMs={recorder.durationMs}
              levels={recorder.levels}
              onStart={recorder.handleStart}
              onStop={recorder.handleStop}
            />
            <SpeakingTips />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
