import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RoundButton } from "@/components/RoundButton";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { FIXED_COLORS, SPACING } from "@/constants/theme";
import { formatDuration } from "@/domain/formatting";
import { MAX_RECORDING_DURATION_MS } from "@/domain/voice/recording";
import { useColors } from "@/hooks/ui/useColors";

import { LevelMeter } from "./LevelMeter";

type RecorderPanelProps = {
  isRecording: boolean;
  isDisabled: boolean;
  durationMs: number;
  levels: number[];
  onStart: () => void;
  onStop: () => void;
};

export function RecorderPanel({
  isRecording,
  isDisabled,
  durationMs,
  levels,
  onStart,
  onStop,
}: RecorderPanelProps): ReactNode {
  const colors = useColors();
  const maxDuration = formatDuration(MAX_RECORDING_DURATION_MS / 1000);
  return (
    <Section>
      <View style={styles.panel}>
        <View>
          <Text
            role="timer"
            variant="displayLarge"
            style={[styles.centered, styles.timer]}
          >
            {formatDuration(durationMs / 1000)}
          </Text>
          <Text
            variant="label"
            color={isRecording ? "error" : "textSecondary"}
            style={styles.centered}
          >
            {isRecording
              ? `Recording · stops at ${maxDuration}`
              : `Record for up to ${maxDuration}`}
          </Text>
        </View>
        <LevelMeter levels={levels} isActive={isRecording} />
        {isRecording ? (
          <RoundButton
            icon="stop"
            label="Stop recording"
            backgroundColor={FIXED_COLORS.negative}
            onPress={onStop}
          />
        ) : (
          <RoundButton
            icon="microphone"
            label="Start recording"
            backgroundColor={colors.primary}
            iconColor={colors.onPrimary}
            isDisabled={isDisabled}
            onPress={onStart}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", gap: SPACING.lg, paddingVertical: SPACING.lg },
  centered: { textAlign: "center" },
  timer: { fontVariant: ["tabular-nums"] },
});
