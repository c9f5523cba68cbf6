import { createLocalization } from "@/lib/i18n/createLocalization";

import { createTouchscreen, getCenter } from "./touchscreen";

const KEY_NAMES = {
  ".": "decimalSeparator",
  "+": "plus",
  "-": "minus",
  "*": "multiply",
  "/": "divide",
  "%": "percent",
  "(": "openParenthesis",
  ")": "closeParenthesis",
  "=": "equals",
};
const SWIPE_STEP_COUNT = 8;
/** Chromium treats a finger that lifts in motion as a fling, and spends the next tap to stop it. */
const SWIPE_REST_MS = 120;

/** Operates the app by touch, finding controls by their labels in `language`. */
export function createDriver(page, language = "en") {
  const { t, direction } = createLocalization(
    { language, numberFormat: "auto", precision: "auto" },
    [],
  );
  const getButton = (name) => page.getByRole("button", { name, exact: true }).last();

  async function touchElement(locator, performTouch) {
    // A sheet that is fading out still counts as open.
    await page.getByRole("dialog").waitFor({ state: "detached" });
    const start = await getCenter(locator);
    const touchscreen = await createTouchscreen(page);
    await touchscreen.press([start]);
    await performTouch((offsetX) => touchscreen.move([{ ...start, x: start.x + offsetX }]));
    await touchscreen.release();
  }

  return {
    page,
    t,
    direction,
    getButton,
    /** Finds a tape or Archive row by text that its label contains. */
    getRow: (text) => page.getByRole("button", { name: text }).last(),
    tapButton: (key, values) => getButton(t(key, values)).tap(),
    tapOption: (key) => page.getByRole("radio", { name: t(key), exact: true }).tap(),
    openTab: (name) => page.getByRole("tab", { name: t(`tabs.${name}`) }).tap(),
    fillField: (key, text) =>
      page.getByRole("dialog").getByLabel(t(key), { exact: true }).last().fill(text),
    setClipboard: (text) => page.evaluate((value) => navigator.clipboard.writeText(value), text),
    getClipboard: () => page.evaluate(() => navigator.clipboard.readText()),

    /** Presses one key per character. A name in braces, as in "{sin}30=", is one key. */
    async pressKeys(keys) {
      for (const [character, name = KEY_NAMES[character]] of keys.matchAll(/\{(\w+)\}|./g)) {
        await getButton(name ? t(`keys.${name}`) : character).tap();
      }
    },

    /** Holds a finger on `locator` until `waitWhileHeld` resolves, by default until a sheet opens. */
    longPress: (locator, waitWhileHeld = () => page.getByRole("dialog").waitFor()) =>
      touchElement(locator, () => waitWhileHeld()),

    /** Swipes by `distance` pixels. `whileHeld` runs before the finger lifts. */
    swipe: (locator, distance = -130, whileHeld) =>
      touchElement(locator, async (moveTouch) => {
        for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
          await moveTouch((distance * step) / SWIPE_STEP_COUNT);
        }
        await page.waitForTimeout(SWIPE_REST_MS);
        await whileHeld?.();
      }),
  };
}
