import type { ReactNode } from "react";

import { MinimizedCall } from "@/components/calls/MinimizedCall";
import { useCallSession } from "@/context/CallContext";
import { useCallOverlay } from "@/hooks/calls/useCallOverlay";
import type { CallSession } from "@/services/calls/callSession";

import { ActiveCallScreen } from "./ActiveCallScreen";
import { EndedCallScreen } from "./EndedCallScreen";
import { IncomingCallScreen } from "./IncomingCallScreen";

function SessionOverlay({ session }: { session: CallSession }): ReactNode {
  const {
    state,
    peerName,
    statusText,
    isLocked,
    isMinimized,
    handleMinimize,
    handleRestore,
    handleOpenSettings,
    handleClose,
  } = useCallOverlay(session);

  if (state.phase === "incoming") {
    return (
      <IncomingCallScreen
        session={session}
        peerName={peerName}
        statusText={statusText}
        isCameraDenied={state.deniedPermission === "camera"}
        onOpenSettings={handleOpenSettings}
      />
    );
  }
  if (state.phase === "ended") {
    return (
      state.endNotice && (
        <EndedCallScreen
          mode={session.details.mode}
          peerName={peerName}
          notice={state.endNotice}
          isMicrophoneDenied={state.deniedPermission === "microphone"}
          onOpenSettings={handleOpenSettings}
          onClose={handleClose}
        />
      )
    );
  }
  if (isMinimized)
    return (
      <MinimizedCall
        mode={session.details.mode}
        statusText={statusText}
        onPress={handleRestore}
      />
    );
  return (
    <ActiveCallScreen
      session={session}
      state={state}
      peerName={peerName}
      statusText={statusText}
      isLocked={isLocked}
      onMinimize={handleMinimize}
    />
  );
}

/** Shows the current call above every screen, the lock screen included. */
export function CallOverlay(): ReactNode {
  const session = useCallSession();
  return (
    session && <SessionOverlay key={session.details.callId} session={session} />
  );
}
