import { expect, test } from "../support/fixtures";
import { createTouchscreen, getCenter } from "../support/touchscreen";

const LONG_EXPRESSION = `9${"+111".repeat(30)}+7`;

/** Taps the left edge of the input's `character`, which puts the cursor before it. */
async function tapBeforeCharacter(app, character) {
  const box = await app.input.getByText(character, { exact: true }).boundingBox();
  await app.page.touchscreen.tap(box.x + 1, box.y + box.height / 2);
}

test("a tap puts the cursor between two digits", async ({ app }) => {
  await app.pressKeys("12+34");

  await tapBeforeCharacter(app, "2");
  await app.pressKeys("9");

  await expect(app.preview).toHaveText("= 226");
});

test("a long input scrolls to the cursor at its end", async ({ app }) => {
  await app.pasteIntoInput(LONG_EXPRESSION);

  await app.pressKeys("5");

  await expect(app.input.getByText("5")).toBeInViewport({ ratio: 1 });
  await expect(app.input.getByText("9")).not.toBeInViewport();
});

test("typing scrolls back to a cursor that is out of view", async ({ app }) => {
  await app.pasteIntoInput(LONG_EXPRESSION);
  await app.input.getByText("9").scrollIntoViewIfNeeded();
  await expect(app.input.getByText("7")).not.toBeInViewport();

  await app.pressKeys("5");

  await expect(app.input.getByText("5")).toBeInViewport({ ratio: 1 });
});

test("a held backspace repeats until the input is empty", async ({ app }) => {
  await app.pressKeys("123456+789");

  await app.longPress(app.getButton("backspace"), () => expect(app.input).toHaveText(""));
});

test("a released backspace stops repeating", async ({ app }) => {
  await app.pressKeys("123");
  await app.longPress(app.getButton("backspace"), () => expect(app.input).toHaveText(""));

  await app.pressKeys("123456789=");

  await app.expectLines(["Line 1, 123,456,789"]);
});

test("two overlapping touches type both keys", async ({ app, page }) => {
  const firstFinger = { id: 1, ...(await getCenter(app.getButton("4"))) };
  const secondFinger = { id: 2, ...(await getCenter(app.getButton("9"))) };
  const touchscreen = await createTouchscreen(page);

  await touchscreen.press([firstFinger]);
  await touchscreen.press([firstFinger, secondFinger]);
  await touchscreen.release([firstFinger]);
  await touchscreen.release();
  await app.pressKeys("=");

  await app.expectLines(["Line 1, 49"]);
});

test("rotation keeps the input and its cursor", async ({ app, page }) => {
  await app.pressKeys("{scientific}{sqrt}1");

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(app.getButton("Save session")).toHaveCount(0);
  await app.pressKeys("6");

  await expect(app.preview).toHaveText("= 4");
});
