import { createAppDriver } from "../support/createAppDriver";
import { expect, test } from "../support/fixtures";

const HINT = "Results appear here. Swipe to exclude, tap to reuse.";

async function saveQuotes(app) {
  await app.pressKeys("100=250=75=");
  await app.saveSession("Quotes");
}

test("check 1: a fresh install shows an empty Untitled session", async ({ app, page }) => {
  await expect(app.getButton("Rename “Untitled”")).toHaveText(/^Untitled/);
  await expect(app.total).toHaveText("0");
  await expect(page.getByText(HINT)).toBeVisible();
});

test("check 2: 12.50 and 3.20 total 15.70", async ({ app }) => {
  await app.pressKeys("12.50=3.20=");

  await app.expectLines(["Line 1, 12.50", "Line 2, 3.20"]);
  await expect(app.total).toHaveText("15.70");
});

test("check 3: a left swipe excludes a line and another includes it", async ({ app, page }) => {
  await app.pressKeys("12.50=3.20=");
  const result = app.getLine(2).getByText("3.20").last();

  await app.swipe(app.getLine(2));
  await expect(result).toHaveCSS("text-decoration-line", "line-through");
  await expect(app.total).toHaveText("12.50");
  await expect(page.getByText("2 items · 1 excluded")).toBeVisible();

  await app.swipe(app.getLine(2));
  await expect(result).toHaveCSS("text-decoration-line", "none");
  await expect(app.total).toHaveText("15.70");
  await expect(app.input).toHaveText("");
});

test("check 4: tapping a result reuses it", async ({ app }) => {
  await app.pressKeys("6*7=");

  await app.getLine(1).getByText("42").tap();
  await app.pressKeys("*2=");

  await expect(app.getLine(2)).toHaveText(/42\s*×\s*2\s*=\s*84$/);
});

test("check 5: a note shows under its line and survives a restart", async ({ app }) => {
  await app.pressKeys("3.20=");

  await app.chooseFromLineMenu(1, "item.editNote");
  await app.submitField("note.label", "milk");
  await expect(app.getLine(1).getByText("milk")).toBeVisible();

  await app.restart();
  await expect(app.getLine(1).getByText("milk")).toBeVisible();
});

test("check 6: sin(30) is 0.5 and ln(0) is an inline error", async ({ app }) => {
  await app.pressKeys("{scientific}{sin}30)={ln}0)=");

  await expect(app.preview.getByRole("alert")).toHaveText("ln and log need a number above 0");
  await expect(app.tapeRows).toHaveCount(1);
  await expect(app.getLine(1)).toHaveText(/sin\(30\)DEG=0\.5$/);
});

test("check 7: 0.1 + 0.2 is exactly 0.3", async ({ app }) => {
  await app.pressKeys("0.1+0.2=");
  await app.expectLines(["Line 1, 0.1 plus 0.2 equals 0.3"]);

  // The display rounds to 12 digits, so only a subtraction would reveal a binary rounding error.
  await app.getLine(1).tap();
  await app.pressKeys("-0.3");
  await expect(app.preview).toHaveText("= 0");
});

test("check 8: German reads and shows a decimal comma", async ({ app, page }) => {
  await app.openTab("settings");
  await app.chooseSetting("settings.language", "Deutsch");
  const germanApp = createAppDriver(page, "de");
  await germanApp.openTab("calculator");

  await germanApp.pressKeys("1.5+1.5=2469/2=");

  await expect(germanApp.getLine(1)).toHaveText(/1,5\s*\+\s*1,5=3$/);
  await expect(germanApp.getLine(2)).toHaveText(/=1\.234,5$/);
});

test("check 9: Save moves the tape to the Archive and opens an empty one", async ({
  app,
  page,
}) => {
  await saveQuotes(app);

  await expect(page.getByText(HINT)).toBeVisible();
  await expect(app.total).toHaveText("0");
  await app.openTab("archive");
  await expect(app.archiveRows).toHaveAccessibleName(/^Quotes, .* · 3 items, Total 425$/);
});

test.describe(() => {
  test.use({ startTime: "2027-03-08T09:00:00Z" });

  test("check 10: a continued session gets a new total and date", async ({ app, page }) => {
    await saveQuotes(app);
    await page.clock.setSystemTime("2027-03-12T15:00:00Z");
    await app.openTab("archive");
    await expect(app.archiveRows).toHaveAccessibleName(/^Quotes, Mar 8 · 3 items/);

    await app.archiveRows.tap();
    await app.tapButton("session.continue");
    await app.pressKeys("50=");

    await expect(app.total).toHaveText("475");
    await app.openTab("archive");
    await expect(page.getByText("Today")).toBeVisible();
    await expect(app.archiveRows).toHaveAccessibleName(
      /^Quotes, 3:0\d\sPM · 4 items, Total 475, In use$/,
    );
  });
});

test("check 11: a swipe and a confirmation delete a session with its items", async ({
  app,
  page,
}) => {
  await app.addLine("100", "Roofer");
  await app.saveSession("Quotes");
  await app.openTab("archive");

  await app.swipe(app.archiveRows, -150);
  await app.tapButton("common.delete");
  await app.finishDialog("common.delete");
  await expect(page.getByText(app.t("archive.empty"))).toBeVisible();

  await app.restart();
  await expect(page.getByText(app.t("archive.empty"))).toBeVisible();

  // Suggestions come from the stored items, so a leftover item would offer "Roofer".
  await app.openTab("calculator");
  await app.addLine("1", "Plumber");
  await app.pressKeys("2{note}");
  await expect(app.dialog.getByRole("button", { name: "Plumber" })).toBeVisible();
  await expect(app.dialog.getByRole("button", { name: "Roofer" })).toHaveCount(0);
});
