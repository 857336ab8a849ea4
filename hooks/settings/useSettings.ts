import { useAdapters } from "@/context/AdaptersContext";
import { useIsOnline } from "@/context/ConnectivityContext";
import { useSession } from "@/context/SessionContext";
import { useProfileUpdate } from "@/hooks/auth/useProfileUpdate";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { showErrorToast } from "@/services/toasts";
import type { UserResponse } from "@/types/api";

type SettingsState = {
  user: UserResponse;
  appVersion: string;
  isOnline: boolean;
  isSavingProfile: boolean;
  handleBack: () => void;
  handleProfilePress: () => void;
  handleCategoriesPress: () => void;
  handleRecentlyDeletedPress: () => void;
  handleEmailNotificationsChange: (isEnabled: boolean) => void;
};

export function useSettings(): SettingsState {
  const navigation = useAppNavigation();
  const profileUpdate = useProfileUpdate();
  return {
    user: useSession().user,
    appVersion: useAdapters().system.appVersion,
    isOnline: useIsOnline(),
    isSavingProfile: profileUpdate.isPending,
    handleBack: navigation.goBack,
    handleProfilePress: () => navigation.navigate("ProfileEditor"),
    handleCategoriesPress: () => navigation.navigate("CategoryList"),
    handleRecentlyDeletedPress: () => navigation.navigate("RecentlyDeleted"),
    handleEmailNotificationsChange: (emailNotificationsEnabled) =>
      profileUpdate.mutate(
        { emailNotificationsEnabled },
        { onError: showErrorToast },
      ),
  };
}
