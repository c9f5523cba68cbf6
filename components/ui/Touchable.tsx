import { type ReactElement, useRef } from "react";
import {
  type GestureResponderEvent,
  type HostInstance,
  Platform,
  Pressable,
  type PressableProps,
} from "react-native";

import { setLastActivatedElement } from "@/lib/platform/screenReader";

export interface ScreenReaderAction {
  label: string;
  onPerform(): void;
}

interface TouchableProps extends Omit<PressableProps, "onPress" | "onLongPress"> {
  label: string;
  onPress(): void;
  onLongPress?(): void;
  /** The screen reader's equivalents of the control's swipes and long press. */
  actions?: readonly ScreenReaderAction[];
}

const LONG_PRESS_DELAY_MS = 400;
const MAX_PRESS_TRAVEL = 12;

/** The base of every control except the keys. A label is required. */
export function Touchable({
  label,
  onPress,
  onPressIn,
  onLongPress,
  actions,
  ...pressableProps
}: TouchableProps): ReactElement {
  const elementRef = useRef<HostInstance>(null);
  const isLongPressRef = useRef(false);
  const pressStartXRef = useRef<number>(undefined);

  function activate(handler: (() => void) | undefined): void {
    setLastActivatedElement(elementRef.current);
    handler?.();
  }

  function handlePressIn(event: GestureResponderEvent): void {
    pressStartXRef.current = event.nativeEvent.pageX;
    onPressIn?.(event);
  }

  /** A browser reports a click after a mouse drag too, which a swipe has already handled. */
  function handlePress(event: GestureResponderEvent): void {
    const startX = pressStartXRef.current;
    pressStartXRef.current = undefined;
    const isMouseDrag =
      Platform.OS === "web" &&
      startX !== undefined &&
      Math.abs(event.nativeEvent.pageX - startX) > MAX_PRESS_TRAVEL;
    if (!isMouseDrag) activate(onPress);
  }

  function handleLongPress(): void {
    isLongPressRef.current = true;
    activate(onLongPress);
  }

  /** A browser follows a touch with a click, which would land on the menu of a long press. */
  function handleTouchEnd(event: GestureResponderEvent): void {
    if (isLongPressRef.current) event.preventDefault();
    isLongPressRef.current = false;
  }

  return (
    <Pressable
      ref={elementRef}
      role="button"
      aria-label={label}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPressIn={handlePressIn}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      onTouchEnd={handleTouchEnd}
      accessibilityActions={actions?.map((action) => ({ name: action.label, label: action.label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        activate(actions?.find((action) => action.label === nativeEvent.actionName)?.onPerform)
      }
      {...pressableProps}
    />
  );
}
