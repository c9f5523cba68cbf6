import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useHaptics } from "@/lib/hooks/useHaptics";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { SWIPE_SPRING } from "@/lib/theme/motion";

const THRESHOLD = 72;
const MAX_TRANSLATION = 160;

interface SwipeToExcludeProps {
  testID: string;
  isExcluded: boolean;
  onToggle(): void;
  children: ReactNode;
}

/** A left swipe, in every language, reveals the action. Releasing past the threshold performs it. */
export function SwipeToExclude({
  testID,
  isExcluded,
  onToggle,
  children,
}: SwipeToExcludeProps): ReactElement {
  const { t } = useLocalization();
  const playHaptic = useHaptics();
  // The action's label is fixed for one swipe, and is not mounted between swipes.
  const [revealedAction, setRevealedAction] = useState<"exclude" | "include" | null>(null);
  const translateX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const pendingAction = isExcluded ? "include" : "exclude";

  const gesture = usePanGesture({
    testID,
    // A right swipe activates too, so that it cancels the row's press.
    activeOffsetX: [-12, 12],
    failOffsetY: [-12, 12],
    onActivate: () => scheduleOnRN(setRevealedAction, pendingAction),
    onUpdate: ({ translationX }) => {
      const crossesThreshold = translationX < -THRESHOLD !== translateX.get() < -THRESHOLD;
      if (crossesThreshold) scheduleOnRN(playHaptic, "threshold");
      translateX.set(Math.max(-MAX_TRANSLATION, Math.min(0, translationX)));
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && translationX < -THRESHOLD) scheduleOnRN(onToggle);
      translateX.set(
        withSpring(0, SWIPE_SPRING, (isFinished) => {
          if (isFinished) scheduleOnRN(setRevealedAction, null);
        }),
      );
    },
  });

  return (
    <View>
      {revealedAction && (
        <View
          aria-hidden
          className="absolute inset-0 flex-row items-center justify-end gap-1.5 bg-accent px-4"
          style={{ direction: "ltr" }}
        >
          <Icon
            name={revealedAction === "exclude" ? "format-strikethrough-variant" : "plus"}
            size={18}
            color="on-accent"
          />
          <AppText variant="smallLabel" color="on-accent" maxScale={1.2}>
            {t(`item.${revealedAction}`)}
          </AppText>
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
