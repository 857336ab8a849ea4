import { useEffect, useState } from "react";
import { useFormState } from "react-hook-form";

import { useIsOnline } from "@/context/ConnectivityContext";
import { useDisplayNameForm } from "@/hooks/auth/useDisplayNameForm";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useDiscardGuard } from "@/hooks/navigation/useDiscardGuard";

type ProfileEditorState = ReturnType<typeof useDisplayNameForm> & {
  isOnline: boolean;
  handleClose: () => void;
};

export function useProfileEditor(): ProfileEditorState {
  const navigation = useAppNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const form = useDisplayNameForm(() => setIsSaved(true));
  const { isDirty } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !isSaved);

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return { ...form, isOnline: useIsOnline(), handleClose: navigation.goBack };
}
