import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { FilterBar } from "@/components/incidents/FilterBar";
import { IncidentCard } from "@/components/incidents/IncidentCard";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { SectionHeading } from "@/components/SectionHeading";
import { RecordsNotLoadedState } from "@/components/sync/RecordsNotLoadedState";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { SPACING } from "@/constants/theme";
import { formatCount } from "@/domain/formatting";
import { useTimeline } from "@/hooks/incidents/useTimeline";
import type { ScreenProps } from "@/types/navigation";

export function TimelineScreen({ route }: ScreenProps<"Timeline">): ReactNode {
  const {
    rowsQuery,
    listKey,
    references,
    filter,
    matchCount,
    hasSynced,
    handleFilterChange,
    handleFilterReset,
    handleEndReached,
    handleAdd,
    handleIncidentPress,
    handleRecentlyDeletedPress,
  } = useTimeline(route.params);
  const isSearchOpen = filter.searchText !== undefined;
  const emptyState =
    matchCount === null ? (
      <EmptyState
        icon="timeline-text-outline"
        title="No incidents yet"
        message="What you log appears here by day, newest first. Only you can see it."
      >
        <Button label="Log incident" icon="plus" onPress={handleAdd} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="magnify"
        title="Nothing matches"
        message="Try other words or fewer filters."
      />
    );
  return (
    <Screen
      title="Timeline"
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? "magnify-close" : "magnify"}
            label={isSearchOpen ? "Close search" : "Search"}
            onPress={() =>
              handleFilterChange({ searchText: isSearchOpen ? undefined : "" })
            }
          />
          <IconButton icon="plus" label="New incident" onPress={handleAdd} />
        </>
      }
    >
      {isSearchOpen && (
        <View style={styles.search}>
          <TextField
            label="Search incidents"
            placeholder="Search notes, places and names"
            isLabelHidden
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={filter.searchText}
            onChangeText={(searchText) => handleFilterChange({ searchText })}
          />
        </View>
      )}
      {references && (
        <FilterBar
          filter={filter}
          references={references}
          onChange={handleFilterChange}
          onRecentlyDeletedPress={handleRecentlyDeletedPress}
        />
      )}
      {matchCount !== null && (
        <View style={styles.matchRow}>
          <Text variant="detail" color="textSecondary" aria-live="polite">
            {formatCount(matchCount, "incident")}
          </Text>
          <Button
            variant="text"
            label="Clear filters"
            onPress={handleFilterReset}
          />
        </View>
      )}
      <QueryContent query={rowsQuery}>
        {(rows) => (
          <CardList
            key={listKey}
            data={rows}
            keyExtractor={({ key }) => key}
            keyboardDismissMode="on-drag"
            renderItem={({ item }) =>
              item.type === "heading" ? (
                <SectionHeading title={item.title} />
              ) : (
                <IncidentCard
                  incident={item.incident}
                  badge="time"
                  onPress={() => handleIncidentPress(item.incident.id)}
                />
              )
            }
            ListEmptyComponent={
              hasSynced ? emptyState : <RecordsNotLoadedState />
            }
            onEndReached={handleEndReached}
            onEndReachedThreshold={1}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  matchRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.lg,
  },
});
