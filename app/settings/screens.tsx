import { Stack } from "@/app/navigation/Stack";

import { CategoryEditorScreen } from "./CategoryEditorScreen";
import { CategoryListScreen } from "./CategoryListScreen";
import { ProfileEditorScreen } from "./ProfileEditorScreen";
import { SettingsScreen } from "./SettingsScreen";

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
    <Stack.Screen name="CategoryList" component={CategoryListScreen} />
    <Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
  </Stack.Group>
);
