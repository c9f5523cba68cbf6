import { expect, test } from "../support/fixtures";

test("a meeting participant compares quotes and shares the choice", async ({ app, page }) => {
  await test.step("enter one quote and paste the others from a message", async () => {
    await app.addLine("7900+20%", "Alder");
    await app.previewList("Birch 8,450\nCedar 9,240\nDogwood to follow\nTotal 17,690");
    await app.expectInDialog(
      "Line 3, Dogwood to follow, No amount found",
      "Line 4, Total 17,690, A total, not counted twice",
    );
    await app.finishDialog("paste.addItems", { count: 2 });
    await expect(app.total).toHaveText("27,170");
  });

  await test.step("compare them in the Summary", async () => {
    await app.total.tap();
    await app.expectInDialog(
      "Lowest, 8,450",
      "Average, 9,056.67",
      "Highest, 9,480",
      "Birch, 8,450, Lowest",
      "Cedar, 9,240, 790 more than the lowest",
      "Alder, 9,480, 1,030 more than the lowest",
    );
    await app.finishDialog("common.close");
  });

  await test.step("reject two and take a discount on the third", async () => {
    await app.swipe(app.getLine(1));
    await app.swipe(app.getLine(3));
    await expect(app.total).toHaveText("8,450");
    await app.total.tap();
    await app.tapInDialog("percentage.title");
    await app.tapOption("percentage.discount");
    await app.submitField("percentage.label", "10", "percentage.add");
    await expect(app.getLine(4)).toContainText("Discount 10%");
    await expect(app.total).toHaveText("7,605");
  });

  await test.step("split the cost by three, which adds no line", async () => {
    await app.total.tap();
    await app.tapInDialog("summary.split");
    await app.tapInDialog("summary.moreShares");
    await expect(app.dialog.getByText("2,535 each")).toBeVisible();
    await app.finishDialog("common.close");
    await expect(app.tapeRows).toHaveCount(4);
  });

  await test.step("save the tape and share its receipt from the Archive", async () => {
    await app.saveSession("Roofing");
    await app.openTab("archive");
    await app.restart();
    await app.archiveRows.tap();
    await expect(page.getByText("Read-only")).toBeVisible();
    await app.chooseFromMenu("menu.share");
    await expect
      .poll(() => page.evaluate(() => window.sharedText))
      .toMatch(/Roofing.*Alder.*Birch.*Cedar.*Discount 10%.*Total\D+7,605/is);
  });
});
