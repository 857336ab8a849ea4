import type { ReactNode } from "react";

import { Screen } from "@/components/Screen";

export function ConversationListScreen(): ReactNode {
  return <Screen title="Messages" />; // SCAFFOLD
}
