import type { KeyValueStore } from "@/services/device/keyValueStores/types";

/** "unset" lasts until the user answers the offer or changes the setting. */
export type LockSetting = "enabled" | "disabled" | "unset";

function getSettingKey(userId: string): string {
  return `appLock.${userId}`;
}

export async function loadLockSetting(
  keychain: KeyValueStore,
  userId: string,
): Promise<LockSetting> {
  const setting = await keychain.getItem(getSettingKey(userId));
  return (setting ?? "unset") as LockSetting;
}

export function saveLockSetting(
  keychain: KeyValueStore,
  userId: string,
  setting: LockSetting,
): Promise<void> {
  return keychain.setItem(getSettingKey(userId), setting);
}

export function deleteLockSetting(
  keychain: KeyValueStore,
  userId: string,
): Promise<void> {
  return keychain.removeItem(getSettingKey(userId));
}
