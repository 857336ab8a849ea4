import { Stack } from "@/app/navigation/Stack";

import { VoiceLogScreen } from "./VoiceLogScreen";

export const voiceScreens = (
  <Stack.Screen name="VoiceLog" component={VoiceLogScreen} />
);
