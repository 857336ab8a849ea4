import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner, OfflineBanner } from "@/components/Banner";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { ArchiveActionBar } from "@/components/reports/ArchiveActionBar";
import { OriginalCard } from "@/components/reports/OriginalCard";
import { ServerQueryContent } from "@/components/reports/ServerQueryContent";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";
import { useReportOriginals } from "@/hooks/reports/useReportOriginals";
import type { ReportOriginal } from "@/types/api";
import type { ScreenProps } from "@/types/navigation";

export function ReportOriginalsScreen({
  route,
}: ScreenProps<"ReportOriginals">): ReactNode {
  const {
    query,
    includedGpsFileIds,
    archive,
    isCreating,
    handleGpsFileChange,
    handleCreate,
    handleBack,
  } = useReportOriginals(route.params.reportId);

  function renderOriginals(originals: ReportOriginal[]): ReactNode {
    if (originals.length === 0)
      return (
        <EmptyState
          icon="paperclip"
          title="This report lists no files"
          message="If its entries have attachments, make it again with “Include attachments list” turned on."
        />
      );
    return (
      <>
        <CardList
          data={originals}
          extraData={includedGpsFileIds}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <OriginalCard
              original={item}
              isChecked={includedGpsFileIds.includes(item.id)}
              onChange={(isChecked) => handleGpsFileChange(item.id, isChecked)}
            />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              {!archive.isOnline && (
                <OfflineBanner message="Making a ZIP needs a connection." />
              )}
              <Text color="textSecondary">
                One ZIP with this report and the unchanged files that it lists,
                each named by its entry or exhibit number.
              </Text>
              {originals.some(({ hasGpsPosition }) => hasGpsPosition) && (
                <Banner
                  icon="map-marker-alert-outline"
                  title="Some files show where they were made"
                  message="The other parent may see these files. Those with a GPS position are left out unless you tick them."
                />
              )}
            </View>
          }
        />
        <ArchiveActionBar
          {...archive}
          isCreating={isCreating}
          onCreate={handleCreate}
        />
      </>
    );
  }

  return (
    <Screen title="Originals" onBack={handleBack}>
      <ServerQueryContent query={query} isOnline={archive.isOnline}>
        {renderOriginals}
      </ServerQueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.lg },
});
