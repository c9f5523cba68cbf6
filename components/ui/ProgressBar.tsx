import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorToken } from "@/lib/theme/palette";
import { useTheme } from "@/lib/theme/ThemeContext";

interface ProgressBarProps {
  /** The filled part, from 0 to 1. */
  ratio: number;
  color: ColorToken;
}

/** A decorative bar. The text beside it states the value. */
export function ProgressBar({ ratio, color }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="h-1.5 min-w-8 flex-1 flex-row overflow-hidden rounded-full bg-divider">
      <View
        className="rounded-full"
        style={{ width: `${ratio * 100}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
