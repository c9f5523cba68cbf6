import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "@/lib/theme/ThemeContext";

const TARGET_TOOTH_WIDTH = 12;

/** The torn end of the tape: a row of squares turned 45°, clipped to their lower halves. */
export function SerratedEdge({ width }: { width: number }): ReactElement {
  const { colors } = useTheme();
  const toothCount = Math.round(width / TARGET_TOOTH_WIDTH);
  const toothWidth = width / toothCount;
  const side = toothWidth / Math.SQRT2;
  return (
    <View style={{ height: toothWidth / 2, overflow: "hidden" }}>
      {Array.from({ length: toothCount }, (_, index) => (
        <View
          key={index}
          style={{
            position: "absolute",
            left: (index + 0.5) * toothWidth - side / 2,
            top: -side / 2,
            width: side,
            height: side,
            backgroundColor: colors.card,
            transform: [{ rotate: "45deg" }],
          }}
        />
      ))}
    </View>
  );
}
