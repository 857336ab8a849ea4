import type { SecurityAdapter } from "@/services/device/security/types";

export const browserSecurityAdapter: SecurityAdapter = {
  authenticateUser: async (promptMessage) =>
    window.confirm(
      `${promptMessage}\nOn a phone, this asks for biometrics or the passcode.`,
    )
      ? "authenticated"
      : "rejected",
  protectAppSwitcher: async () => {},
  clearCaches: async () => {},
  subscribeToForeground(listener) {
    const reportState = (): void => listener(!document.hidden);
    document.addEventListener("visibilitychange", reportState);
    reportState();
    return () => document.removeEventListener("visibilitychange", reportState);
  },
};
