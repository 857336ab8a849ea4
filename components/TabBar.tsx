import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  MAX_COMPACT_FONT_SCALE,
  RADII,
  SHADOWS,
  SPACING,
} from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TAB_ICONS: Record<string, { selected: IconName; unselected: IconName }> =
  {
    Home: { selected: "home", unselected: "home-outline" },
    Timeline: {
      selected: "timeline-text",
      unselected: "timeline-text-outline",
    },
    Messages: { selected: "message-text", unselected: "message-text-outline" },
    Family: { selected: "account-group", unselected: "account-group-outline" },
  };

export function TabBar({
  state,
  navigation,
  insets,
  unreadCount,
}: BottomTabBarProps & { unreadCount: number }): ReactNode {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.section,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const hasBadge = name === "Messages" && unreadCount > 0;
        const color = isSelected ? "primary" : "textSecondary";
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={hasBadge ? `${name}, ${unreadCount} unread` : name}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <View
              collapsable={false}
              style={[
                styles.indicator,
                isSelected && { backgroundColor: colors.card },
              ]}
            >
              <Icon
                name={TAB_ICONS[name][isSelected ? "selected" : "unselected"]}
                size={24}
                color={color}
              />
              {hasBadge && (
                <CountBadge count={unreadCount} style={styles.badge} />
              )}
            </View>
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    boxShadow: SHADOWS.header,
  },
  tab: { flex: 1, alignItems: "center", gap: 2 },
  indicator: {
    width: 60,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
  },
  badge: { position: "absolute", top: -SPACING.xs, right: SPACING.xs },
});
