import { expect, test } from "../support/fixtures";

test("an engineer chains results, corrects an angle unit and archives the working", async ({
  app,
  page,
}) => {
  await test.step("calculate a span", async () => {
    await app.pressKeys("{scientific}");
    await app.addLine("{sqrt}3.6{square}+4.8{square}", "Span");
    await expect(app.total).toHaveText("6");
  });

  await test.step("reuse it and exclude the source line", async () => {
    await app.getLine(1).tap();
    await app.pressKeys("/7=");
    await expect(page.getByText("Line 1 is now counted twice")).toBeVisible();
    await app.tapButton("item.exclude");
    await expect(app.total).toHaveText("0.857142857143");
  });

  await test.step("continue from the latest result at full precision", async () => {
    await app.pressKeys("*7");
    await app.getButton("Use 0.857142857143").tap();
    await expect(app.preview).toHaveText("= 6");
    await app.pressKeys("{clear}");
  });

  await test.step("recover from an error with the input intact", async () => {
    await app.pressKeys("{tan}90=");
    await expect(app.preview.getByRole("alert")).toHaveText("tan is undefined at this angle");
    await app.pressKeys("{backspace}{backspace}45");
    await expect(app.preview).toHaveText("DEG= 1");
    await app.pressKeys("{clear}");
  });

  await test.step("change one line from degrees to radians", async () => {
    await app.addLine("2400*{sin}{pi}/6", "Load");
    await app.chooseFromLineMenu(3, "item.editCalculation");
    await expect(page.getByText("Editing line 3")).toBeVisible();
    await app.tapButton("angle.label");
    await app.pressKeys("=");
    await expect(app.getLine(3)).toHaveText(/RADLoad=1,200$/);
    await expect(app.getButton("Angle unit")).toHaveAttribute("aria-valuetext", "Degrees");
  });

  await test.step("undo and redo the change", async () => {
    await app.tapButton("common.undo");
    await expect(app.getLine(3)).toHaveText(/DEGLoad=21\.93\d+$/);
    await app.chooseFromMenu("common.redo");
    await expect(app.getLine(3)).toHaveText(/RADLoad=1,200$/);
  });

  await test.step("keep the keypad mode and the lines over a restart", async () => {
    await app.restart();
    await app.pressKeys("2.5{exponent}20=");
    await expect(app.tapeRows).toHaveCount(4);
    await expect(app.getLine(3)).toHaveText(/RADLoad=1,200$/);
  });

  await test.step("copy a result from the archived session", async () => {
    await app.saveSession("Beam check");
    await app.openTab("archive");
    await app.archiveRows.tap();
    await app.longPress(app.getRow("Line 3, Load"));
    await app.finishDialog("item.copyResult");
    await expect.poll(app.getClipboard).toBe("1200");
  });
});
