import type { ReactNode } from "react";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type ErrorStateProps = {
  title?: string;
  message?: string;
  onRetry: () => void;
};

export function ErrorState({
  title = "This couldn't be loaded",
  message = "Your records haven't been changed.",
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
