import type { ReactNode } from "react";

import { Screen } from "@/components/Screen";

export function TimelineScreen(): ReactNode {
  return <Screen title="Timeline" />; // SCAFFOLD
}
