import { expect, test } from "../support/fixtures";
import { getCenter } from "../support/touchscreen";

test.use({ hasTouch: false });

async function clickButtons(app, ...labels) {
  for (const label of labels) await app.getButton(label).click();
}

async function pressMouse(page, locator) {
  const center = await getCenter(locator);
  await page.mouse.move(center.x, center.y);
  await page.mouse.down();
  return center;
}

async function dragLeft(page, locator) {
  const { x, y } = await pressMouse(page, locator);
  await page.mouse.move(x - 150, y, { steps: 8 });
  await page.mouse.up();
}

test.beforeEach(({ app }) => clickButtons(app, "4", "2", "equals"));

test("a click on a line reuses its result", async ({ app }) => {
  await app.getLine(1).click();

  await expect(app.input).toHaveText("42");
});

test("a drag excludes a line and does not reuse its result", async ({ app, page }) => {
  await dragLeft(page, app.getLine(1));
  await clickButtons(app, "7", "equals");

  await app.expectLines(["Line 1, 42, excluded", "Line 2, 7"]);
});

test("a held button opens the line's menu and does not reuse its result", async ({ app, page }) => {
  await pressMouse(page, app.getLine(1));
  await app.dialog.waitFor();
  await page.mouse.up();
  await clickButtons(app, "Exclude from total");

  await app.expectLines(["Line 1, 42, excluded"]);
  await expect(app.input).toHaveText("");
});

test("a drag reveals an Archive row's actions and does not open it", async ({ app, page }) => {
  await clickButtons(app, "New session");
  await page.getByRole("tab", { name: "Archive" }).click();

  await dragLeft(page, app.archiveRows);
  await clickButtons(app, "Delete");

  await expect(app.dialog.getByRole("heading")).toHaveText("Delete “Untitled”?");
  await expect(page).toHaveURL("/archive");
});
