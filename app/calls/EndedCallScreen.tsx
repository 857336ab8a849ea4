import type { ReactNode } from "react";

import { CallControl } from "@/components/calls/CallControl";
import { CallLayout } from "@/components/calls/CallLayout";
import { MicrophoneNotice } from "@/components/calls/CallPermissionNotice";
import { CallText } from "@/components/calls/CallText";
import { PeerIdentity } from "@/components/calls/PeerIdentity";
import type { EndNotice } from "@/domain/calls/callWording";
import { useBackButton } from "@/hooks/calls/useBackButton";
import type { CallMode } from "@/types/api";

type EndedCallScreenProps = {
  mode: CallMode;
  peerName: string | null;
  notice: EndNotice;
  isMicrophoneDenied: boolean;
  onOpenSettings: () => void;
  onClose: () => void;
};

export function EndedCallScreen({
  mode,
  peerName,
  notice,
  isMicrophoneDenied,
  onOpenSettings,
  onClose,
}: EndedCallScreenProps): ReactNode {
  useBackButton(onClose);
  return (
    <CallLayout
      mode={mode}
      footer={
        <CallControl
          icon="close"
          caption="Close"
          accessibilityLabel="Close call"
          onPress={onClose}
        />
      }
    >
      <PeerIdentity name={peerName} />
      <CallText variant="heading" aria-live="polite">
        {notice.title}
      </CallText>
      {isMicrophoneDenied ? (
        <MicrophoneNotice onOpenSettings={onOpenSettings} />
      ) : (
        <CallText>{notice.message}</CallText>
      )}
    </CallLayout>
  );
}
