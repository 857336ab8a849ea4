import type { ReactNode } from "react";

import { SectionHeading } from "@/components/SectionHeading";
import { Text } from "@/components/Text";

type CardGroupProps = {
  title: string;
  emptyMessage: string;
  action: ReactNode;
  children: ReactNode[];
};

export function CardGroup({
  title,
  emptyMessage,
  action,
  children,
}: CardGroupProps): ReactNode {
  return (
    <>
      <SectionHeading title={title} action={action} />
      {children.length > 0 ? (
        children
      ) : (
        <Text color="textSecondary">{emptyMessage}</Text>
      )}
    </>
  );
}
