import type { ReactNode } from "react";
import { Portal } from "react-native-paper";

import { ActionMenuProvider } from "@/context/ActionMenuContext";
import { AppLockProvider } from "@/context/AppLockContext";
import { CallProvider } from "@/context/CallContext";
import { ConfirmationProvider } from "@/context/ConfirmationContext";
import { QueryProvider } from "@/context/QueryProvider";
import { useSession } from "@/context/SessionContext";
import { SocketProvider } from "@/context/SocketContext";
import { SyncProvider } from "@/context/SyncContext";
import { WorkspaceProvider } from "@/context/WorkspaceContext";

import { AppLockGate } from "./account/AppLockGate";
import { DisplayNameScreen } from "./auth/DisplayNameScreen";
import { CallOverlay } from "./calls/CallOverlay";
import { RootNavigator } from "./navigation/RootNavigator";

function SignedInScreens(): ReactNode {
  const { user } = useSession();
  return (
    <AppLockGate overlay={<CallOverlay />}>
      <Portal.Host>
        <ActionMenuProvider>
          <ConfirmationProvider>
            {user.displayName ? <RootNavigator /> : <DisplayNameScreen />}
          </ConfirmationProvider>
        </ActionMenuProvider>
      </Portal.Host>
    </AppLockGate>
  );
}

export function SignedInApp(): ReactNode {
  return (
    <QueryProvider>
      <AppLockProvider>
        <WorkspaceProvider>
          <SyncProvider>
            <SocketProvider>
              <CallProvider>
                <SignedInScreens />
              </CallProvider>
            </SocketProvider>
          </SyncProvider>
        </WorkspaceProvider>
      </AppLockProvider>
    </QueryProvider>
  );
}
