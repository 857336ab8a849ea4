import packageJson from "@/package.json";
import type { SystemAdapter } from "@/services/device/system/types";

export const browserSystemAdapter: SystemAdapter = {
  deviceName: "Browser preview",
  appVersion: packageJson.version,
  createId: () => crypto.randomUUID(),
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    for (const eventName of ["online", "offline"]) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
  playHaptic: () => {},
  openAppSettings: async () =>
    window.alert("On a phone, this opens Kinlog's page in Settings."),
  openUrl: async (url) => window.alert(`On a phone, this opens ${url}`),
  shareText: async (text) => window.alert(text),
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement("a"), {
      href: uri,
      download: fileName,
    }).click();
  },
};
