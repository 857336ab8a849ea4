import type { PropsWithChildren, ReactNode } from "react";

import { Banner } from "./Banner";
import { Button } from "./Button";

type PermissionNoticeProps = PropsWithChildren<{
  title: string;
  message: string;
  onOpenSettings: () => void;
}>;

/** Explains a denied permission. `children` are alternative actions. */
export function PermissionNotice({
  title,
  message,
  onOpenSettings,
  children,
}: PermissionNoticeProps): ReactNode {
  return (
    <Banner icon="lock-outline" title={title} message={message}>
      <Button
        isCompact
        variant="outlined"
        label="Open Settings"
        onPress={onOpenSettings}
      />
      {children}
    </Banner>
  );
}
