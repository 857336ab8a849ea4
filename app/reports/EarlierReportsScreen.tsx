import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { ReportCard } from "@/components/reports/ReportCard";
import { ServerQueryContent } from "@/components/reports/ServerQueryContent";
import { Screen } from "@/components/Screen";
import { useEarlierReports } from "@/hooks/reports/useEarlierReports";

export function EarlierReportsScreen(): ReactNode {
  const { query, isOnline, handleOpen, handleBack } = useEarlierReports();
  return (
    <Screen title="Earlier reports" onBack={handleBack}>
      <ServerQueryContent query={query} isOnline={isOnline}>
        {(reports) => (
          <CardList
            data={reports}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ReportCard report={item} onPress={() => handleOpen(item)} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="file-document-outline"
                title="No reports yet"
                message="Reports and transcripts that you make are kept here, so you can share them again."
              >
                <Button label="Make one" onPress={handleBack} />
              </EmptyState>
            }
          />
        )}
      </ServerQueryContent>
    </Screen>
  );
}
