import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const DURATION_MS = 250;
const AMPLITUDE_DP = 5;
const CYCLE_COUNT = 2;

/** Shakes a field when it gets an error. Reanimated skips the animation under reduced motion. */
export function useInvalidFieldAnimation(
  errorMessage: string | undefined,
): AnimatedStyle<ViewStyle> {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (errorMessage === undefined) return;
    progress.set(0);
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [errorMessage, progress]);

  return useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          AMPLITUDE_DP * Math.sin(progress.get() * CYCLE_COUNT * 2 * Math.PI),
      },
    ],
  }));
}
