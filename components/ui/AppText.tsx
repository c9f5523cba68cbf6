import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorToken } from "@/lib/theme/palette";
import { useTheme } from "@/lib/theme/ThemeContext";
import { TEXT_VARIANTS, type TextVariant } from "@/lib/theme/typography";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: "start" | "center" | "end";
  /** Lowers the variant's limit on the system font scale, for text in a fixed space. */
  maxScale?: number;
  isStruck?: boolean;
}

export function useTextScale(variant: TextVariant, maxScale = Infinity): number {
  const { fontScale } = useTheme();
  return Math.min(fontScale, TEXT_VARIANTS[variant].maxScale, maxScale);
}

/** All of the app's text. It applies the system font scale itself, so layouts know every size. */
export function AppText({
  variant = "body",
  color = "content",
  align = "start",
  maxScale,
  isStruck = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const scale = useTextScale(variant, maxScale);
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <Text
      allowFontScaling={false}
      style={[
        {
          fontFamily,
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          color: colors[color],
          textAlign: align,
          textDecorationLine: isStruck ? "line-through" : "none",
          flexShrink: 1,
        },
        style,
      ]}
      {...textProps}
    />
  );
}
