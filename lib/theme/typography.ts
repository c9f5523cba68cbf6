/** Each family is one weight, named by its PostScript name, which works on iOS and Android. */
export const FONT_ASSETS = {
  "Inter-Regular": require("@/assets/fonts/Inter-Regular.ttf"),
  "Inter-Medium": require("@/assets/fonts/Inter-Medium.ttf"),
  "Inter-SemiBold": require("@/assets/fonts/Inter-SemiBold.ttf"),
  "Manrope-Bold": require("@/assets/fonts/Manrope-Bold.ttf"),
  "Manrope-ExtraBold": require("@/assets/fonts/Manrope-ExtraBold.ttf"),
};

interface TextVariantStyle {
  fontFamily: keyof typeof FONT_ASSETS;
  fontSize: number;
  lineHeight: number;
  /** The largest system font scale that the variant follows. Large type needs less of it. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  total: { fontFamily: "Manrope-ExtraBold", fontSize: 40, lineHeight: 48, maxScale: 1.2 },
  screenTitle: { fontFamily: "Manrope-ExtraBold", fontSize: 32, lineHeight: 44, maxScale: 1.25 },
  statistic: { fontFamily: "Manrope-ExtraBold", fontSize: 22, lineHeight: 30, maxScale: 1.5 },
  title: { fontFamily: "Manrope-Bold", fontSize: 17, lineHeight: 24, maxScale: 2 },
  input: { fontFamily: "Inter-Medium", fontSize: 26, lineHeight: 34, maxScale: 1.4 },
  key: { fontFamily: "Inter-Medium", fontSize: 24, lineHeight: 30, maxScale: 1.2 },
  smallKey: { fontFamily: "Inter-Medium", fontSize: 15.5, lineHeight: 22, maxScale: 1.1 },
  result: { fontFamily: "Inter-SemiBold", fontSize: 19, lineHeight: 24, maxScale: 2 },
  excludedResult: { fontFamily: "Inter-Regular", fontSize: 19, lineHeight: 24, maxScale: 2 },
  option: { fontFamily: "Inter-Regular", fontSize: 16, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: "Inter-Regular", fontSize: 15, lineHeight: 21, maxScale: 2 },
  label: { fontFamily: "Inter-SemiBold", fontSize: 15, lineHeight: 21, maxScale: 2 },
  note: { fontFamily: "Inter-Regular", fontSize: 13, lineHeight: 18, maxScale: 2 },
  smallLabel: { fontFamily: "Inter-SemiBold", fontSize: 13, lineHeight: 18, maxScale: 2 },
  caption: { fontFamily: "Inter-SemiBold", fontSize: 11, lineHeight: 16, maxScale: 2 },
  lineNumber: { fontFamily: "Inter-Regular", fontSize: 11, lineHeight: 16, maxScale: 1.3 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Upper bounds of the advance widths in the bundled fonts' tabular figures, in em. */
const DIGIT_WIDTH = 0.66;
const SEPARATOR_WIDTH = 0.3;

/** Returns the width of a formatted number at a font size of 1. */
export function estimateNumberWidth(text: string): number {
  const wideCount = text.replace(/[.,'’\s]/g, "").length;
  return wideCount * DIGIT_WIDTH + (text.length - wideCount) * SEPARATOR_WIDTH;
}

const AVERAGE_CHARACTER_WIDTH = 0.54;
/** Chinese, Japanese and Korean characters are 1 em wide. */
const FULL_WIDTH_PATTERN = /[\u2e80-\ud7af]/g;

/** Returns the approximate width of ordinary text at a font size of 1. */
export function estimateTextWidth(text: string): number {
  const narrowCount = text.replace(FULL_WIDTH_PATTERN, "").length;
  return narrowCount * AVERAGE_CHARACTER_WIDTH + (text.length - narrowCount);
}
