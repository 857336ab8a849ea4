import { Stack } from "@/app/navigation/Stack";

import { SyncStatusScreen } from "./SyncStatusScreen";

export const syncScreens = (
  <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
);
