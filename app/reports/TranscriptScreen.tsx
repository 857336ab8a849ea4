import type { ReactNode } from "react";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { QueryContent } from "@/components/QueryContent";
import { ActionBar } from "@/components/reports/ActionBar";
import { PeriodSection } from "@/components/reports/PeriodSection";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { useTranscriptForm } from "@/hooks/reports/useTranscriptForm";
import type { ScreenProps } from "@/types/navigation";

export function TranscriptScreen({
  route,
}: ScreenProps<"Transcript">): ReactNode {
  const form = useTranscriptForm(route.params.conversationId);
  return (
    <Screen
      hasGradient
      title="Transcript"
      onBack={form.handleBack}
      actions={
        <IconButton
          icon="history"
          label="Earlier reports"
          onPress={form.handleEarlierReports}
        />
      }
    >
      <QueryContent query={form.query}>
        {({ peerName, summary }) => (
          <>
            <ScrollContent>
              {!form.isOnline && (
                <OfflineBanner message="Transcripts need a connection." />
              )}
              <Section title={`Conversation with ${peerName}`}>
                <ListRow
                  icon="message-text-outline"
                  title="Every message and call, in order"
                  description="With when each was sent and first read"
                />
                <ListRow
                  icon="lock-outline"
                  title="Private to you"
                  description="The other parent isn't told that you made one"
                />
              </Section>
              <PeriodSection
                value={form.dateRange}
                onChange={form.handleDateRangeChange}
              />
            </ScrollContent>
            <ActionBar status={summary.description}>
              <Button
                label="Preview transcript"
                icon="file-document-outline"
                isDisabled={!form.isOnline || !summary.canCreate}
                isLoading={form.isCreating}
                onPress={form.handleCreate}
              />
            </ActionBar>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
