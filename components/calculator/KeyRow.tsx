import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { KEY_GAP, SMALL_KEY_HEIGHT } from "@/lib/theme/layout";

interface KeyRowProps {
  /** The height of the keys. Rows taller than the minimum shrink where the screen is short. */
  keyHeight?: number;
  width?: number;
  children: ReactNode;
}

export function KeyRow({
  keyHeight = SMALL_KEY_HEIGHT,
  width,
  children,
}: KeyRowProps): ReactElement {
  const flexShrink = keyHeight > SMALL_KEY_HEIGHT ? 1 : 0;
  return (
    <View className="flex-row" style={{ height: keyHeight + KEY_GAP, width, flexShrink }}>
      {children}
    </View>
  );
}
