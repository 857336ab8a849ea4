import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { formatDate } from "@/domain/formatting";
import { useColors } from "@/hooks/ui/useColors";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const BADGE_SIZE_DP = 64;
const CLOCK_TIME_PATTERN = /\p{Nd}+\P{Nd}{1,3}\p{Nd}+/u;

function BadgeFrame({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }]}>
      {children}
    </View>
  );
}

/** The square at the start of a Card, such as a day over its month. */
export function Badge({
  value,
  caption,
}: {
  value: string;
  caption?: string;
}): ReactNode {
  return (
    <BadgeFrame>
      <Text variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {value}
      </Text>
      {!!caption && (
        <Text
          variant="captionStrong"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {caption}
        </Text>
      )}
    </BadgeFrame>
  );
}

export function TimeBadge({ instant }: { instant: string }): ReactNode {
  const time = formatDate(instant, "time");
  const clockTime = time.match(CLOCK_TIME_PATTERN)?.[0] ?? time;
  return (
    <Badge value={clockTime} caption={time.replace(clockTime, "").trim()} />
  );
}

export function IconBadge({ icon }: { icon: IconName }): ReactNode {
  return (
    <BadgeFrame>
      <Icon name={icon} size={28} color="primary" />
    </BadgeFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    minWidth: BADGE_SIZE_DP,
    minHeight: BADGE_SIZE_DP,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xs,
    borderRadius: RADII.badge,
  },
});
