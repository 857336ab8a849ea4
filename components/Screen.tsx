import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/ui/useColors";

import { GradientBackground } from "./GradientBackground";
import { Header, type HeaderProps } from "./Header";

type ScreenLayoutProps = PropsWithChildren<
  HeaderProps & { hasGradient?: boolean }
>;

export function Screen({
  hasGradient,
  children,
  ...headerProps
}: ScreenLayoutProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {hasGradient && <GradientBackground />}
      <Header {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
