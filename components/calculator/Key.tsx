import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { type HostInstance, Platform, StyleSheet, View } from "react-native";
import { GestureDetector, useTapGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { setLastActivatedElement } from "@/lib/platform/screenReader";
import { KEY_GAP } from "@/lib/theme/layout";
import { KEY_RELEASE_TIMING } from "@/lib/theme/motion";
import { useTheme } from "@/lib/theme/ThemeContext";

export const KEY_TONES = {
  digit: { background: "bg-card", color: "content" },
  control: { background: "bg-control", color: "content" },
  operator: { background: "bg-accent-tint", color: "accent-text" },
  primary: { background: "bg-accent", color: "on-accent" },
} as const;

export type KeyTone = keyof typeof KEY_TONES;

/** When a key acts: on touch, on touch and then repeatedly while held, or when released. */
export type KeyTrigger = "pressIn" | "repeat" | "release";

interface KeyProps {
  label: string;
  /** Spoken after the label. */
  valueText?: string;
  tone: KeyTone;
  trigger?: KeyTrigger;
  columnSpan?: number;
  isSelected?: boolean;
  disabled?: boolean;
  onActivate(): void;
  children: ReactNode;
}

const REPEAT_DELAY_MS = 450;
const REPEAT_INTERVAL_MS = 70;
const MAX_HOLD_MS = 60_000;
const MAX_TOUCH_TRAVEL = 24;
const PRESSED_OPACITY = 0.14;
/** TalkBack's double tap is this action. VoiceOver would list it, and has its own event. */
const SCREEN_READER_ACTIONS = Platform.select({ android: [{ name: "activate" }] });

/**
 * One key, whose touch area includes half of the gap around it. It uses a gesture because
 * Pressable tracks one touch at a time and drops a key when two thumbs overlap.
 */
export function Key({
  label,
  valueText,
  tone,
  trigger = "pressIn",
  columnSpan = 1,
  isSelected,
  disabled = false,
  onActivate,
  children,
}: KeyProps): ReactElement {
  const { colors } = useTheme();
  const elementRef = useRef<HostInstance>(null);
  const repeatTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const overlayOpacity = useSharedValue(0);
  const overlayStyle = useAnimatedStyle(() => ({ opacity: overlayOpacity.get() }));

  useEffect(() => () => clearTimeout(repeatTimerRef.current), []);

  function activateKey(): void {
    if (disabled) return;
    setLastActivatedElement(elementRef.current);
    onActivate();
  }

  function scheduleRepeat(delay: number): void {
    clearTimeout(repeatTimerRef.current);
    repeatTimerRef.current = setTimeout(() => {
      activateKey();
      scheduleRepeat(REPEAT_INTERVAL_MS);
    }, delay);
  }

  const gesture = useTapGesture({
    testID: `key-${label}`,
    runOnJS: true,
    enabled: !disabled,
    maxDuration: MAX_HOLD_MS,
    // Without this, iOS waits after two overlapping touches and ignores the next one.
    maxDelay: 0,
    // A release key yields to a scroll. The others have acted already, and stay held.
    maxDistance: trigger === "release" ? MAX_TOUCH_TRAVEL : undefined,
    shouldCancelWhenOutside: trigger === "release",
    cancelsJSResponder: false,
    onBegin: () => {
      overlayOpacity.set(PRESSED_OPACITY);
      if (trigger !== "release") activateKey();
      if (trigger === "repeat") scheduleRepeat(REPEAT_DELAY_MS);
    },
    // A second thumb on a key that is still held begins no new gesture.
    onTouchesDown: ({ numberOfTouches }) => {
      if (numberOfTouches > 1 && trigger !== "release") activateKey();
    },
    onActivate: () => {
      if (trigger === "release") activateKey();
    },
    onFinalize: () => {
      clearTimeout(repeatTimerRef.current);
      overlayOpacity.set(withTiming(0, KEY_RELEASE_TIMING));
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View
        ref={elementRef}
        accessible
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        aria-selected={isSelected}
        aria-disabled={disabled}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={activateKey}
        onAccessibilityTap={activateKey}
        // A browser follows a touch with a click, which would land on a sheet that the key opened.
        onTouchEnd={(event) => event.preventDefault()}
        style={{ flex: columnSpan }}
      >
        <View
          className={`flex-1 items-center justify-center overflow-hidden rounded-key ${KEY_TONES[tone].background}`}
          style={{ margin: KEY_GAP / 2, opacity: disabled ? 0.45 : 1 }}
        >
          <Animated.View
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.content }, overlayStyle]}
          />
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
