import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { type ColorName, RADII, SPACING } from "@/constants/theme";
import type { FieldChange } from "@/domain/incidents/history";
import { useColors } from "@/hooks/ui/useColors";

function FieldValue({
  label,
  text,
  background,
}: {
  label: string;
  text: string;
  background: ColorName;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.value, { backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <Text selectable color={text ? "text" : "textSecondary"}>
        {text || "None"}
      </Text>
    </View>
  );
}

export function ChangesSection({
  changes,
}: {
  changes: FieldChange[];
}): ReactNode {
  if (changes.length === 0) return null;
  return (
    <Section title="What changed">
      {changes.map(({ label, previousText, nextText }) => (
        <View key={label} style={styles.change}>
          <Text variant="bodyStrong">{label}</Text>
          <FieldValue
            label="Before"
            text={previousText}
            background="notesBackground"
          />
          <FieldValue label="After" text={nextText} background="card" />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  change: { gap: SPACING.xs },
  value: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
  },
});
