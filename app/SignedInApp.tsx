import { ActionSheetProvider } from "@expo/react-native-action-sheet";
import type { ReactNode } from "react";
import { Portal } from "react-native-paper";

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

export function SignedInApp(): ReactNode {
  const { user } = useSession();
  return (
    <QueryProvider>
      <AppLockGate>
        <WorkspaceProvider>
          <SyncProvider>
            <SocketProvider>
              <CallProvider>
                <Portal.Host>
                  {/* The custom sheet is a view, so the lock screen covers it; the native iOS sheet would stay on top. */}
                  <ActionSheetProvider useCustomActionSheet>
                    <ConfirmationProvider>
                      {user.displayName ? (
                        <RootNavigator />
                      ) : (
                        <DisplayNameScreen />
                      )}
                    </ConfirmationProvider>
                  </ActionSheetProvider>
                </Portal.Host>
                <CallOverlay />
              </CallProvider>
            </SocketProvider>
          </SyncProvider>
        </WorkspaceProvider>
      </AppLockGate>
    </QueryProvider>
  );
}
