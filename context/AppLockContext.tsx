import { useQuery } from "@tanstack/react-query";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from "react";

import { QueryContent } from "@/components/QueryContent";
import {
  type ClockReading,
  isLockRequired,
} from "@/domain/account/lockTimeout";
import {
  loadLockSetting,
  type LockSetting,
  saveLockSetting,
} from "@/services/account/lockSetting";
import { logError } from "@/services/logger";
import { showErrorToast } from "@/services/toasts";

import { useAdapters } from "./AdaptersContext";
import { useSession } from "./SessionContext";
import { useRequiredContext } from "./useRequiredContext";

type AppLock = {
  setting: LockSetting;
  isLocked: boolean;
  isForeground: boolean;
  storeSetting: (setting: LockSetting) => Promise<void>;
  /** Prompts if the app is locked, and resolves to whether it is then unlocked. */
  requestUnlock: () => Promise<boolean>;
};

const AppLockContext = createContext<AppLock | null>(null);

function readClocks(): ClockReading {
  return { wallTimeMs: Date.now(), monotonicTimeMs: performance.now() };
}

function LoadedAppLockProvider({
  initialSetting,
  children,
}: PropsWithChildren<{ initialSetting: LockSetting }>): ReactNode {
  const { keychain, security } = useAdapters();
  const { user } = useSession();
  const [setting, setSetting] = useState(initialSetting);
  const [isLocked, setIsLocked] = useState(initialSetting === "enabled");
  const [isForeground, setIsForeground] = useState(false);

  useEffect(() => security.subscribeToForeground(setIsForeground), [security]);

  useEffect(() => {
    security
      .protectAppSwitcher()
      .catch((error) => logError("protectAppSwitcher", error));
  }, [security]);

  useEffect(() => {
    if (setting !== "enabled") return;
    let backgroundedAt: ClockReading | null = null;
    return security.subscribeToForeground((isNowForeground) => {
      const currentTime = readClocks();
      if (backgroundedAt && isLockRequired(backgroundedAt, currentTime))
        setIsLocked(true);
      backgroundedAt = isNowForeground ? null : (backgroundedAt ?? currentTime);
    });
  }, [security, setting]);

  async function storeSetting(newSetting: LockSetting): Promise<void> {
    await saveLockSetting(keychain, user.id, newSetting);
    setSetting(newSetting);
  }

  async function requestUnlock(): Promise<boolean> {
    if (!isLocked) return true;
    const result = await security
      .authenticateUser("Unlock Kinlog")
      .catch(showErrorToast);
    // Removing the device passcode requires that passcode, so "no_credential" unlocks too.
    const isUnlocked = result === "authenticated" || result === "no_credential";
    if (isUnlocked) setIsLocked(false);
    return isUnlocked;
  }

  return (
    <AppLockContext
      value={{ setting, isLocked, isForeground, storeSetting, requestUnlock }}
    >
      {children}
    </AppLockContext>
  );
}

/** Renders `children` only after the setting is read, so a keychain failure cannot bypass the lock. */
export function AppLockProvider({ children }: PropsWithChildren): ReactNode {
  const { keychain } = useAdapters();
  const { user } = useSession();
  const settingQuery = useQuery({
    queryKey: ["lockSetting"],
    queryFn: () => loadLockSetting(keychain, user.id),
    staleTime: "static",
  });
  return (
    <QueryContent query={settingQuery}>
      {(setting) => (
        <LoadedAppLockProvider initialSetting={setting}>
          {children}
        </LoadedAppLockProvider>
      )}
    </QueryContent>
  );
}

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, "AppLockContext");
}

/** True while the app is in the foreground and unlocked. */
export function useIsContentVisible(): boolean {
  const { isForeground, isLocked } = useAppLock();
  return isForeground && !isLocked;
}
