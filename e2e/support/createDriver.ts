import { createLocalization } from "@/lib/i18n/createLocalization";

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
const LONG_PRESS_MS = 600;
const SWIPE_STEP_COUNT = 8;

/** Operates the app by touch, finding controls by their labels in `language`. */
export function createDriver(page, language = "en") {
  const { t, direction } = createLocalization(
    { language, numberFormat: "auto", precision: "auto" },
    [],
  );
  const getButton = (name) => page.getByRole("button", { name, exact: true }).last();

  async function touchElement(locator, performTouch) {
    await locator.tap({ trial: true });
    const box = await locator.boundingBox();
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const devtools = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
    await sendTouch("touchStart", [start]);
    await performTouch((offsetX) => sendTouch("touchMove", [{ ...start, x: start.x + offsetX }]));
    await sendTouch("touchEnd", []);
    await devtools.detach();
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

    longPress: (locator) => touchElement(locator, () => page.waitForTimeout(LONG_PRESS_MS)),

    /** Swipes by `distance` pixels. `whileHeld` runs before the finger lifts. */
    swipe: (locator, distance = -130, whileHeld) =>
      touchElement(locator, async (moveTouch) => {
        for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
          await moveTouch((distance * step) / SWIPE_STEP_COUNT);
        }
        await whileHeld?.();
      }),
  };
}
