import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export type HapticKind = "key" | "commit" | "threshold" | "longPress" | "error";

/** These constants exist on every supported Android version and need no VIBRATE permission. */
const ANDROID_HAPTICS: Record<HapticKind, Haptics.AndroidHaptics> = {
  key: Haptics.AndroidHaptics.Keyboard_Tap,
  commit: Haptics.AndroidHaptics.Virtual_Key,
  threshold: Haptics.AndroidHaptics.Clock_Tick,
  longPress: Haptics.AndroidHaptics.Long_Press,
  error: Haptics.AndroidHaptics.Long_Press,
};

const IOS_HAPTICS: Record<HapticKind, () => Promise<void>> = {
  key: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  commit: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  threshold: () => Haptics.selectionAsync(),
  longPress: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  if (Platform.OS === "android") void Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[kind]);
  else if (Platform.OS === "ios") void IOS_HAPTICS[kind]();
}
