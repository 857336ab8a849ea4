import { useMutation } from "@tanstack/react-query";
import { toast } from "sonner-native";

import { useAdapters } from "@/context/AdaptersContext";
import { useAppLock } from "@/context/AppLockContext";
import { showErrorToast } from "@/services/toasts";

type LockSettingState = {
  isEnabled: boolean;
  handleChange: (isEnabled: boolean) => void;
};

export function useLockSetting(): LockSettingState {
  const { security } = useAdapters();
  const { setting, storeSetting } = useAppLock();
  const settingChange = useMutation({
    async mutationFn(isEnabled: boolean) {
      const result = await security.authenticateUser(
        isEnabled ? "Turn on app lock" : "Turn off app lock",
      );
      if (result === "rejected") return;
      if (result === "no_credential" && isEnabled) {
        toast.error("Set a passcode in your phone's settings first.");
        return;
      }
      await storeSetting(isEnabled ? "enabled" : "disabled");
    },
    onError: showErrorToast,
  });
  return {
    isEnabled: setting === "enabled",
    handleChange: settingChange.mutate,
  };
}
