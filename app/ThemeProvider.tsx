import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
} from "react-native-paper";
import { Toaster } from "sonner-native";

import {
  DARK_COLORS,
  FIXED_COLORS,
  FONTS,
  LIGHT_COLORS,
  TOUCH_TARGET_DP,
  TYPOGRAPHY,
} from "@/constants/theme";
import { ColorsContext } from "@/hooks/ui/useColors";

const PAPER_FONTS = configureFonts({ config: { fontFamily: FONTS.regular } });
// Clears the tab bar and the message composer.
const TOAST_OFFSET_DP = 96;

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === "dark";
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const paperTheme = {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onSurface: colors.text,
      backdrop: FIXED_COLORS.backdrop,
    },
  };
  return (
    <View style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar style="auto" />
      <ColorsContext value={colors}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </ColorsContext>
      <Toaster
        position="bottom-center"
        offset={TOAST_OFFSET_DP}
        toastOptions={{
          style: {
            backgroundColor: colors.surface,
            borderColor: colors.outline,
            borderWidth: 1,
          },
          titleStyle: { ...TYPOGRAPHY.label, color: colors.text },
          actionButtonStyle: styles.toastAction,
          actionButtonTextStyle: { ...TYPOGRAPHY.label, color: colors.primary },
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  toastAction: { minHeight: TOUCH_TARGET_DP, justifyContent: "center" },
});
