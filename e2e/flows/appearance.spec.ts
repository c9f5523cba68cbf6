import { expect, test } from "../support/fixtures";

const LIGHT_THEME_TEXT = "rgb(17, 17, 19)";
const DARK_THEME_TEXT = "rgb(255, 255, 255)";

/** Appends a line with the clock paused. Returns its offset in pixels, 50 ms into its entrance. */
async function getEntranceOffset({ page, pressKeys, getLine }) {
  await page.clock.pauseAt("2027-03-08T10:00:00Z");
  await pressKeys("7=");
  await getLine(1).waitFor();
  await page.clock.runFor(50);
  const lineBox = await getLine(1).boundingBox();
  const tapeBox = await page.getByTestId("tape").boundingBox();
  return lineBox.y + lineBox.height - (tapeBox.y + tapeBox.height);
}

test.use({ startTime: "2027-03-08T09:00:00Z" });

test("the theme follows the system without a restart", async ({ app, page }) => {
  await expect(app.total).toHaveCSS("color", LIGHT_THEME_TEXT);

  await page.emulateMedia({ colorScheme: "dark" });
  await expect(app.total).toHaveCSS("color", DARK_THEME_TEXT);

  await page.emulateMedia({ colorScheme: "light" });
  await expect(app.total).toHaveCSS("color", LIGHT_THEME_TEXT);
});

test("a chosen theme overrides the system's, also after a restart", async ({ app }) => {
  await app.openTab("settings");
  await app.tapOption("settings.dark");
  await app.openTab("calculator");
  await expect(app.total).toHaveCSS("color", DARK_THEME_TEXT);

  await app.restart();
  await expect(app.total).toHaveCSS("color", DARK_THEME_TEXT);
});

test("a new line slides in", async ({ app }) => {
  expect(await getEntranceOffset(app)).toBeGreaterThan(0);
});

test.describe("with Reduce Motion", () => {
  test.use({ contextOptions: { reducedMotion: "reduce" } });

  test("a new line appears at its final position", async ({ app }) => {
    expect(await getEntranceOffset(app)).toBe(0);
  });

  test("a swipe and a sheet still work", async ({ app }) => {
    await app.addLine("3.20", "Milk");

    await app.swipe(app.getLine(1));

    await app.expectLines(["Line 1, Milk, 3.20, excluded"]);
    await expect(app.getLine(1)).toBeInViewport({ ratio: 0.99 });
  });
});
