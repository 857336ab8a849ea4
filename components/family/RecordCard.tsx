import type { ComponentProps, ReactNode } from "react";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";

type RecordCardProps = ComponentProps<typeof Card> & {
  title: string;
  /** Joined on one line, without the empty ones. */
  details: (string | null)[];
};

/** Without `onPress`, it is the heading of a detail screen and has a larger title. */
export function RecordCard({
  title,
  details,
  children,
  ...cardProps
}: RecordCardProps): ReactNode {
  const detailText = details.filter(Boolean).join(" · ");
  return (
    <Card {...cardProps}>
      <Text variant={cardProps.onPress ? "bodyStrong" : "title"}>{title}</Text>
      {children}
      {detailText !== "" && (
        <Text variant="detail" color="textSecondary">
          {detailText}
        </Text>
      )}
    </Card>
  );
}
