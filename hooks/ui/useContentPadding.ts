import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";

/** Padding for a screen's scrolling content. It clears the home bar where no tab bar does. */
export function useContentPadding(): {
  padding: number;
  paddingBottom: number;
} {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    padding: SPACING.lg,
    paddingBottom: SPACING.xl + (hasTabBar ? 0 : insets.bottom),
  };
}
