import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useConfirmation } from "@/context/ConfirmationContext";

import { useAppNavigation } from "./useAppNavigation";

type DiscardGuard = {
  /** Call it after a save, before leaving the screen. */
  disableGuard: () => void;
};

/** Asks before any navigation, including Android back and iOS swipe-back, removes an edited form. */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): DiscardGuard {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isDisabledRef.current) {
      const isConfirmed = await requestConfirmation({
        title: "Discard your changes?",
        message: "What you entered here hasn't been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}
