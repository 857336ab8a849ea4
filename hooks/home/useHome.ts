import type { UseQueryResult } from "@tanstack/react-query";

import { toCalendarDate } from "@/domain/dates";
import { useCurrentTime } from "@/hooks/data/useCurrentTime";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useUnreadCount } from "@/hooks/messages/useUnreadCount";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useTimelineNavigation } from "@/hooks/navigation/useTimelineNavigation";
import { useSyncIndicator } from "@/hooks/sync/useSyncIndicator";
import {
  getHomeSummary,
  type HomeSummary,
} from "@/services/database/queries/home";

type HomeState = {
  query: UseQueryResult<HomeSummary>;
  syncIndicator: ReturnType<typeof useSyncIndicator>;
  unreadCount: number;
  handleLogIncident: () => void;
  handleVoiceLog: () => void;
  handleMessagesPress: () => void;
  handleReportsPress: () => void;
  handleInsightsPress: () => void;
  handleSettingsPress: () => void;
  handleIncidentPress: (incidentId: string) => void;
  handleSeeAll: () => void;
  handleChildAdd: () => void;
  handleCoparentAdd: () => void;
};

export function useHome(): HomeState {
  const navigation = useAppNavigation();
  const openTimeline = useTimelineNavigation();
  const currentDate = toCalendarDate(useCurrentTime());
  return {
    query: useLocalQuery(["homeSummary", currentDate], (database) =>
      getHomeSummary(database, currentDate),
    ),
    syncIndicator: useSyncIndicator(),
    unreadCount: useUnreadCount(),
    handleLogIncident: () => navigation.navigate("IncidentEditor"),
    handleVoiceLog: () => navigation.navigate("VoiceLog"),
    handleMessagesPress: () =>
      navigation.navigate("Tabs", { screen: "Messages" }),
    handleReportsPress: () => navigation.navigate("Reports"),
    handleInsightsPress: () => navigation.navigate("Insights"),
    handleSettingsPress: () => navigation.navigate("Settings"),
    handleIncidentPress: (incidentId) =>
      navigation.navigate("IncidentDetail", { incidentId }),
    handleSeeAll: () => openTimeline({}),
    handleChildAdd: () => navigation.navigate("ChildEditor", {}),
    handleCoparentAdd: () =>
      navigation.navigate("ContactEditor", { relation: "coparent" }),
  };
}
