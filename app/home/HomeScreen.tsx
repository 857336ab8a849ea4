import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { ShortcutTile } from "@/components/home/ShortcutTile";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { useHome } from "@/hooks/home/useHome";

const MIN_TILE_WIDTH_DP = 88;

export function HomeScreen(): ReactNode {
  const home = useHome();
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
      <ScrollContent>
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
              home.unreadCount > 0 ? `${home.unreadCount} unread` : "Messages"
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
      </ScrollContent>
    </Screen>
  );
}
