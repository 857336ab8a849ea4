import type { ReactNode } from "react";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import {
  CameraNotice,
  MicrophoneNotice,
} from "@/components/calls/CallPermissionNotice";
import { IconButton } from "@/components/IconButton";
import { useCallButtons } from "@/hooks/calls/useCallButtons";

export function CallButtons({
  conversationId,
}: {
  conversationId: string;
}): ReactNode {
  const {
    isDisabled,
    deniedPermission,
    handleCall,
    handleOpenSettings,
    handleNoticeDismiss,
  } = useCallButtons(conversationId);
  return (
    <>
      <IconButton
        icon="phone-outline"
        label="Start voice call"
        isDisabled={isDisabled}
        onPress={() => handleCall("voice")}
      />
      <IconButton
        icon="video-outline"
        label="Start video call"
        isDisabled={isDisabled}
        onPress={() => handleCall("video")}
      />
      {deniedPermission && (
        <BottomSheet
          title="Before you call"
          footer={
            <Button
              variant="text"
              label="Not now"
              onPress={handleNoticeDismiss}
            />
          }
          onDismiss={handleNoticeDismiss}
        >
          {deniedPermission === "microphone" ? (
            <MicrophoneNotice onOpenSettings={handleOpenSettings} />
          ) : (
            <CameraNotice
              onOpenSettings={handleOpenSettings}
              onUseVoice={() => handleCall("voice")}
            />
          )}
        </BottomSheet>
      )}
    </>
  );
}
