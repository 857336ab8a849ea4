import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { AccountNotices } from "@/app/account/AccountNotices";
import { FamilyScreen } from "@/app/family/FamilyScreen";
import { HomeScreen } from "@/app/home/HomeScreen";
import { TimelineScreen } from "@/app/incidents/TimelineScreen";
import { ConversationListScreen } from "@/app/messages/ConversationListScreen";
import { TabBar } from "@/components/TabBar";
import { useIncidentEntryPoints } from "@/hooks/incidents/useIncidentEntryPoints";
import { useInviteLinkNavigation } from "@/hooks/messages/useInviteLinkNavigation";
import { useUnreadCount } from "@/hooks/messages/useUnreadCount";
import type { TabParamList } from "@/types/navigation";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const unreadCount = useUnreadCount();
  useInviteLinkNavigation();
  useIncidentEntryPoints();
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} unreadCount={unreadCount} />}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Timeline" component={TimelineScreen} />
        <Tab.Screen name="Messages" component={ConversationListScreen} />
        <Tab.Screen name="Family" component={FamilyScreen} />
      </Tab.Navigator>
      <AccountNotices />
    </>
  );
}
