import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { formatCount } from "@/domain/formatting";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { usePendingRecordings } from "@/hooks/voice/usePendingRecordings";

export function PendingRecordingNotice(): ReactNode {
  const navigation = useAppNavigation();
  const recordingCount = usePendingRecordings().length;
  if (recordingCount === 0) return null;
  return (
    <Banner
      icon="microphone-outline"
      title={formatCount(recordingCount, "unfinished voice log")}
      message="A recording is only on this phone until you save it as an incident."
    >
      <Button
        isCompact
        variant="outlined"
        label="Finish now"
        onPress={() => navigation.navigate("VoiceLog")}
      />
    </Banner>
  );
}
