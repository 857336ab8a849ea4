import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

type StructuringPanelProps = { uploadFraction: number; onSkip: () => void };

export function StructuringPanel({
  uploadFraction,
  onSkip,
}: StructuringPanelProps): ReactNode {
  const colors = useColors();
  return (
    <Section>
      <View style={styles.panel}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <Text
          role="status"
          aria-live="polite"
          variant="title"
          color="heading"
          style={styles.text}
        >
          {uploadFraction < 1
            ? `Uploading… ${Math.floor(uploadFraction * 100)}%`
            : "Structuring…"}
        </Text>
        <Text color="textSecondary" style={styles.text}>
          Your recording is safe on this phone. You can check the draft before
          it&apos;s saved.
        </Text>
        <Button variant="text" label="Fill it in myself" onPress={onSkip} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", gap: SPACING.lg, paddingVertical: SPACING.xl },
  text: { textAlign: "center", fontVariant: ["tabular-nums"] },
});
