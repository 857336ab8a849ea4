import { useQuery } from "@tanstack/react-query";

import { useAdapters } from "@/context/AdaptersContext";
import { useIsOnline } from "@/context/ConnectivityContext";
import { useSession } from "@/context/SessionContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useProfileUpdate } from "@/hooks/auth/useProfileUpdate";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { getProfile } from "@/services/api/generated";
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
  const { api } = useWorkspace();
  const { user: storedUser } = useSession();
  const profileUpdate = useProfileUpdate();
  // Another device may have changed the profile since this one stored it.
  const profileQuery = useQuery({
    queryKey: ["profile", storedUser],
    queryFn: async () => (await getProfile({ client: api.client })).data,
  });
  return {
    user: profileQuery.data ?? storedUser,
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
        { onSuccess: () => profileQuery.refetch(), onError: showErrorToast },
      ),
  };
}
