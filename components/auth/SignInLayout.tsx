import { Image } from "expo-image";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import logoImage from "@/assets/logo.png";
import { GradientBackground } from "@/components/GradientBackground";
import { LegalNotice } from "@/components/LegalNotice";
import { ScrollContent } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";

export function SignInLayout({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <GradientBackground />
      <ScrollContent>
        <View style={styles.content}>
          <Image source={logoImage} alt="" style={styles.logo} />
          <Text role="heading" variant="displayLarge" color="heading">
            Kinlog
          </Text>
          <Text style={styles.purpose}>
            One private, dated record of co-parenting events, messages and
            evidence.
          </Text>
          {children}
        </View>
        <LegalNotice />
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.md },
  logo: { width: 80, height: 80 },
  purpose: { marginBottom: SPACING.lg, fontSize: 18, lineHeight: 26 },
});
