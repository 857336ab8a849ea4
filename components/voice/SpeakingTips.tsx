import type { ReactNode } from "react";

import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";

export function SpeakingTips(): ReactNode {
  return (
    <Section title="What to say">
      <ListRow
        icon="account-multiple-outline"
        title="What happened, and who"
        description="Use the names you saved under Family"
      />
      <ListRow
        icon="clock-outline"
        title="When"
        description="“Yesterday at half past five”"
      />
      <ListRow
        icon="map-marker-outline"
        title="Where"
        description="“At the library”"
      />
      <ListRow
        icon="gauge"
        title="How serious"
        description="“Three out of five”"
      />
      <Text variant="detail" color="textSecondary">
        Speak in English. Anything you leave out stays blank in the draft.
      </Text>
    </Section>
  );
}
