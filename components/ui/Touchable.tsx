import { type ReactElement, useRef } from "react";
import {
  type GestureResponderEvent,
  type HostInstance,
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

/** The base of every control except the keys. A label is required. */
export function Touchable({
  label,
  onPress,
  onLongPress,
  actions,
  ...pressableProps
}: TouchableProps): ReactElement {
  const elementRef = useRef<HostInstance>(null);
  const isLongPressRef = useRef(false);

  function activate(handler: (() => void) | undefined): void {
    setLastActivatedElement(elementRef.current);
    handler?.();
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
      onPress={() => activate(onPress)}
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
