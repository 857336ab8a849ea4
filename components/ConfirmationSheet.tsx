import type { ReactNode } from "react";

import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { Text } from "./Text";

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmationSheetProps = Confirmation & {
  onAnswer: (isConfirmed: boolean) => void;
};

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onAnswer,
}: ConfirmationSheetProps): ReactNode {
  return (
    <BottomSheet
      title={title}
      onDismiss={() => onAnswer(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            isDestructive={isDestructive}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="text"
            label={cancelLabel}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <Text>{message}</Text>
    </BottomSheet>
  );
}
