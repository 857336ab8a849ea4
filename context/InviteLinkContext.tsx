import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from "react";

import { findInviteCode } from "@/domain/messages/invites";
import { logError } from "@/services/logger";

import { useAdapters } from "./AdaptersContext";
import { useRequiredContext } from "./useRequiredContext";

const STORAGE_KEY = "pendingInviteCode";

type InviteLink = { pendingCode: string | null; clearPendingCode: () => void };

const InviteLinkContext = createContext<InviteLink | null>(null);

function logStorageError(error: unknown): void {
  logError("storeInviteCode", error);
}

/** Holds an invite link's code until sign-in. It is stored, since the OS can end the app while the user reads their email. */
export function InviteLinkProvider({ children }: PropsWithChildren): ReactNode {
  const { links, preferences } = useAdapters();
  const [pendingCode, setPendingCode] = useState<string | null>(null);

  useEffect(() => {
    preferences.getItem(STORAGE_KEY).then((storedCode) => {
      if (storedCode) setPendingCode((code) => code ?? storedCode);
    }, logStorageError);
    return links.subscribeToUrls((url) => {
      const code = findInviteCode(url);
      if (!code) return;
      setPendingCode(code);
      preferences.setItem(STORAGE_KEY, code).catch(logStorageError);
    });
  }, [links, preferences]);

  const clearPendingCode = useCallback(() => {
    setPendingCode(null);
    preferences.removeItem(STORAGE_KEY).catch(logStorageError);
  }, [preferences]);

  return (
    <InviteLinkContext value={{ pendingCode, clearPendingCode }}>
      {children}
    </InviteLinkContext>
  );
}

export function useInviteLink(): InviteLink {
  return useRequiredContext(InviteLinkContext, "InviteLinkContext");
}
