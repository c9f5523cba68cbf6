import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { MenuAction } from "@/components/ui/MenuRow";
import { Touchable } from "@/components/ui/Touchable";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { SWIPE_SPRING } from "@/lib/theme/motion";

const BUTTON_WIDTH = 92;
const BUTTON_GAP = 8;
/** The seconds of a release's velocity that count toward where the row settles. */
const VELOCITY_PROJECTION = 0.1;

interface SwipeActionsProps {
  testID: string;
  actions: readonly MenuAction[];
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  children: ReactNode;
}

/** A swipe toward the start of the reading direction reveals buttons at the row's end. */
export function SwipeActions({
  testID,
  actions,
  isOpen,
  onOpenChange,
  children,
}: SwipeActionsProps): ReactElement {
  const sign = useLocalization().direction === "rtl" ? 1 : -1;
  const openDistance = actions.length * (BUTTON_WIDTH + BUTTON_GAP);
  const restDistance = isOpen ? openDistance : 0;
  const distance = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: sign * distance.get() }] }));
  const buttonsStyle = useAnimatedStyle(() => ({ opacity: distance.get() / openDistance }));

  useEffect(() => {
    distance.set(withSpring(restDistance, SWIPE_SPRING));
  }, [distance, restDistance]);

  const gesture = usePanGesture({
    testID,
    activeOffsetX: [-12, 12],
    failOffsetY: [-12, 12],
    onUpdate: ({ translationX }) => {
      distance.set(Math.max(0, Math.min(openDistance, restDistance + sign * translationX)));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      const projected = restDistance + sign * (translationX + velocityX * VELOCITY_PROJECTION);
      const shouldOpen = projected > openDistance / 2;
      distance.set(withSpring(shouldOpen ? openDistance : 0, SWIPE_SPRING));
      scheduleOnRN(onOpenChange, shouldOpen);
    },
  });

  return (
    <View className="overflow-hidden rounded-card">
      <Animated.View
        aria-hidden={!isOpen}
        style={[{ position: "absolute", inset: 0 }, buttonsStyle]}
      >
        <View className="flex-1 flex-row justify-end" style={{ gap: BUTTON_GAP }}>
          {actions.map(({ icon, label, isDestructive, onPerform }) => {
            const color = isDestructive ? "on-danger" : "content";
            return (
              <Touchable
                key={label}
                label={label}
                onPress={() => {
                  onOpenChange(false);
                  onPerform();
                }}
                className={`items-center justify-center gap-1 rounded-card active:opacity-70 ${isDestructive ? "bg-danger" : "bg-control"}`}
                style={{ width: BUTTON_WIDTH }}
              >
                <Icon name={icon} size={22} color={color} />
                <AppText variant="caption" color={color} align="center" maxScale={1}>
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
