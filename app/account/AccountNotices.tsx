import type { ReactNode } from "react";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { formatDate } from "@/domain/formatting";
import { useAccountNotices } from "@/hooks/account/useAccountNotices";
import type { AccountNoticeResponse } from "@/types/api";

function NoticeRow({ notice }: { notice: AccountNoticeResponse }): ReactNode {
  return notice.kind === "deletion_cancelled" ? (
    <ListRow
      icon="restore"
      title="Your account won't be deleted"
      description="Deletion had been requested. Signing in cancelled it, and your records are still here."
    />
  ) : (
    <ListRow
      icon="cellphone"
      title={`New sign-in on ${notice.deviceName}`}
      description={formatDate(notice.createdAt, "dateTime")}
    />
  );
}

export function AccountNotices(): ReactNode {
  const { notices, handleAcknowledge, handleReview } = useAccountNotices();
  if (notices.length === 0) return null;
  return (
    <BottomSheet
      title="Was this you?"
      // A tap that was meant for the screen underneath must not discard a security notice.
      onDismiss={() => {}}
      footer={
        <>
          <Button label="Review devices" onPress={handleReview} />
          <Button
            variant="text"
            label="Yes, it was me"
            onPress={handleAcknowledge}
          />
        </>
      }
    >
      {notices.map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
      <Text>If not, someone else may be able to open your inbox.</Text>
    </BottomSheet>
  );
}
