import { Stack } from "@/app/navigation/Stack";

import { SettingsScreen } from "./SettingsScreen";

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </Stack.Group>
);
