import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { RecordsNotLoadedState } from "@/components/sync/RecordsNotLoadedState";
import { UnsyncedItemCard } from "@/components/sync/UnsyncedItemCard";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";
import { formatCount } from "@/domain/formatting";
import { useSyncStatus } from "@/hooks/sync/useSyncStatus";

export function SyncStatusScreen(): ReactNode {
  const {
    query,
    unsyncedCount,
    uploadProgress,
    hasSynced,
    isOnline,
    isBackingUp,
    errorMessage,
    handleBack,
    handleBackUp,
    handleOpen,
  } = useSyncStatus();
  const header = (
    <View style={styles.header}>
      {!isOnline && (
        <OfflineBanner message="Backup continues when you reconnect." />
      )}
      {isOnline && errorMessage !== null && (
        <Banner isError message={errorMessage} />
      )}
      {unsyncedCount > 0 && (
        <Section
          title={`${formatCount(unsyncedCount, "item")} only on this phone`}
        >
          <Text color="textSecondary">
            Keep Kinlog open while you’re online to finish backing up.
          </Text>
          <Button
            label="Back up now"
            icon="cloud-upload-outline"
            isDisabled={!isOnline}
            isLoading={isBackingUp}
            onPress={handleBackUp}
          />
        </Section>
      )}
    </View>
  );
  return (
    <Screen title="Backup" onBack={handleBack}>
      <QueryContent query={query}>
        {(items) => (
          <CardList
            data={items}
            extraData={uploadProgress}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <UnsyncedItemCard
                item={item}
                uploadFraction={uploadProgress[item.id]}
                onPress={() => handleOpen(item)}
              />
            )}
            ListHeaderComponent={header}
            ListFooterComponent={
              unsyncedCount > items.length ? (
                <Text color="textSecondary" style={styles.footer}>
                  And {formatCount(unsyncedCount - items.length, "more item")}
                </Text>
              ) : null
            }
            ListEmptyComponent={
              hasSynced ? (
                <EmptyState
                  icon="cloud-check-outline"
                  title="Saved records are backed up"
                  message="Your saved records and files are in your account. Sign in on another phone to get them back."
                />
              ) : (
                <RecordsNotLoadedState />
              )
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.lg },
  footer: { marginTop: SPACING.lg, textAlign: "center" },
});
