import type { PropsWithChildren, ReactNode } from "react";

export function SocketProvider({ children }: PropsWithChildren): ReactNode {
  return children; // SCAFFOLD
}
