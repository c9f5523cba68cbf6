import { getScreenLayout, KEY_GAP, MAX_LIST_WIDTH, SCREEN_MARGIN } from "@/lib/theme/layout";

const SCREEN_SIZES = [
  [320, 568],
  [375, 667],
  [390, 844],
  [430, 932],
  [568, 320],
  [750, 390],
  [600, 960],
  [1366, 1024],
];

test.each([
  [390, 844, false],
  [599, 960, false],
  [600, 960, true],
  [568, 320, true],
])("at %i×%i the tape and the keypad are side by side: %s", (width, height, expected) => {
  expect(getScreenLayout(width, height).isSideBySide).toBe(expected);
});

test.each([
  [599, true],
  [600, false],
])("a height of %i is compact: %s", (height, expected) => {
  expect(getScreenLayout(320, height).isCompact).toBe(expected);
});

test.each([
  [739, true],
  [740, false],
])("a height of %i has paged scientific keys: %s", (height, expected) => {
  expect(getScreenLayout(360, height).hasPagedScientificKeys).toBe(expected);
});

test.each(SCREEN_SIZES)(
  "at %i×%i the tape and the keypad fit within the margins",
  (width, height) => {
    const { isSideBySide, tapeWidth, keypadWidth } = getScreenLayout(width, height);
    const usedWidth = isSideBySide
      ? tapeWidth + SCREEN_MARGIN + keypadWidth
      : Math.max(tapeWidth, keypadWidth);

    expect(usedWidth).toBeLessThanOrEqual(width - 2 * SCREEN_MARGIN);
  },
);

test.each(SCREEN_SIZES)("at %i×%i a key with its gap is at least 44 pt high", (width, height) => {
  const { basic, scientific } = getScreenLayout(width, height).keyHeights;

  expect(Math.min(basic, scientific) + KEY_GAP).toBeGreaterThanOrEqual(44);
});

test("a list on a tablet has a maximum width", () => {
  expect(getScreenLayout(1366, 1024).listWidth).toBeLessThanOrEqual(MAX_LIST_WIDTH);
});
