import type { PropsWithChildren, ReactNode } from "react";

export function InviteLinkProvider({ children }: PropsWithChildren): ReactNode {
  return children; // SCAFFOLD
}
