import type { ReactNode } from "react";

import { IconBadge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { describeInviteExpiry } from "@/domain/messages/invites";
import type { InviteResponse } from "@/types/api";

type InviteCardProps = { invite: InviteResponse; onPress: () => void };

export function InviteCard({ invite, onPress }: InviteCardProps): ReactNode {
  return (
    <Card badge={<IconBadge icon="email-outline" />} onPress={onPress}>
      <Text variant="bodyStrong">{invite.email}</Text>
      <Text variant="detail" color="textSecondary">
        {describeInviteExpiry(invite)}
      </Text>
    </Card>
  );
}
