import { useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, type PropsWithChildren, type ReactNode } from "react";

import { QueryContent } from "@/components/QueryContent";
import {
  clearSession,
  loadSession,
  saveSession,
  type Session,
} from "@/services/session/storedSession";

import { useAdapters } from "./AdaptersContext";
import { useRequiredContext } from "./useRequiredContext";

const SESSION_QUERY_KEY = ["session"];

type SessionState = {
  session: Session | null;
  /** Stores a new session, or the current one with a changed user. */
  storeSession: (session: Session) => Promise<void>;
  /** Returns to sign-in and keeps the user's local records. */
  suspendSession: () => Promise<void>;
  /** Returns to sign-in and deletes the user's local records and files. */
  eraseLocalData: (userId: string) => Promise<void>;
};

const SessionContext = createContext<SessionState | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const sessionQuery = useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: () => loadSession(adapters),
    staleTime: Infinity,
  });

  async function storeSession(session: Session): Promise<void> {
    await saveSession(adapters, session);
    queryClient.setQueryData(SESSION_QUERY_KEY, session);
  }

  async function suspendSession(): Promise<void> {
    queryClient.setQueryData(SESSION_QUERY_KEY, null);
    await clearSession(adapters);
  }

  async function eraseLocalData(userId: string): Promise<void> {
    await suspendSession();
    await adapters.databases.deleteDatabase(userId);
    await adapters.openFileStore(userId).deleteAllFiles();
  }

  return (
    <QueryContent query={sessionQuery}>
      {(session) => (
        <SessionContext
          value={{ session, storeSession, suspendSession, eraseLocalData }}
        >
          {children}
        </SessionContext>
      )}
    </QueryContent>
  );
}

export function useSessionState(): SessionState {
  return useRequiredContext(SessionContext, "SessionContext");
}

export function useSession(): Session {
  const { session } = useSessionState();
  if (!session) throw new Error("useSession requires a signed-in user");
  return session;
}
