import { expect, test } from "../support/fixtures";

test.use({ startTime: "2027-03-08T09:00:00Z" });

test("an expense logger keeps a trip over several days and exports it", async ({ app, page }) => {
  await test.step("log and save the first day", async () => {
    await app.addLine("189.00", "Flight");
    await app.addLine("14.60", "Táxi");
    await app.saveSession("Lisbon trip");
    await app.pressKeys("5=");
    await app.saveSession("Office");
  });

  await test.step("continue the trip on the next day", async () => {
    await page.clock.setSystemTime("2027-03-09T20:00:00Z");
    await app.restart();
    await app.openTab("archive");
    await expect(page.getByText("Yesterday")).toBeVisible();
    await app.getRow("Lisbon trip").tap();
    await app.tapButton("session.continue");
    await app.addLine("31.40+10%", "Dinner");
  });

  await test.step("log a third day without a restart", async () => {
    await page.clock.setSystemTime("2027-03-10T08:00:00Z");
    await app.pressKeys("16.20{note}");
    await app.dialog.getByRole("button", { name: "Táxi" }).tap();
    await expect(app.total).toHaveText("254.34");
    for (const name of [/Mar 8.*203\.60$/, /Mar 9.*34\.54$/, /Mar 10.*16\.20$/]) {
      await expect(page.getByRole("heading", { name })).toBeAttached();
    }
    await app.tapButton("tape.newSession");
    await expect(app.total).toHaveText("0");
  });

  await test.step("find the trip by a note months later", async () => {
    await page.clock.setSystemTime("2027-07-01T12:00:00Z");
    await app.openTab("archive");
    await app.restart();
    await expect(page.getByText("March 2027")).toBeVisible();
    await page.getByRole("searchbox").fill("TAXI");
    await expect(app.archiveRows).toHaveCount(1);
    await expect(app.archiveRows).toHaveAccessibleName(
      "Lisbon trip, Táxi, Mar 10 · 4 items, Total 254.34",
    );
    await app.archiveRows.tap();
  });

  await test.step("read the totals per note and per day", async () => {
    await app.chooseFromMenu("summary.title");
    await app.tapOption("summary.byNote");
    await app.expectInDialog("Táxi, 30.80, 2 items", "Flight, 189.00, 1 item");
    await app.tapOption("summary.byDay");
    await expect(app.dialog.getByLabel(/Mar 8.*, 203\.60, 2 items$/)).toBeVisible();
    await app.finishDialog("common.close");
  });

  await test.step("copy the table for a spreadsheet", async () => {
    await app.chooseFromMenu("menu.copyTable");
    await expect.poll(app.getClipboard).toMatch(/^Note\tCalculation\tResult\t/);
    const rows = (await app.getClipboard()).trim().split(/\r?\n/).slice(1);
    expect(rows).toEqual([
      expect.stringMatching(/^Flight\t.*\t189(\.00)?\t.*\t2027-03-08/),
      expect.stringMatching(/^Táxi\t.*\t14\.60?\t.*\t2027-03-08/),
      expect.stringMatching(/^Dinner\t.*\t34\.54\t.*\t2027-03-09/),
      expect.stringMatching(/^Táxi\t.*\t16\.20?\t.*\t2027-03-10/),
    ]);
  });
});
