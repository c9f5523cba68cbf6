import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { IconButton } from "@/components/ui/IconButton";
import { useEntranceStyle } from "@/lib/hooks/useEntranceStyle";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";
import { useLocalization } from "@/lib/i18n/LocalizationContext";

import { useModal } from "./ModalContext";
import { ModalTitle } from "./ModalTitle";

interface SheetProps {
  /** A title with a close button, or an element that contains a ModalHeading. */
  header: string | ReactElement;
  /** Set when `children` is a list that scrolls by itself. */
  isList?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

const DISMISS_DISTANCE = 64;

/** A bottom sheet. Dragging its header down dismisses it. */
export function Sheet({ header, isList = false, footer, children }: SheetProps): ReactElement {
  const { t } = useLocalization();
  const { dismissModal } = useModal();
  const insets = useSafeAreaInsets();
  const { sheetWidth } = useScreenLayout();
  const entranceStyle = useEntranceStyle(48);
  const dragY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragY.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: ({ translationY }) => dragY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, canceled }) => {
      if (!canceled && translationY > DISMISS_DISTANCE) scheduleOnRN(dismissModal);
      dragY.set(withTiming(0));
    },
  });

  return (
    <View
      pointerEvents="box-none"
      className="flex-1 items-center justify-end"
      style={{ paddingTop: insets.top + 8 }}
    >
      <Animated.View style={[{ width: sheetWidth, flexShrink: 1 }, entranceStyle]}>
        <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={dismissModal}
            className="shrink rounded-t-3xl bg-card"
            style={{ paddingBottom: Math.max(insets.bottom, 16) }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="px-5">
                <View className="mb-1 mt-2 h-1 w-9 self-center rounded-full bg-track" />
                {typeof header === "string" ? (
                  <View className="-me-2.5 min-h-12 flex-row items-center gap-2">
                    <ModalTitle title={header} />
                    <IconButton icon="close" label={t("common.close")} onPress={dismissModal} />
                  </View>
                ) : (
                  header
                )}
              </View>
            </GestureDetector>
            {isList ? (
              children
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-5">
                {children}
              </ScrollView>
            )}
            {footer && <View className="gap-3 px-5 pt-3">{footer}</View>}
          </View>
        </Animated.View>
      </Animated.View>
    </View>
  );
}
