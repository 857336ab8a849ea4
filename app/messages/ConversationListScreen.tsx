import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ConnectionBanner } from "@/components/messages/ConnectionBanner";
import { ConversationCard } from "@/components/messages/ConversationCard";
import { InviteCard } from "@/components/messages/InviteCard";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SectionHeading } from "@/components/SectionHeading";
import { useConversationList } from "@/hooks/messages/useConversationList";

export function ConversationListScreen(): ReactNode {
  const {
    conversationsQuery,
    invitesQuery,
    connectionState,
    handleAdd,
    handleInvite,
    handleEnterCode,
    handleConversationPress,
    handleInvitePress,
  } = useConversationList();
  const invites = invitesQuery.data ?? [];
  return (
    <Screen
      title="Messages"
      actions={
        <IconButton icon="plus" label="New conversation" onPress={handleAdd} />
      }
    >
      <ConnectionBanner state={connectionState} />
      <QueryContent query={conversationsQuery}>
        {(conversations) => (
          <ScrollContent>
            {conversations.map((conversation) => (
              <ConversationCard
                key={conversation.id}
                conversation={conversation}
                onPress={() => handleConversationPress(conversation.id)}
              />
            ))}
            {invites.length > 0 && <SectionHeading title="Your invites" />}
            {invites.map((invite) => (
              <InviteCard
                key={invite.id}
                invite={invite}
                onPress={() => handleInvitePress(invite)}
              />
            ))}
            {invitesQuery.isError && connectionState === "connected" && (
              <Banner isError message="Your invites couldn't be loaded.">
                <Button
                  variant="text"
                  label="Try again"
                  onPress={invitesQuery.refetch}
                />
              </Banner>
            )}
            {conversations.length === 0 && invites.length === 0 && (
              <EmptyState
                icon="message-text-outline"
                title="No conversations yet"
                message="Message and call your co-parent with one dated record. They see nothing else in your account."
              >
                <Button
                  label="Invite a co-parent"
                  icon="account-plus-outline"
                  onPress={handleInvite}
                />
                <Button
                  variant="text"
                  label="Enter an invite code"
                  onPress={handleEnterCode}
                />
              </EmptyState>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
