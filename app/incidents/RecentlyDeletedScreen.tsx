import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { IncidentCard } from "@/components/incidents/IncidentCard";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { RETENTION_DAYS } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { describePurgeDate } from "@/domain/incidents/retention";
import { useRecentlyDeleted } from "@/hooks/incidents/useRecentlyDeleted";

export function RecentlyDeletedScreen(): ReactNode {
  const { query, handleBack, handleIncidentPress, handleRestore } =
    useRecentlyDeleted();
  return (
    <Screen title="Recently deleted" onBack={handleBack}>
      <QueryContent query={query}>
        {(incidents) => (
          <CardList
            data={incidents}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <>
                <IncidentCard
                  incident={item}
                  onPress={() => handleIncidentPress(item.id)}
                />
                <View style={styles.footer}>
                  <Text
                    variant="detail"
                    color="textSecondary"
                    style={styles.purgeDate}
                  >
                    {item.deletedAt && describePurgeDate(item.deletedAt)}
                  </Text>
                  <Button
                    variant="text"
                    icon="restore"
                    label="Restore"
                    accessibilityLabel={`Restore ${item.categoryName}`}
                    onPress={() => handleRestore(item.id)}
                  />
                </View>
              </>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="trash-can-outline"
                title="Nothing deleted"
                message={`An incident you delete stays here for ${RETENTION_DAYS} days, so you can restore it.`}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  purgeDate: { flex: 1 },
});
