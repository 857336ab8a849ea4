import type { ReactNode } from "react";

import { CallControl } from "@/components/calls/CallControl";
import { CallLayout } from "@/components/calls/CallLayout";
import { CallText } from "@/components/calls/CallText";
import { LocalVideo, RemoteVideo } from "@/components/calls/CallVideo";
import { MediaControls } from "@/components/calls/MediaControls";
import { PeerIdentity } from "@/components/calls/PeerIdentity";
import { useBackButton } from "@/hooks/calls/useBackButton";
import type { CallSession, CallState } from "@/services/calls/callSession";
import { showErrorToast } from "@/services/toasts";

type ActiveCallScreenProps = {
  session: CallSession;
  state: CallState;
  peerName: string | null;
  statusText: string;
  isLocked: boolean;
  onMinimize: () => void;
};

export function ActiveCallScreen({
  session,
  state,
  peerName,
  statusText,
  isLocked,
  onMinimize,
}: ActiveCallScreenProps): ReactNode {
  useBackButton(onMinimize);
  const { details, localMedia } = session;
  const isVideoShown = details.mode === "video" && !isLocked;
  const localStream =
    isVideoShown && state.local.isCameraOn && state.local.stream;
  const remoteStream =
    isVideoShown &&
    state.phase === "connected" &&
    state.isPeerCameraOn &&
    state.remoteVideoStream;
  const muteNotice = state.isPeerMuted && (
    <CallText variant="detail">Their microphone is off</CallText>
  );
  return (
    <CallLayout
      mode={details.mode}
      video={
        <>
          {remoteStream && (
            <RemoteVideo stream={remoteStream}>
              <CallText variant="label" numberOfLines={1}>
                {peerName}
              </CallText>
              <CallText variant="label">{statusText}</CallText>
              {muteNotice}
            </RemoteVideo>
          )}
          {localStream && (
            <LocalVideo
              stream={localStream}
              isMirrored={state.local.isFrontCamera}
            />
          )}
        </>
      }
      footer={
        <>
          <MediaControls
            media={state.local}
            onMuteToggle={() => localMedia.toggleMute()}
            onCameraToggle={() => localMedia.toggleCamera()}
            onCameraFlip={() => localMedia.flipCamera().catch(showErrorToast)}
            onSpeakerToggle={() => localMedia.toggleSpeaker()}
          />
          <CallControl
            icon="phone-hangup"
            caption="Hang up"
            variant="negative"
            onPress={() => session.endCall()}
          />
        </>
      }
      onMinimize={onMinimize}
    >
      {!remoteStream && (
        <>
          <PeerIdentity name={peerName} />
          <CallText
            variant={state.phase === "connected" ? "displayLarge" : "body"}
          >
            {statusText}
          </CallText>
          {isVideoShown && !state.isPeerCameraOn && (
            <CallText variant="detail">Their camera is off</CallText>
          )}
          {muteNotice}
        </>
      )}
    </CallLayout>
  );
}
