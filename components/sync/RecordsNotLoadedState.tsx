import type { ReactNode } from "react";

import { EmptyState } from "@/components/EmptyState";

export function RecordsNotLoadedState(): ReactNode {
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Your records haven't loaded yet"
      message="They appear here as soon as this phone connects to your account."
    />
  );
}
