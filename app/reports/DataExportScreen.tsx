import type { ReactNode } from "react";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { ArchiveActionBar } from "@/components/reports/ArchiveActionBar";
import { ServerQueryContent } from "@/components/reports/ServerQueryContent";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { formatDate } from "@/domain/formatting";
import { isJobRunning } from "@/domain/reports/fileJobs";
import { useDataExport } from "@/hooks/reports/useDataExport";

export function DataExportScreen(): ReactNode {
  const { query, archive, isCreating, handleCreate, handleBack } =
    useDataExport();
  const { job, isOnline } = archive;
  return (
    <Screen hasGradient title="Export all data" onBack={handleBack}>
      <ServerQueryContent query={query} isOnline={isOnline}>
        {() => (
          <>
            <ScrollContent>
              {!isOnline && (
                <OfflineBanner message="Exporting needs a connection." />
              )}
              {job && isJobRunning(job) && (
                <Banner message="You can leave this screen and come back when the export is ready." />
              )}
              {job?.state === "done" && !isCreating && (
                <Section title="Your export is ready">
                  <Text color="textSecondary">
                    You can download it until{" "}
                    {formatDate(job.expiresAt, "dateTime")}. It doesn’t include
                    anything added since it was made.
                  </Text>
                  <Button
                    isCompact
                    variant="outlined"
                    label="Make a new export"
                    isDisabled={
                      !isOnline || archive.downloadProgress !== undefined
                    }
                    onPress={handleCreate}
                  />
                </Section>
              )}
              <Section title="What's in the ZIP">
                <ListRow
                  icon="paperclip"
                  title="Your original files"
                  description="Unchanged, with a list of their SHA-256 fingerprints"
                />
                <ListRow icon="table" title="A spreadsheet of incidents" />
                <ListRow
                  icon="history"
                  title="Every record and its earlier versions"
                />
                <ListRow
                  icon="file-document-outline"
                  title="Your reports and conversation transcripts"
                />
              </Section>
              <Banner
                icon="lock-outline"
                title="Keep it somewhere only you can open"
                message="The ZIP has no password and holds everything, including GPS positions. For a lawyer, make a report instead."
              />
            </ScrollContent>
            <ArchiveActionBar
              {...archive}
              isCreating={isCreating}
              onCreate={handleCreate}
            />
          </>
        )}
      </ServerQueryContent>
    </Screen>
  );
}
