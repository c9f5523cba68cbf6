import { expect, test } from "../support/fixtures";

const createLines = (lineCount) => Array.from({ length: lineCount }, () => "fuel 1.50");

test("the tape follows the newest line as it fills the screen", async ({ app }) => {
  await app.pressKeys("1=".repeat(12));

  await expect(app.getLine(12)).toBeInViewport({ ratio: 0.99 });
  await expect(app.getLine(1)).not.toBeInViewport();
});

test("a new line scrolls the tape back from an earlier position", async ({ app }) => {
  await app.addList(createLines(60));
  await app.getLine(49).scrollIntoViewIfNeeded();
  await expect(app.getLine(60)).not.toBeInViewport();

  await app.pressKeys("7=");

  await expect(app.getLine(61)).toBeInViewport({ ratio: 0.99 });
});

test("a long tape opens at its newest line", async ({ app }) => {
  await app.addList(createLines(300));

  await app.restart();

  await expect(app.getLine(300)).toBeInViewport({ ratio: 0.99 });
});

test("a search result opens scrolled to a match far down the tape", async ({ app, page }) => {
  await app.addList([...createLines(400), "ferry 18.00", ...createLines(100)]);
  await app.saveSession("Year");
  await app.openTab("archive");

  await page.getByRole("searchbox").fill("ferry");
  await app.getRow("Year, ferry").tap();

  await expect(app.getRow("Line 401, ferry")).toBeInViewport({ ratio: 0.99 });
});
