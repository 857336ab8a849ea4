import type { Adapters } from "@/services/device/types";
import type { SignInResponse } from "@/types/api";

const SESSION_KEY = "session";
const INSTALL_MARKER_KEY = "hasSignedIn";

export type Session = SignInResponse;

export async function loadSession(adapters: Adapters): Promise<Session | null> {
  // The iOS keychain outlives an uninstall, and preferences do not.
  if (!(await adapters.preferences.getItem(INSTALL_MARKER_KEY)))
    await clearSession(adapters);
  const sessionJson = await adapters.keychain.getItem(SESSION_KEY);
  return sessionJson ? JSON.parse(sessionJson) : null;
}

export async function saveSession(
  adapters: Adapters,
  session: Session,
): Promise<void> {
  await adapters.keychain.setItem(SESSION_KEY, JSON.stringify(session));
  await adapters.preferences.setItem(INSTALL_MARKER_KEY, "true");
}

export function clearSession(adapters: Adapters): Promise<void> {
  return adapters.keychain.removeItem(SESSION_KEY);
}
