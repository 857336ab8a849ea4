import type { ReactNode } from "react";

import { IconBadge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { formatDate } from "@/domain/formatting";
import type { SessionResponse } from "@/types/api";

type DeviceCardProps = { session: SessionResponse; onSignOut: () => void };

export function DeviceCard({ session, onSignOut }: DeviceCardProps): ReactNode {
  return (
    <Card
      badge={
        <IconBadge icon={session.isCurrent ? "cellphone-check" : "cellphone"} />
      }
      trailing={
        <Button
          isCompact
          isDestructive
          variant="text"
          label="Sign out"
          accessibilityLabel={`Sign out ${session.isCurrent ? "this phone" : session.deviceName}`}
          onPress={onSignOut}
        />
      }
    >
      <Text variant="bodyStrong">{session.deviceName}</Text>
      {session.isCurrent && (
        <Text variant="label" color="primary">
          This phone
        </Text>
      )}
      <Text variant="detail" color="textSecondary">
        {`Signed in\n${formatDate(session.createdAt, "dateTime")}`}
      </Text>
    </Card>
  );
}
