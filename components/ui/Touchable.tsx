import { type ReactElement, useRef } from "react";
import { type HostInstance, Pressable, type PressableProps } from "react-native";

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

  function activate(handler: (() => void) | undefined): void {
    setLastActivatedElement(elementRef.current);
    handler?.();
  }

  return (
    <Pressable
      ref={elementRef}
      role="button"
      aria-label={label}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => activate(onPress)}
      onLongPress={onLongPress && (() => activate(onLongPress))}
      accessibilityActions={actions?.map((action) => ({ name: action.label, label: action.label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        activate(actions?.find((action) => action.label === nativeEvent.actionName)?.onPerform)
      }
      {...pressableProps}
    />
  );
}
