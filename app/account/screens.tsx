import { Stack } from "@/app/navigation/Stack";

import { ChangeEmailScreen } from "./ChangeEmailScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { DevicesScreen } from "./DevicesScreen";

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
