import { screen } from "@testing-library/react-native";
import { Share } from "react-native";

import { en } from "@/lib/i18n/translations/en";
import { MAX_ITEM_COUNT } from "@/lib/tape/types";
import { device } from "@/test/support/device";
import {
  pasteList,
  pasteText,
  pressButton,
  renderApp,
  selectMenuAction,
} from "@/test/support/driver";
import {
  getButton,
  getHeadings,
  getLabels,
  getRowLabels,
  getScope,
  getTotal,
  queryModal,
} from "@/test/support/screenQueries";
import { getTimestamp } from "@/test/support/seedStore";

const SEED = {
  lines: [
    { expression: "2*1.89", result: "3.78", note: "pasta", createdAt: getTimestamp(3, 19) },
    { result: "5", note: "=SUM(A1)", excluded: true },
  ],
};

function getCopiedRows() {
  const { clipboardText } = device.getState();
  return clipboardText.split(/\r?\n/).map((row) => row.split("\t"));
}

test("Share and Copy as table are disabled on an empty tape", async () => {
  await renderApp();
  await pressButton("More actions");
  expect(getButton("Share as receipt")).toBeDisabled();
  expect(getButton("Copy as table")).toBeDisabled();
});

describe("Share as receipt", () => {
  test("it shares the title, lines and total as text", async () => {
    await renderApp(SEED);
    await selectMenuAction("Share as receipt");
    const message = expect.stringMatching(/Groceries.*pasta.*Total.*3\.78/is);
    expect(Share.share).toHaveBeenCalledWith({ message });
    expect(queryModal()).toBeNull();
  });

  test("a failure is reported", async () => {
    await renderApp(SEED);
    Share.share.mockRejectedValueOnce(new Error("No activity handles the intent"));
    await selectMenuAction("Share as receipt");
    expect(screen.getByRole("alert")).toHaveTextContent("Couldn’t share — try again");
  });

  test("a receipt above 100,000 characters is offered for copying instead", async () => {
    await renderApp({ lines: Array(1000).fill({ result: "1", note: "a".repeat(120) }) });
    await selectMenuAction("Share as receipt");
    await pressButton("Copy receipt");
    expect(Share.share).not.toHaveBeenCalled();
    expect(device.getState().clipboardText.length).toBeGreaterThan(100_000);
  });
});

describe("Copy as table", () => {
  test("it copies a header and one row per line in the user's number format", async () => {
    await renderApp({ ...SEED, settings: { numberFormat: "comma" } });
    await selectMenuAction("Copy as table");
    const [header, firstRow] = getCopiedRows();
    expect(header).toEqual(["Note", "Calculation", "Result", "Excluded", "Angle unit", "Date"]);
    expect(firstRow).toEqual(expect.arrayContaining(["pasta", "3,78"]));
    expect(screen.getByRole("alert")).toHaveTextContent(en.snackbar.tableCopied);
  });

  test("a note that starts with = is not a formula", async () => {
    await renderApp(SEED);
    await selectMenuAction("Copy as table");
    expect(getCopiedRows()[2][0]).toMatch(/^[^=]+=SUM\(A1\)/);
  });

  test("Paste a list reproduces its notes, calculations, exclusions and dates", async () => {
    await renderApp(SEED);
    const expectedTape = { rows: getRowLabels(), headings: getHeadings() };
    await selectMenuAction("Copy as table");
    await pressButton("New session");
    await pasteList(device.getState().clipboardText);
    await pressButton("Add 2 items");
    expect({ rows: getRowLabels(), headings: getHeadings() }).toEqual(expectedTape);
  });
});

describe("Paste a list", () => {
  const LIST = "milk 3.20\n2 x 1.89 pasta";

  test("the preview shows the items and their total", async () => {
    await renderApp();
    await pasteList(LIST);
    expect(getRowLabels()).toEqual(["milk, 3.20", "pasta, 2 times 1.89 equals 3.78"]);
    expect(getScope().getByText("6.98")).toBeOnTheScreen();
  });

  test("confirming appends the items", async () => {
    await renderApp({ lines: ["1"] });
    await pasteList(LIST);
    await pressButton("Add 2 items");
    expect(getTotal()).toBe("7.98");
    expect(screen.getByRole("alert")).toHaveTextContent("2 items added");
  });

  test("canceling appends nothing", async () => {
    await renderApp();
    await pasteList(LIST);
    await pressButton("Cancel");
    expect(getRowLabels()).toEqual([]);
  });

  test("several lines pasted into the input open the preview", async () => {
    await renderApp();
    await pasteText(LIST);
    expect(getHeadings()).toEqual(["Check the list"]);
  });

  test.each([
    ["a line without an amount", `${LIST}\nbread\ntea 2`, "Line 3, bread, No amount found"],
    ["a total line", `${LIST}\nTotal 6.98`, "Line 3, Total 6.98, A total, not counted twice"],
    ["a title line", `Saturday market\n${LIST}`, "Line 1, Saturday market, Title, not added"],
    ["a header row", "Item\tPrice\nmilk\t3.20", "Line 1, Item Price, Header row, not added"],
  ])("%s is marked with its reason", async (_name, text, expectedLabel) => {
    await renderApp();
    await pasteList(text);
    expect(getLabels(/^Line/)).toContain(expectedLabel);
  });

  test("a list without a readable line cannot be added", async () => {
    await renderApp();
    await pasteList("milk\nbread");
    expect(getButton("Add 0 items")).toBeDisabled();
  });

  test("an empty clipboard is reported in the sheet", async () => {
    await renderApp();
    await pasteList("");
    expect(getScope().getByRole("alert")).toHaveTextContent("There is no text to paste");
  });

  test("lines beyond the item limit are marked", async () => {
    await renderApp({ lines: Array(MAX_ITEM_COUNT - 1).fill("1") });
    await pasteList(LIST);
    expect(getLabels(/^Line 2/)).toEqual(["Line 2, 2 x 1.89 pasta, The tape is full"]);
    expect(getButton("Add 1 item")).toBeEnabled();
  });
});
