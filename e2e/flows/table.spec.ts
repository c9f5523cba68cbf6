import { expect, test } from "../support/fixtures";

test.use({ startTime: "2027-03-08T09:00:00Z" });

test("Copy as table and Paste a list reproduce a tape", async ({ app, page }) => {
  await app.addLine("2*1.89", "=pasta");
  await app.pressKeys("100/3=");
  await app.swipe(app.getLine(2));
  await page.clock.setSystemTime("2027-03-09T09:00:00Z");
  await app.pressKeys("5{negate}=");
  await app.chooseFromMenu("menu.copyTable");
  await expect.poll(app.getClipboard).toContain("2027-03-09");
  await app.tapButton("tape.newSession");
  await expect(app.total).toHaveText("0");
  await page.clock.setSystemTime("2027-04-01T09:00:00Z");

  await app.chooseFromMenu("paste.listTitle");
  await app.tapInDialog("paste.title");
  await app.finishDialog("paste.addItems", { count: 3 });

  await app.expectLines([
    "Line 1, =pasta, 2 times 1.89 equals 3.78",
    "Line 2, 100 divided by 3 equals 33.3333333333, excluded",
    expect.stringMatching(/^Line 3, .*−5$/),
  ]);
  await expect(page.getByRole("heading", { name: /Mar 8.*3\.78$/ })).toBeVisible();
  await expect(page.getByRole("heading", { name: /Mar 9.*−5$/ })).toBeVisible();
});
