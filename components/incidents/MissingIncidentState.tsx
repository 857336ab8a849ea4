import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";

export function MissingIncidentState(): ReactNode {
  return (
    <EmptyState
      icon="file-hidden"
      title="This incident isn't here"
      message="It was permanently deleted, or it hasn't reached this phone yet."
    />
  );
}
