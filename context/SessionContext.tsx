import { useQuery, useQueryClient } from "@tanstack/react-query";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
} from "react";

import { QueryContent } from "@/components/QueryContent";
import { logError } from "@/services/logger";
import {
  eraseLocalData,
  reconcileEndedSessions,
  storeSignOut,
  storeSuspension,
} from "@/services/session/endedSessions";
import {
  loadSession,
  saveSession,
  type Session,
  suspendedSessions,
} from "@/services/session/storedSession";

import { useAdapters } from "./AdaptersContext";
import { useIsOnline } from "./ConnectivityContext";
import { useRequiredContext } from "./useRequiredContext";

const SESSION_QUERY_KEY = ["session"];

type SessionState = {
  session: Session | null;
  /** Whether this device holds the records of a session that the server revoked. */
  hasSuspendedSession: boolean;
  /** Stores a new session, or the current one with a changed user. */
  storeSession: (session: Session) => Promise<void>;
  /** Returns to sign-in and keeps the user's local records. */
  suspendSession: () => Promise<void>;
  /** Returns to sign-in and deletes the user's local records and files. Works offline. */
  signOut: () => Promise<void>;
};

const SessionContext = createContext<SessionState | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const sessionQuery = useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: () => loadSession(adapters),
    staleTime: Infinity,
  });
  const token = sessionQuery.data?.token;
  const { data: suspensions = [], refetch: reloadSuspensions } = useQuery({
    queryKey: ["suspendedSessions"],
    queryFn: () => suspendedSessions.loadItems(adapters.keychain),
  });

  useEffect(() => {
    if (!isOnline) return;
    reconcileEndedSessions(adapters)
      .then(() => reloadSuspensions())
      .catch((error) => logError("reconcileEndedSessions", error));
  }, [adapters, isOnline, token, reloadSuspensions]);

  /** Returns null if this render's session has ended, so that a late 401 cannot end the next one. */
  function findActiveSession(): Session | null {
    const session = queryClient.getQueryData<Session | null>(SESSION_QUERY_KEY);
    return session && session.token === token ? session : null;
  }

  async function storeSession(session: Session): Promise<void> {
    await saveSession(adapters, session);
    queryClient.setQueryData(SESSION_QUERY_KEY, session);
    await reloadSuspensions();
  }

  async function suspendSession(): Promise<void> {
    const session = findActiveSession();
    if (!session) return;
    queryClient.setQueryData(SESSION_QUERY_KEY, null);
    await storeSuspension(adapters, session);
    await reloadSuspensions();
  }

  async function signOut(): Promise<void> {
    const session = findActiveSession();
    if (!session) return;
    await storeSignOut(adapters, session);
    queryClient.setQueryData(SESSION_QUERY_KEY, null);
    await eraseLocalData(adapters, session.user.id);
  }

  return (
    <QueryContent query={sessionQuery}>
      {(session) => (
        <SessionContext
          value={{
            session,
            hasSuspendedSession: suspensions.length > 0,
            storeSession,
            suspendSession,
            signOut,
          }}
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
