import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { PermissionNotice } from "@/components/PermissionNotice";

export function MicrophoneNotice({
  onOpenSettings,
}: {
  onOpenSettings: () => void;
}): ReactNode {
  return (
    <PermissionNotice
      title="Calls need the microphone"
      message="Allow Kinlog to use the microphone in Settings to make or answer calls."
      onOpenSettings={onOpenSettings}
    />
  );
}

export function CameraNotice({
  onOpenSettings,
  onUseVoice,
}: {
  onOpenSettings: () => void;
  onUseVoice: () => void;
}): ReactNode {
  return (
    <PermissionNotice
      title="Video needs the camera"
      message="Allow Kinlog to use the camera in Settings, or continue with voice only."
      onOpenSettings={onOpenSettings}
    >
      <Button isCompact label="Use voice only" onPress={onUseVoice} />
    </PermissionNotice>
  );
}
