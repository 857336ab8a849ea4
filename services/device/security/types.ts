import type { Unsubscribe } from "@/services/emitter";

/** "no_credential" means that the device has neither biometrics nor a passcode. */
export type AuthenticationResult =
  "authenticated" | "rejected" | "no_credential";

export type SecurityAdapter = {
  /** Prompts for biometrics, with the device passcode as fallback. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** Keeps the app's content out of the snapshot that the app switcher shows. */
  protectAppSwitcher(): Promise<void>;
  /** Deletes the copies that pickers and image views leave outside the user's file store. */
  clearCaches(): Promise<void>;
  /** Calls `listener` with the current state, then on each change. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
};
