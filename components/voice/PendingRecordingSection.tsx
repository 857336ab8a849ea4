import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";
import { formatDate, formatDuration } from "@/domain/formatting";
import type { PendingRecording } from "@/domain/voice/recording";

type PendingRecordingSectionProps = {
  recording: PendingRecording;
  onStructure: (recording: PendingRecording) => void;
  onPlay: (recording: PendingRecording) => void;
  onDelete: (recording: PendingRecording) => void;
};

export function PendingRecordingSection({
  recording,
  onStructure,
  onPlay,
  onDelete,
}: PendingRecordingSectionProps): ReactNode {
  return (
    <Section title="Unfinished voice log">
      <Text color="textSecondary">
        {formatDate(recording.recordedAt, "dateTime")} ·{" "}
        {formatDuration(recording.durationMs / 1000)}
      </Text>
      <View style={styles.actions}>
        <Button
          isCompact
          label="Make draft"
          style={styles.mainAction}
          onPress={() => onStructure(recording)}
        />
        <IconButton
          icon="play"
          label="Play recording"
          onPress={() => onPlay(recording)}
        />
        <IconButton
          icon="trash-can-outline"
          label="Delete recording"
          onPress={() => onDelete(recording)}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  mainAction: { flex: 1 },
});
