import { onlineManager } from "@tanstack/react-query";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from "react";

import { useAdapters } from "./AdaptersContext";

const ConnectivityContext = createContext(true);

export function ConnectivityProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { system } = useAdapters();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => system.subscribeToConnectivity(setIsOnline), [system]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  return <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>;
}

export function useIsOnline(): boolean {
  return use(ConnectivityContext);
}
