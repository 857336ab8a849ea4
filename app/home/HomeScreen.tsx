import type { ReactNode } from "react";

import { AppLockOffer } from "@/app/account/AppLockOffer";
import { HomeEventSections } from "@/app/calendar/HomeEventSections";
import { PendingRecordingNotice } from "@/app/voice/PendingRecordingNotice";
import { IconBadge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { FamilyPrompt } from "@/components/home/FamilyPrompt";
import { MonthSummaryCard } from "@/components/home/MonthSummaryCard";
import { RecentIncidents } from "@/components/home/RecentIncidents";
import { ShortcutTile } from "@/components/home/ShortcutTile";
import { IconButton } from "@/components/IconButton";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SyncIndicator } from "@/components/sync/SyncIndicator";
import { Text } from "@/components/Text";
import { useHome } from "@/hooks/home/useHome";

const MIN_TILE_WIDTH_DP = 88;

export function HomeScreen(): ReactNode {
  const home = useHome();
  const syncIndicator = <SyncIndicator {...home.syncIndicator} />;
  return (
    <Screen
      title="Kinlog"
      actions={
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={home.handleSettingsPress}
        />
      }
    >
      <QueryContent query={home.query}>
        {(summary) => (
          <ScrollContent>
            <PendingRecordingNotice />
            {summary.recentIncidents.length > 0 ? (
              <MonthSummaryCard incidentCount={summary.monthIncidentCount}>
                {syncIndicator}
              </MonthSummaryCard>
            ) : (
              <Card badge={<IconBadge icon="notebook-outline" />}>
                <Text variant="heading">No incidents yet</Text>
                {syncIndicator}
              </Card>
            )}
            <Columns>
              <Button
                label="Log incident"
                icon="plus"
                onPress={home.handleLogIncident}
              />
              <Button
                variant="outlined"
                label="Voice log"
                icon="microphone"
                onPress={home.handleVoiceLog}
              />
            </Columns>
            <Columns minColumnWidth={MIN_TILE_WIDTH_DP}>
              <ShortcutTile
                icon="message-text-outline"
                label={
                  home.unreadCount > 0
                    ? `${home.unreadCount} unread`
                    : "Messages"
                }
                onPress={home.handleMessagesPress}
              />
              <ShortcutTile
                icon="file-document-outline"
                label="Reports"
                onPress={home.handleReportsPress}
              />
              <ShortcutTile
                icon="chart-bar"
                label="Insights"
                onPress={home.handleInsightsPress}
              />
            </Columns>
            <AppLockOffer />
            {summary.isNewWorkspace && (
              <FamilyPrompt
                hasChildren={summary.hasChildren}
                hasCoparentContact={summary.hasCoparentContact}
                onChildAdd={home.handleChildAdd}
                onCoparentAdd={home.handleCoparentAdd}
              />
            )}
            <HomeEventSections />
            <RecentIncidents
              incidents={summary.recentIncidents}
              onIncidentPress={home.handleIncidentPress}
              onSeeAll={home.handleSeeAll}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
