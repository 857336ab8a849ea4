import { useUnreadCount } from "@/hooks/messages/useUnreadCount";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";

type HomeState = {
  unreadCount: number;
  handleLogIncident: () => void;
  handleVoiceLog: () => void;
  handleMessagesPress: () => void;
  handleReportsPress: () => void;
  handleInsightsPress: () => void;
  handleSettingsPress: () => void;
};

export function useHome(): HomeState {
  const navigation = useAppNavigation();
  return {
    unreadCount: useUnreadCount(),
    handleLogIncident: () => navigation.navigate("IncidentEditor"),
    handleVoiceLog: () => navigation.navigate("VoiceLog"),
    handleMessagesPress: () =>
      navigation.navigate("Tabs", { screen: "Messages" }),
    handleReportsPress: () => navigation.navigate("Reports"),
    handleInsightsPress: () => navigation.navigate("Insights"),
    handleSettingsPress: () => navigation.navigate("Settings"),
  };
}
