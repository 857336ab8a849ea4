import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { ReactNode } from "react";

import { accountScreens } from "@/app/account/screens";
import { calendarScreens } from "@/app/calendar/screens";
import { familyScreens } from "@/app/family/screens";
import { incidentScreens } from "@/app/incidents/screens";
import { insightScreens } from "@/app/insights/screens";
import { messageScreens } from "@/app/messages/screens";
import { reportScreens } from "@/app/reports/screens";
import { settingsScreens } from "@/app/settings/screens";
import { syncScreens } from "@/app/sync/screens";
import { voiceScreens } from "@/app/voice/screens";
import { useColors } from "@/hooks/ui/useColors";

import { Stack } from "./Stack";
import { TabNavigator } from "./TabNavigator";

export function RootNavigator(): ReactNode {
  const colors = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, ...colors } }}
    >
      {/* No screen uses a modal presentation, which would appear above the lock screen. */}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {accountScreens}
        {calendarScreens}
        {familyScreens}
        {incidentScreens}
        {insightScreens}
        {messageScreens}
        {reportScreens}
        {settingsScreens}
        {syncScreens}
        {voiceScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
