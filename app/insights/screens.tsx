import { Stack } from "@/app/navigation/Stack";

import { InsightsScreen } from "./InsightsScreen";

export const insightScreens = (
  <Stack.Group>
    <Stack.Screen name="Insights" component={InsightsScreen} />
  </Stack.Group>
);
