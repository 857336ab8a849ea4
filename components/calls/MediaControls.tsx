import type { ReactNode } from "react";

import type { LocalMediaState } from "@/services/calls/localMedia";

import { CallControl, CallControlRow } from "./CallControl";

type MediaControlsProps = {
  media: LocalMediaState;
  onMuteToggle: () => void;
  onCameraToggle: () => void;
  onCameraFlip: () => void;
  onSpeakerToggle: () => void;
};

export function MediaControls({
  media: { hasCamera, isMuted, isCameraOn, isSpeakerOn },
  onMuteToggle,
  onCameraToggle,
  onCameraFlip,
  onSpeakerToggle,
}: MediaControlsProps): ReactNode {
  return (
    <CallControlRow>
      <CallControl
        icon={isMuted ? "microphone-off" : "microphone"}
        caption={isMuted ? "Unmute" : "Mute"}
        variant={isMuted ? "selected" : "neutral"}
        onPress={onMuteToggle}
      />
      {hasCamera && (
        <>
          <CallControl
            icon={isCameraOn ? "video" : "video-off"}
            caption="Camera"
            accessibilityLabel={
              isCameraOn ? "Turn camera off" : "Turn camera on"
            }
            variant={isCameraOn ? "neutral" : "selected"}
            onPress={onCameraToggle}
          />
          <CallControl
            icon="camera-flip"
            caption="Flip"
            accessibilityLabel="Flip camera"
            isDisabled={!isCameraOn}
            onPress={onCameraFlip}
          />
        </>
      )}
      <CallControl
        icon="volume-high"
        caption="Speaker"
        accessibilityLabel={
          isSpeakerOn ? "Turn speaker off" : "Turn speaker on"
        }
        variant={isSpeakerOn ? "selected" : "neutral"}
        onPress={onSpeakerToggle}
      />
    </CallControlRow>
  );
}
