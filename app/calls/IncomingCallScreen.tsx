import type { ReactNode } from "react";

import { CallControl, CallControlRow } from "@/components/calls/CallControl";
import { CallLayout } from "@/components/calls/CallLayout";
import { CameraNotice } from "@/components/calls/CallPermissionNotice";
import { CallText } from "@/components/calls/CallText";
import { PeerIdentity } from "@/components/calls/PeerIdentity";
import { useIncomingCall } from "@/hooks/calls/useIncomingCall";
import type { CallSession } from "@/services/calls/callSession";

type IncomingCallScreenProps = {
  session: CallSession;
  peerName: string | null;
  statusText: string;
  isCameraDenied: boolean;
  onOpenSettings: () => void;
};

export function IncomingCallScreen({
  session,
  peerName,
  statusText,
  isCameraDenied,
  onOpenSettings,
}: IncomingCallScreenProps): ReactNode {
  const { areControlsDisabled, handleAccept, handleDecline } =
    useIncomingCall(session);
  const { mode } = session.details;
  return (
    <CallLayout
      mode={mode}
      footer={
        <CallControlRow>
          <CallControl
            icon="phone-hangup"
            caption="Decline"
            variant="negative"
            isDisabled={areControlsDisabled}
            onPress={handleDecline}
          />
          {mode === "video" && (
            <CallControl
              icon="video-off"
              caption="Voice only"
              accessibilityLabel="Answer with voice only"
              isDisabled={areControlsDisabled}
              onPress={() => handleAccept("voice")}
            />
          )}
          <CallControl
            icon={mode === "video" ? "video" : "phone"}
            caption="Accept"
            variant="positive"
            isDisabled={areControlsDisabled}
            onPress={() => handleAccept(mode)}
          />
        </CallControlRow>
      }
    >
      <PeerIdentity name={peerName} />
      <CallText aria-live="assertive">{statusText}</CallText>
      {isCameraDenied && (
        <CameraNotice
          onOpenSettings={onOpenSettings}
          onUseVoice={() => handleAccept("voice")}
        />
      )}
    </CallLayout>
  );
}
