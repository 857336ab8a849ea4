import type { Adapters } from "@/services/device/types";
import type { SignInResponse } from "@/types/api";

import { StoredList } from "./storedList";

const SESSION_KEY = "session";
const INSTALL_MARKER_KEY = "hasSignedIn";

export type Session = SignInResponse;

/** Sessions that the server revoked, whose records are still on this device. */
export const suspendedSessions = new StoredList<Session>("suspendedSessions");
/** Tokens of sign-outs that have not reached the server. */
export const unrevokedTokens = new StoredList<string>("unrevokedTokens");

export async function loadSession(adapters: Adapters): Promise<Session | null> {
  // The iOS keychain outlives an uninstall, and preferences do not.
  if (!(await adapters.preferences.getItem(INSTALL_MARKER_KEY))) {
    await clearSession(adapters);
    await suspendedSessions.saveItems(adapters.keychain, []);
  }
  const sessionJson = await adapters.keychain.getItem(SESSION_KEY);
  return sessionJson ? JSON.parse(sessionJson) : null;
}

export async function saveSession(
  adapters: Adapters,
  session: Session,
): Promise<void> {
  await adapters.keychain.setItem(SESSION_KEY, JSON.stringify(session));
  await adapters.preferences.setItem(INSTALL_MARKER_KEY, "true");
  await removeSuspendedSession(adapters, session.user.id);
}

export function clearSession(adapters: Adapters): Promise<void> {
  return adapters.keychain.removeItem(SESSION_KEY);
}

export function removeSuspendedSession(
  { keychain }: Adapters,
  userId: string,
): Promise<void> {
  return suspendedSessions.removeItems(
    keychain,
    ({ user }) => user.id === userId,
  );
}

export async function findSuspendedToken(
  { keychain }: Adapters,
  email: string,
): Promise<string | undefined> {
  const sessions = await suspendedSessions.loadItems(keychain);
  return sessions.findLast(({ user }) => user.email === email)?.token;
}
