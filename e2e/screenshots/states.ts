const PASTED_LIST = "Weekend\nmilk 3.20\n2 x 1.89 pasta\nbread\neggs 4.10 5.20\nTotal 16.28";
const SCIENTIFIC = { keypadMode: "scientific" };

async function chooseFromMenu(app, key) {
  await app.tapButton("tape.more");
  await app.tapButton(key);
}

async function chooseFromRowMenu(app, rowText, key) {
  await app.longPress(app.getRow(rowText));
  await app.tapButton(key);
}

async function pasteText(app, text) {
  await app.setClipboard(text);
  await app.longPress(app.page.getByTestId("input"));
  await app.tapButton("paste.title");
}

const openSummary = (app) => app.page.getByTestId("total").last().tap();
const searchArchive = (app, text) => app.page.getByRole("searchbox").fill(text);
const scrollToText = (app, text) => app.page.getByText(text).last().scrollIntoViewIfNeeded();

/** On a short screen the toolbar's actions are in the menu. */
async function chooseToolbarAction(app, key) {
  if (await app.getButton(app.t(key)).isVisible()) await app.tapButton(key);
  else await chooseFromMenu(app, key);
}

const CALCULATOR_STATES = {
  empty: { scenario: "empty" },
  filled: { scenario: "groceries", prepare: (app) => app.pressKeys("3*1.15") },
  scientific: {
    scenario: "engineering",
    settings: SCIENTIFIC,
    prepare: (app) => app.pressKeys("{sin}(45"),
  },
  "scientific-empty": { scenario: "empty", settings: SCIENTIFIC },
  error: {
    scenario: "engineering",
    settings: SCIENTIFIC,
    prepare: (app) => app.pressKeys("{ln}0="),
  },
  "use-result": { scenario: "groceries", prepare: (app) => app.pressKeys("*2") },
  budget: {
    scenario: "expenses",
    settings: { accent: "teal" },
    prepare: (app) => app.pressKeys("95"),
  },
  extremes: {
    scenario: "extremes",
    prepare: (app) => pasteText(app, "1234567+".repeat(24) + "12345678"),
  },
  "scientific-total": { scenario: "savedExtremes", settings: { accent: "violet" } },
  editing: {
    scenario: "groceries",
    prepare: (app) => chooseFromRowMenu(app, "Milk", "item.editCalculation"),
  },
  snackbar: {
    scenario: "groceries",
    prepare: (app) => chooseFromRowMenu(app, "Milk", "common.delete"),
  },
  "save-banner": { scenario: "failingWrites", prepare: (app) => app.pressKeys("4=") },
  "paste-error": { scenario: "groceries", prepare: (app) => pasteText(app, "2027-01-15") },
};

const MODAL_STATES = {
  "item-menu": { scenario: "groceries", prepare: (app) => app.longPress(app.getRow("Milk")) },
  note: { scenario: "groceries", prepare: (app) => app.pressKeys("1.89{note}") },
  "note-long": { scenario: "extremes", prepare: (app) => app.pressKeys("{note}") },
  "note-discard": {
    scenario: "groceries",
    async prepare(app) {
      await app.pressKeys("{note}");
      await app.fillField("note.label", "Oat milk");
      await app.page.keyboard.press("Escape");
    },
  },
  "tape-menu": { scenario: "expenses", prepare: (app) => app.tapButton("tape.more") },
  save: { scenario: "groceries", prepare: (app) => chooseToolbarAction(app, "tape.saveSession") },
  clear: { scenario: "groceries", prepare: (app) => chooseToolbarAction(app, "tape.clear") },
  "clear-continued": {
    scenario: "continued",
    prepare: (app) => chooseToolbarAction(app, "tape.clear"),
  },
  "tape-full": { scenario: "fullTape", prepare: (app) => app.pressKeys("4=") },
  "share-too-long": { scenario: "fullTape", prepare: (app) => chooseFromMenu(app, "menu.share") },
  "budget-error": {
    scenario: "expenses",
    async prepare(app) {
      await chooseFromMenu(app, "budget.title");
      await app.fillField("budget.label", "0");
      await app.tapButton("common.save");
    },
  },
  summary: { scenario: "quotes", prepare: openSummary },
  "summary-by-day": {
    scenario: "expenses",
    async prepare(app) {
      await openSummary(app);
      await app.tapOption("summary.byDay");
      await scrollToText(app, app.t("tape.itemCount", { count: 2 }));
    },
  },
  "summary-extremes": { scenario: "extremes", prepare: openSummary },
  "summary-empty": { scenario: "empty", prepare: openSummary },
  split: {
    scenario: "groceries",
    async prepare(app) {
      await openSummary(app);
      await app.tapButton("summary.split");
    },
  },
  percentage: {
    scenario: "groceries",
    async prepare(app) {
      await openSummary(app);
      await app.tapButton("percentage.title");
      await app.fillField("percentage.label", "8");
    },
  },
  paste: { scenario: "groceries", prepare: (app) => chooseFromMenu(app, "paste.listTitle") },
  "paste-preview": { scenario: "groceries", prepare: (app) => pasteText(app, PASTED_LIST) },
};

const ARCHIVE_STATES = {
  archive: {
    scenario: "continued",
    route: "/archive",
    prepare: (app) => app.swipe(app.getRow("Roofing"), app.direction === "rtl" ? 150 : -150),
  },
  "archive-extremes": { scenario: "extremes", route: "/archive" },
  "archive-search": {
    scenario: "continued",
    route: "/archive",
    prepare: (app) => searchArchive(app, "taxi"),
  },
  "archive-no-match": {
    scenario: "continued",
    route: "/archive",
    prepare: (app) => searchArchive(app, "ferry"),
  },
  "archive-menu": {
    scenario: "continued",
    route: "/archive",
    prepare: (app) => app.longPress(app.getRow("Saturday")),
  },
  "archive-delete": {
    scenario: "extremes",
    route: "/archive",
    prepare: (app) => chooseFromRowMenu(app, "Saturday", "common.delete"),
  },
  "archive-rename": {
    scenario: "extremes",
    route: "/archive",
    prepare: (app) => chooseFromRowMenu(app, "Kitchen", "common.rename"),
  },
  "archive-empty": { scenario: "empty", route: "/archive" },
  "archive-loading": { scenario: "stalledReads", route: "/archive" },
  "archive-failure": { scenario: "failingReads", route: "/archive" },
  session: { scenario: "groceries", route: "/session/quotes" },
  "session-match": {
    scenario: "savedFullTape",
    route: "/session/long-5000",
    settings: { itemId: "long-5000-3001" },
  },
  "session-extremes": { scenario: "savedExtremes", route: "/session/extremes" },
  "session-menu": {
    scenario: "groceries",
    route: "/session/expenses",
    prepare: (app) => app.tapButton("tape.more"),
  },
  "session-not-found": { scenario: "empty", route: "/session/deleted" },
  "session-loading": { scenario: "stalledReads", route: "/session/quotes" },
  "session-failure": { scenario: "failingReads", route: "/session/quotes" },
};

const SETTINGS_STATES = {
  settings: { scenario: "empty", route: "/settings" },
  "settings-end": {
    scenario: "empty",
    route: "/settings",
    prepare: (app) => scrollToText(app, "Tallyroll ·"),
  },
  "settings-language": {
    scenario: "empty",
    route: "/settings",
    prepare: (app) => app.tapButton("settings.language"),
  },
  "settings-precision": {
    scenario: "empty",
    route: "/settings",
    prepare: (app) => app.tapButton("settings.precision"),
  },
};

const FAILURE_STATES = {
  corrupt: { scenario: "corrupt" },
  "corrupt-reset": { scenario: "corrupt", prepare: (app) => app.tapButton("failure.reset") },
  "disk-full": { scenario: "diskFull" },
  locked: { scenario: "locked" },
  "newer-schema": { scenario: "newerSchema" },
  "render-error": { scenario: "renderError" },
  "page-not-found": { scenario: "empty", route: "/missing" },
};

export const STATES = {
  ...CALCULATOR_STATES,
  ...MODAL_STATES,
  ...ARCHIVE_STATES,
  ...SETTINGS_STATES,
  ...FAILURE_STATES,
};
