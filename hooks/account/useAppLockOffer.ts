import { useAppLock } from "@/context/AppLockContext";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { countIncidents } from "@/services/database/queries/incidents";
import { showErrorToast } from "@/services/toasts";

import { useLockSetting } from "./useLockSetting";

type AppLockOfferState = {
  isVisible: boolean;
  handleAccept: () => void;
  handleDecline: () => void;
};

export function useAppLockOffer(): AppLockOfferState {
  const { setting, storeSetting } = useAppLock();
  const { handleChange } = useLockSetting();
  const { data: isVisible = false } = useLocalQuery(
    ["appLockOffer", setting],
    (database) => setting === "unset" && countIncidents(database, {}) > 0,
  );
  return {
    isVisible,
    handleAccept: () => handleChange(true),
    handleDecline: () => storeSetting("disabled").catch(showErrorToast),
  };
}
