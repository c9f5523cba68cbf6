import { type HapticKind, playHaptic } from "@/lib/platform/haptics";
import { useAppState } from "@/lib/state/contexts";

/** Returns a function that plays a haptic if the setting is on. */
export function useHaptics(): (kind: HapticKind) => void {
  const app = useAppState();
  return (kind) => {
    if (app.settings.getState().haptics) playHaptic(kind);
  };
}
