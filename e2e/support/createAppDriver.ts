import { expect } from "@playwright/test";

import { createDriver } from "./createDriver";
import { waitForWrites } from "./database";

/** Extends `createDriver` with the multi-step actions and the assertions that flows share. */
export function createAppDriver(page, language = "en") {
  const driver = createDriver(page, language);
  const { t } = driver;
  const dialog = page.getByRole("dialog");
  const input = page.getByTestId("input");
  const total = page.getByTestId("total").filter({ visible: true }).last();
  const tapeRows = page.getByTestId("tape").getByRole("button");
  const getLine = (lineNumber) =>
    page.getByTestId("tape").getByRole("button", { name: `${t("item.line", { lineNumber })},` });

  const tapInDialog = (key, values) =>
    dialog.getByRole("button", { name: t(key, values), exact: true }).tap();

  /** Taps a button that closes the dialog, and waits until it is closed. */
  async function finishDialog(key, values) {
    await tapInDialog(key, values);
    await expect(page.getByTestId("modal-backdrop")).toHaveCount(0);
  }

  async function submitField(fieldKey, text, buttonKey = "common.save") {
    await driver.fillField(fieldKey, text);
    await finishDialog(buttonKey);
  }

  async function chooseFromMenu(key) {
    await driver.tapButton("tape.more");
    await tapInDialog(key);
  }

  async function previewList(text) {
    await driver.setClipboard(text);
    await chooseFromMenu("paste.listTitle");
    await tapInDialog("paste.title");
  }

  return {
    ...driver,
    dialog,
    input,
    total,
    tapeRows,
    preview: page.getByTestId("preview"),
    archiveRows: page.getByTestId("archive").getByRole("button", { name: t("tape.total") }),
    getLine,
    tapInDialog,
    finishDialog,
    submitField,
    chooseFromMenu,
    previewList,

    /** Also waits for the tab's URL, which is where a restart resumes. */
    async openTab(name) {
      await driver.openTab(name);
      await expect(page).toHaveURL(name === "calculator" ? "/" : `/${name}`);
    },

    /** Reloads the page once every change is stored. */
    async restart() {
      await waitForWrites(page);
      await page.reload();
    },

    async chooseFromLineMenu(lineNumber, key) {
      await driver.longPress(getLine(lineNumber));
      await tapInDialog(key);
    },

    /** Types `keys` and labels the line through the note key. */
    async addLine(keys, note) {
      await driver.pressKeys(`${keys}{note}`);
      await submitField("note.label", note);
    },

    async addList(lines) {
      await previewList(lines.join("\n"));
      await finishDialog("paste.addItems", { count: lines.length });
    },

    async pasteIntoInput(text) {
      await driver.setClipboard(text);
      await driver.longPress(input);
      await finishDialog("paste.title");
    },

    async saveSession(title) {
      await driver.tapButton("tape.saveSession");
      await submitField("session.titleLabel", title);
    },

    /** Chooses `optionLabel` in the sheet of the Settings row that `key` names. */
    async chooseSetting(key, optionLabel) {
      await driver.tapButton(key);
      await dialog.getByRole("radio", { name: optionLabel, exact: true }).tap();
      await expect(page.getByTestId("modal-backdrop")).toHaveCount(0);
    },

    /** Asserts the screen reader labels of the active tape's lines, oldest first. */
    async expectLines(expectedLabels) {
      const getLabels = () =>
        tapeRows.evaluateAll((rows) => rows.map((row) => row.ariaLabel).reverse());
      await expect.poll(getLabels).toEqual(expectedLabels);
    },

    /** Asserts that the open dialog has an element with each of the screen reader labels. */
    async expectInDialog(...expectedLabels) {
      for (const label of expectedLabels) {
        await expect(dialog.getByLabel(label, { exact: true })).toBeVisible();
      }
    },
  };
}
