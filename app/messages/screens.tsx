import { Stack } from "@/app/navigation/Stack";

import { AcceptInviteScreen } from "./AcceptInviteScreen";
import { InviteDetailScreen } from "./InviteDetailScreen";
import { InviteScreen } from "./InviteScreen";
import { MessageSearchScreen } from "./MessageSearchScreen";
import { ThreadScreen } from "./ThreadScreen";

export const messageScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Thread"
      component={ThreadScreen}
      getId={({ params }) => params.conversationId}
    />
    <Stack.Screen name="MessageSearch" component={MessageSearchScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="InviteDetail" component={InviteDetailScreen} />
    <Stack.Screen
      name="AcceptInvite"
      component={AcceptInviteScreen}
      getId={({ params }) => params.code}
    />
  </Stack.Group>
);
