import { Stack } from "@/app/navigation/Stack";

import { KeyInfoEditorScreen } from "./KeyInfoEditorScreen";
import { KeyInfoListScreen } from "./KeyInfoListScreen";

export const familyScreens = (
  <Stack.Group>
    <Stack.Screen name="KeyInfoList" component={KeyInfoListScreen} />
    <Stack.Screen name="KeyInfoEditor" component={KeyInfoEditorScreen} />
  </Stack.Group>
);
