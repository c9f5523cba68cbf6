import { expect, test } from "../support/fixtures";

test("a shopper keeps to a budget and starts the next list from this one", async ({
  app,
  page,
}) => {
  await test.step("set a budget and round like the till", async () => {
    await app.tapButton("tape.more");
    await app.dialog.getByRole("switch", { name: "Round each line to cents" }).tap();
    await app.tapInDialog("budget.title");
    await app.submitField("budget.label", "20");
    await expect(page.getByText(/^20(\.00)? left$/)).toBeVisible();
  });

  await test.step("add labeled prices", async () => {
    await app.addLine("3.20", "Milk");
    await app.addLine("2*1.98", "Pasta");
    await app.addLine("0.347*2.99", "Oranges");
    await expect(app.getLine(3)).toContainText("counts as 1.04");
    await expect(app.total).toHaveText("8.20");
    await expect(page.getByText("11.80 left")).toBeVisible();
  });

  await test.step("exceed the budget and put the item back", async () => {
    await app.pressKeys("12.50");
    await expect(app.preview.getByRole("alert")).toHaveText("0.70 over budget");
    await app.pressKeys("=");
    await expect(page.getByText("0.70 over", { exact: true })).toBeVisible();
    await app.swipe(app.getLine(4));
    await expect(page.getByText("11.80 left")).toBeVisible();
  });

  await test.step("correct a mistyped price", async () => {
    await app.chooseFromLineMenu(2, "item.editCalculation");
    await app.pressKeys("{backspace}{backspace}89=");
    await expect(app.total).toHaveText("8.02");
  });

  await test.step("label a repeated item from the suggestions", async () => {
    await app.pressKeys("3.20{note}");
    await app.dialog.getByRole("button", { name: "Milk" }).tap();
    await expect(app.getLine(5)).toContainText("Milk");
  });

  await test.step("undo a deletion", async () => {
    await app.chooseFromLineMenu(1, "common.delete");
    await expect(app.total).toHaveText("8.02");
    await app.tapButton("common.undo");
    await expect(app.total).toHaveText("11.22");
  });

  await test.step("find everything again after a restart", async () => {
    await app.pressKeys("4.5");
    await app.restart();
    await app.expectLines([
      "Line 1, Milk, 3.20",
      "Line 2, Pasta, 2 times 1.89 equals 3.78",
      "Line 3, Oranges, 0.347 times 2.99 equals 1.03753, counts as 1.04",
      "Line 4, 12.50, excluded",
      "Line 5, Milk, 3.20",
    ]);
    await expect(app.input).toHaveText("4.5");
    await expect(page.getByText("8.78 left")).toBeVisible();
  });

  await test.step("duplicate the saved list without changing it", async () => {
    await app.pressKeys("{clear}");
    await app.saveSession("Saturday");
    await app.openTab("archive");
    await app.longPress(app.archiveRows);
    await app.finishDialog("session.duplicate");
    await expect(app.tapeRows).toHaveCount(5);
    await app.swipe(app.getLine(5));
    await expect(app.total).toHaveText("8.02");
    await app.openTab("archive");
    await expect(app.archiveRows).toHaveAccessibleName(/^Saturday, .* 5 items, Total 11\.22$/);
  });
});
