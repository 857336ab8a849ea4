import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Keeps Android's back button from reaching the navigator under a call screen. */
export function useBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}
