import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/theme";
import { describeInviteExpiry } from "@/domain/messages/invites";
import { useInviteDetail } from "@/hooks/messages/useInviteDetail";
import type { ScreenProps } from "@/types/navigation";

export function InviteDetailScreen({
  route,
}: ScreenProps<"InviteDetail">): ReactNode {
  const { invite } = route.params;
  const {
    conversation,
    isRevoking,
    handleShare,
    handleRevoke,
    handleOpenConversation,
    handleBack,
  } = useInviteDetail(invite);
  const isPending = invite.status === "pending";
  return (
    <Screen hasGradient title="Invite" onBack={handleBack}>
      <ScrollContent>
        {conversation ? (
          <Section title="Invite accepted">
            <Text>{conversation.peerName} has joined.</Text>
            <Button
              label="Open conversation"
              onPress={() => handleOpenConversation(conversation.id)}
            />
          </Section>
        ) : (
          <Section title="Invite code">
            <Text
              selectable
              testID="invite-code"
              variant="display"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={[styles.centered, styles.code]}
            >
              {invite.code}
            </Text>
            <Text
              variant="detail"
              color="textSecondary"
              style={styles.centered}
            >
              {describeInviteExpiry(invite)}
            </Text>
            <Text>
              {isPending
                ? `Share this with your co-parent. They sign in to Kinlog with ${invite.email} and enter the code.`
                : `This code no longer works. You can invite ${invite.email} again from Messages.`}
            </Text>
            {isPending && (
              <Button
                label="Share invite"
                icon="share-variant-outline"
                onPress={handleShare}
              />
            )}
            <Button
              isDestructive
              variant="text"
              label={isPending ? "Cancel invite" : "Remove invite"}
              isLoading={isRevoking}
              onPress={handleRevoke}
            />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  code: { letterSpacing: 3 },
});
