import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner, OfflineBanner } from "@/components/Banner";
import { SPACING } from "@/constants/theme";

export type ConnectionState = "offline" | "connecting" | "connected";

export function ConnectionBanner({
  state,
}: {
  state: ConnectionState;
}): ReactNode {
  if (state === "connected") return null;
  return (
    <View style={styles.container}>
      {state === "offline" ? (
        <OfflineBanner message="You can read your messages. Sending and calls need a connection." />
      ) : (
        <Banner
          icon="sync"
          title="Connecting…"
          message="Any new messages will appear when Kinlog is connected."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
