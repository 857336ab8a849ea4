import { deleteLockSetting } from "@/services/account/lockSetting";
import { createApiClient } from "@/services/api/client";
import { hasErrorCode } from "@/services/api/errors";
import { endSession } from "@/services/api/generated";
import type { Adapters } from "@/services/device/types";

import {
  clearSession,
  removeSuspendedSession,
  type Session,
  suspendedSessions,
  unrevokedTokens,
} from "./storedSession";

export async function storeSuspension(
  adapters: Adapters,
  session: Session,
): Promise<void> {
  await suspendedSessions.addItem(adapters.keychain, session);
  await clearSession(adapters);
}

export async function storeSignOut(
  adapters: Adapters,
  session: Session,
): Promise<void> {
  await unrevokedTokens.addItem(adapters.keychain, session.token);
  await clearSession(adapters);
}

export async function eraseLocalData(
  adapters: Adapters,
  userId: string,
): Promise<void> {
  await adapters.databases.deleteDatabase(userId);
  await adapters.openFileStore(userId).deleteAllFiles();
  await deleteLockSetting(adapters.keychain, userId);
  await removeSuspendedSession(adapters, userId);
  await adapters.security.clearCaches();
}

/** Resolves once the server no longer accepts `token`, and rejects if the server is unreachable. */
async function revokeToken(
  adapters: Adapters,
  token: string,
): Promise<{ isAccountErased: boolean }> {
  try {
    await endSession({ client: createApiClient(adapters.server), auth: token });
  } catch (error) {
    if (hasErrorCode(error, "account_erased")) return { isAccountErased: true };
    if (!hasErrorCode(error, "unauthenticated")) throw error;
  }
  return { isAccountErased: false };
}

/** Sends offline sign-outs to the server, and removes the records of accounts that it has since erased. */
export async function reconcileEndedSessions(
  adapters: Adapters,
): Promise<void> {
  const { keychain } = adapters;
  for (const token of await unrevokedTokens.loadItems(keychain)) {
    await revokeToken(adapters, token);
    await unrevokedTokens.removeItems(keychain, (item) => item === token);
  }
  for (const { token, user } of await suspendedSessions.loadItems(keychain)) {
    const { isAccountErased } = await revokeToken(adapters, token);
    if (isAccountErased) await eraseLocalData(adapters, user.id);
  }
}
