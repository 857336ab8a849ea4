import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorState } from "@/components/ErrorState";
import { AdaptersContext } from "@/context/AdaptersContext";
import { ConnectivityProvider } from "@/context/ConnectivityContext";
import { InviteLinkProvider } from "@/context/InviteLinkContext";
import { QueryProvider } from "@/context/QueryProvider";
import { SessionProvider, useSessionState } from "@/context/SessionContext";
import type { Adapters } from "@/services/device/types";
import { logError } from "@/services/logger";

import { SignInScreen } from "./auth/SignInScreen";
import { SignedInApp } from "./SignedInApp";
import { ThemeProvider } from "./ThemeProvider";

const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  ...MaterialCommunityIcons.font,
};

function RenderErrorFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ErrorState
      title="Something went wrong"
      message="Everything you saved is still on this phone."
      onRetry={resetErrorBoundary}
    />
  );
}

function SessionRouter(): ReactNode {
  const { session } = useSessionState();
  return session ? <SignedInApp key={session.token} /> : <SignInScreen />;
}

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <ThemeProvider>
              <ErrorBoundary
                FallbackComponent={RenderErrorFallback}
                onError={(error) => logError("render", error)}
              >
                <QueryProvider>
                  <ConnectivityProvider>
                    <InviteLinkProvider>
                      <SessionProvider>
                        <SessionRouter />
                      </SessionProvider>
                    </InviteLinkProvider>
                  </ConnectivityProvider>
                </QueryProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
