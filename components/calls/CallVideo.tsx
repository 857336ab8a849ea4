import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FIXED_COLORS, RADII, SPACING } from "@/constants/theme";
import { useAdapters } from "@/context/AdaptersContext";
import type { CallStream } from "@/services/device/calls/types";

/** `children` form the caption. */
export function RemoteVideo({
  stream,
  children,
}: PropsWithChildren<{ stream: CallStream }>): ReactNode {
  const { VideoView } = useAdapters().calls;
  return (
    <View style={[StyleSheet.absoluteFill, styles.remote]}>
      <View
        accessible
        role="img"
        aria-label="Their camera"
        style={StyleSheet.absoluteFill}
      >
        <VideoView stream={stream} />
      </View>
      <View style={styles.caption}>{children}</View>
    </View>
  );
}

export function LocalVideo({
  stream,
  isMirrored,
}: {
  stream: CallStream;
  isMirrored: boolean;
}): ReactNode {
  const { VideoView } = useAdapters().calls;
  return (
    <View accessible role="img" aria-label="Your camera" style={styles.local}>
      <VideoView isOnTop stream={stream} isMirrored={isMirrored} />
    </View>
  );
}

const styles = StyleSheet.create({
  remote: {
    alignItems: "flex-start",
    justifyContent: "flex-end",
    padding: SPACING.sm,
    borderRadius: RADII.section,
    overflow: "hidden",
  },
  caption: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.badge,
    backgroundColor: FIXED_COLORS.viewerBackground,
  },
  // It has the camera's 3:4 ratio, so it shows everything that the peer receives.
  local: {
    position: "absolute",
    top: SPACING.sm,
    right: SPACING.sm,
    width: 84,
    height: 112,
    borderWidth: 1,
    borderColor: FIXED_COLORS.white,
    borderRadius: RADII.badge,
    overflow: "hidden",
  },
});
