import { existsSync } from "node:fs";
import path from "node:path";

import { createAppDriver } from "../support/createAppDriver";
import { expect, test } from "../support/fixtures";

const EXPORT_DIRECTORY = path.join(__dirname, "../../build/web");

function isBundledFile(requestUrl, baseURL) {
  const { origin, pathname, search } = new URL(requestUrl);
  const filePath = path.join(EXPORT_DIRECTORY, decodeURIComponent(pathname));
  return origin === baseURL && search === "" && existsSync(filePath);
}

async function editTape(app) {
  await app.addLine("12.50", "Coffee");
  await app.pressKeys("{scientific}{sqrt}9={scientific}");
  await app.getLine(2).tap();
  await app.pressKeys("*2=");
  await app.swipe(app.getLine(2));
  await app.chooseFromLineMenu(3, "item.editCalculation");
  await app.pressKeys("{backspace}3=");
  await expect(app.total).toHaveText("21.50");
  await app.chooseFromLineMenu(3, "common.delete");
  await app.tapButton("common.undo");
  await app.chooseFromMenu("common.redo");
  await app.tapButton("tape.clear");
  await app.finishDialog("tape.clear");
  await app.tapButton("common.undo");
  await expect(app.total).toHaveText("12.50");
}

async function transferText(app) {
  await app.chooseFromLineMenu(1, "item.copyResult");
  await expect.poll(app.getClipboard).toBe("12.50");
  await app.pasteIntoInput("$2.50");
  await app.pressKeys("=");
  await app.addList(["milk 3.20", "2 x 0.90 pasta"]);
  await app.chooseFromMenu("menu.copyTable");
  await expect.poll(app.getClipboard).toContain("pasta\t");
  await app.chooseFromMenu("menu.share");
  await expect.poll(() => app.page.evaluate(() => window.sharedText)).toContain("20.00");
}

async function analyzeTape(app) {
  await app.chooseFromMenu("budget.title");
  await app.submitField("budget.label", "30");
  await app.tapButton("tape.more");
  await app.dialog.getByRole("switch").tap();
  await app.tapInDialog("summary.title");
  await app.tapOption("summary.byNote");
  await app.tapOption("summary.byDay");
  await app.tapInDialog("percentage.title");
  await app.submitField("percentage.label", "10", "percentage.add");
  await app.total.tap();
  await app.tapInDialog("summary.split");
  await expect(app.dialog.getByText("11.00 each")).toBeVisible();
  await app.finishDialog("common.close");
  await app.total.tap();
  await app.finishDialog("summary.copyTotal");
  await expect.poll(app.getClipboard).toBe("22.00");
}

async function manageSessions(app) {
  await app.getButton("Rename “Untitled”").tap();
  await app.submitField("session.titleLabel", "Shop", "common.rename");
  await app.saveSession("Groceries");
  await app.openTab("archive");
  await app.page.getByRole("searchbox").fill("milk");
  await app.getRow("Groceries, milk").tap();
  await app.tapButton("session.continue");
  await app.tapButton("tape.newSession");
  await expect(app.total).toHaveText("0");
  await app.openTab("archive");
  await app.longPress(app.archiveRows);
  await app.finishDialog("session.duplicate");
  await expect(app.total).toHaveText("22.00");
  await app.openTab("archive");
  await app.swipe(app.archiveRows, -150);
  await app.tapButton("common.delete");
  await app.finishDialog("common.delete");
  await expect(app.archiveRows).toHaveCount(0);
}

async function changeSettings(app) {
  await app.openTab("settings");
  await app.tapOption("settings.dark");
  await app.tapOption("accents.teal");
  await app.tapOption("settings.decimalComma");
  await app.tapOption("angle.rad");
  await app.page.getByRole("switch").tap();
  await app.chooseSetting("settings.precision", "3");
  await app.chooseSetting("settings.language", "العربية");
  await createAppDriver(app.page, "ar").openTab("calculator");
  await app.restart();
  await expect(app.total).toContainText("22,000");
}

test("check 12: every feature works with no request beyond the bundled files", async ({
  app,
  baseURL,
  requestUrls,
}) => {
  for (const step of [editTape, transferText, analyzeTape, manageSessions, changeSettings]) {
    await test.step(step.name, () => step(app));
  }

  // Only the SQLite worker loads this file, so its presence proves that workers are recorded.
  expect(requestUrls).toContainEqual(expect.stringMatching(/\.wasm$/));
  expect(requestUrls.filter((url) => !isBundledFile(url, baseURL))).toEqual([]);
});
