import type { KeyValueStore } from "@/services/device/keyValueStores/types";

export function createBrowserKeyValueStore(namespace: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}.${key}`),
    setItem: async (key, value) =>
      localStorage.setItem(`${namespace}.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${namespace}.${key}`),
  };
}
