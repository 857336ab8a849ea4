import { useActionSheet } from "@expo/react-native-action-sheet";
import { createElement } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/Icon";
import { RADII, SPACING, TYPOGRAPHY } from "@/constants/theme";

import { useColors } from "./useColors";

export type MenuAction = {
  label: string;
  icon: IconName;
  onSelect: () => void;
};

/** Returns a function that opens a themed action sheet with a Cancel row. */
export function useActionMenu(): (
  title: string,
  actions: MenuAction[],
) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (title, actions) => {
    const rows = [...actions, { label: "Cancel", icon: "close" as const }];
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title,
        options: rows.map(({ label }) => label),
        icons: rows.map(({ icon }) =>
          createElement(Icon, { name: icon, color: "primary" }),
        ),
        cancelButtonIndex: actions.length,
        titleTextStyle: { ...TYPOGRAPHY.heading, color: colors.heading },
        textStyle: { ...TYPOGRAPHY.body, color: colors.text },
        containerStyle: {
          backgroundColor: colors.section,
          paddingBottom: insets.bottom + SPACING.sm,
          borderTopLeftRadius: RADII.section,
          borderTopRightRadius: RADII.section,
        },
      },
      (selectedIndex = actions.length) => actions.at(selectedIndex)?.onSelect(),
    );
  };
}
