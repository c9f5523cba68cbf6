import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const ENTRANCE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/**
 * Fades a view in on mount while it slides from `offsetY`. Reanimated skips the animation when
 * the system's Reduce Motion is on.
 */
export function useEntranceStyle(offsetY: number, isEnabled = true): AnimatedStyle<ViewStyle> {
  const progress = useSharedValue(isEnabled ? 0 : 1);
  useEffect(() => {
    progress.set(withTiming(1, ENTRANCE_TIMING));
  }, [progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
}
