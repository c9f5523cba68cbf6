import type { ReactElement } from "react";

import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { TEXT_VARIANTS, estimateNumberWidth } from "@/lib/theme/typography";

import { AppText, type AppTextProps, useTextScale } from "./AppText";

interface NumberTextProps extends AppTextProps {
  children: string;
  /** The font shrinks until the number fits this width on one line. */
  fitWidth?: number;
}

/** A number or expression: left-to-right in every language, with tabular figures. */
export function NumberText({
  children,
  fitWidth = Infinity,
  variant = "body",
  maxScale,
  style,
  ...textProps
}: NumberTextProps): ReactElement {
  const { direction } = useLocalization();
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  const fittedScale = fitWidth / (estimateNumberWidth(children) * fontSize);
  const scale = Math.min(useTextScale(variant, maxScale), fittedScale);
  // Manrope has no glyph for U+202F, the French group separator.
  const text = fontFamily.startsWith("Manrope")
    ? children.replaceAll("\u202f", "\u00a0")
    : children;
  return (
    <AppText
      variant={variant}
      maxScale={scale}
      style={[{ fontVariant: ["tabular-nums"], writingDirection: "ltr" }, style]}
      {...textProps}
    >
      {/* Android ignores writingDirection; a leading U+200E sets the direction there. */}
      {direction === "rtl" ? `\u200e${text}` : text}
    </AppText>
  );
}
