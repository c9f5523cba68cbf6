export const SCREEN_MARGIN = 16;
export const SHEET_PADDING = 20;
export const KEY_GAP = 6;
/** With the gap, a key of this height is a 44 pt touch target. */
export const SMALL_KEY_HEIGHT = 38;
export const MAX_LIST_WIDTH = 640;
const MAX_SHEET_WIDTH = 560;

const TABLET_WIDTH = 600;
const MAX_CALCULATOR_WIDTH = 1120;
const MAX_KEYPAD_WIDTH = 400;
/** Below this height the scientific keys are one paged row. */
const PAGED_KEYS_HEIGHT = 740;
/** Below this height the top bar is one line and the tab bar is lower. */
const COMPACT_HEIGHT = 600;

export interface ScreenLayout {
  isSideBySide: boolean;
  isCompact: boolean;
  hasPagedScientificKeys: boolean;
  /** On a tablet the top bar is above the keypad, and the tape takes the full height. */
  hasTopBarAboveKeypad: boolean;
  listWidth: number;
  sheetWidth: number;
  /** The width inside a sheet's padding. */
  sheetContentWidth: number;
  tapeWidth: number;
  keypadWidth: number;
  /** The height of a basic key in each keypad mode. Keys shrink where the screen has less room. */
  keyHeights: { basic: number; scientific: number };
}

function getKeyHeights(height: number, isSideBySide: boolean): ScreenLayout["keyHeights"] {
  if (isSideBySide) return { basic: 96, scientific: 84 };
  if (height >= 900) return { basic: 58, scientific: 50 };
  if (height >= 800) return { basic: 52, scientific: 45 };
  if (height >= COMPACT_HEIGHT) return { basic: 45, scientific: 40 };
  return { basic: SMALL_KEY_HEIGHT, scientific: SMALL_KEY_HEIGHT };
}

/** `width` excludes the horizontal safe-area insets. `height` is the window's. */
export function getScreenLayout(width: number, height: number): ScreenLayout {
  const isSideBySide = width > height || width >= TABLET_WIDTH;
  const sheetWidth = Math.min(width, MAX_SHEET_WIDTH);
  const innerWidth = Math.min(width, MAX_CALCULATOR_WIDTH) - 2 * SCREEN_MARGIN;
  const keypadWidth = isSideBySide
    ? Math.min(MAX_KEYPAD_WIDTH, Math.round(innerWidth * 0.46))
    : innerWidth;
  return {
    isSideBySide,
    isCompact: height < COMPACT_HEIGHT,
    hasPagedScientificKeys: height < PAGED_KEYS_HEIGHT,
    hasTopBarAboveKeypad: isSideBySide && height >= PAGED_KEYS_HEIGHT,
    listWidth: Math.min(width, MAX_LIST_WIDTH) - 2 * SCREEN_MARGIN,
    sheetWidth,
    sheetContentWidth: sheetWidth - 2 * SHEET_PADDING,
    tapeWidth: isSideBySide ? innerWidth - keypadWidth - SCREEN_MARGIN : innerWidth,
    keypadWidth,
    keyHeights: getKeyHeights(height, isSideBySide),
  };
}
