import { Image } from "expo-image";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import logoImage from "@/assets/logo.png";
import { GradientBackground } from "@/components/GradientBackground";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

/** An opaque layer over the whole window. */
export function PrivacyCover({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  return (
    <View
      testID="privacy-cover"
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        { backgroundColor: colors.background },
      ]}
    >
      <GradientBackground />
      <Image source={logoImage} alt="" style={styles.logo} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: "center", gap: SPACING.lg, padding: SPACING.xl },
  logo: { alignSelf: "center", width: 80, height: 80 },
});
