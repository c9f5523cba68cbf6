import { within } from "@testing-library/react-native";

import { en } from "@/lib/i18n/translations/en";
import { MAX_ITEM_COUNT } from "@/lib/tape/types";
import { device } from "@/test/support/device";
import { openSummary, pressButton, renderApp, selectOption, typeText } from "@/test/support/driver";
import {
  getButton,
  getLabels,
  getRow,
  getRowLabels,
  getScope,
  getTotal,
  queryButton,
} from "@/test/support/screenQueries";
import { getTimestamp } from "@/test/support/seedStore";

const QUOTES = [
  { result: "1200", note: "Acme", createdAt: getTimestamp(3, 19) },
  { result: "950", note: "Birch" },
  { result: "1450", note: "Acme" },
  { result: "70", note: "Delta", excluded: true },
];

async function renderSummary(lines = QUOTES) {
  await renderApp({ lines });
  await openSummary();
}

test("it shows the count, average, lowest, highest and excluded sum", async () => {
  await renderSummary();
  expect(getLabels(/^(Counted|Average|Lowest|Highest|Excluded), /).sort()).toEqual([
    "Average, 1,200",
    "Counted, 3",
    "Excluded, 70",
    "Highest, 1,450",
    "Lowest, 950",
  ]);
});

test("it ranks the included items with their difference from the lowest", async () => {
  await renderSummary();
  expect(getLabels(/^(Acme|Birch|Delta)/)).toEqual([
    "Birch, 950, Lowest",
    "Acme, 1,200, 250 more than the lowest",
    "Acme, 1,450, 500 more than the lowest",
  ]);
});

test("it totals by note", async () => {
  await renderSummary([...QUOTES, "5"]);
  await selectOption("By note");
  expect(getLabels(/ items?$/)).toEqual([
    "Acme, 2,650, 2 items",
    "Birch, 950, 1 item",
    "No note, 5, 1 item",
  ]);
});

test("it totals by day", async () => {
  await renderSummary();
  await selectOption("By day");
  expect(getLabels(/ items?$/)).toEqual([
    "Wed, Mar 19, 2025, 1,200, 1 item",
    "Thu, Mar 20, 2025, 2,400, 2 items",
  ]);
});

test("Copy total copies the total without grouping", async () => {
  await renderSummary();
  await pressButton("Copy total");
  expect(device.getState().clipboardText).toBe("3600");
});

test.each([
  ["an empty tape", []],
  ["a tape whose items are all excluded", [{ result: "5", excluded: true }]],
])("%s shows the empty state", async (_name, lines) => {
  await renderSummary(lines);
  expect(getScope().getByText(en.summary.empty)).toBeOnTheScreen();
  expect(queryButton("Tax, tip or discount")).toBeNull();
});

describe("split", () => {
  async function renderSplit() {
    await renderSummary(["10.00"]);
    await pressButton("Split");
  }

  test("it starts at the minimum of two shares", async () => {
    await renderSplit();
    expect(getScope().getByText(/^5\.00/)).toBeOnTheScreen();
    expect(getButton("Fewer shares")).toBeDisabled();
  });

  test("it shows the remainder of an uneven split", async () => {
    await renderSplit();
    await pressButton("More shares");
    expect(getScope().getByText(/^3\.33/)).toBeOnTheScreen();
    expect(getScope().getByText(/0\.01 left over$/)).toBeOnTheScreen();
  });

  test("it appends nothing", async () => {
    await renderSplit();
    await pressButton("More shares");
    await pressButton("Close");
    expect(getRowLabels()).toEqual(["10.00"]);
  });
});

describe("percentage line", () => {
  async function typePercentage(text, lines = ["200"]) {
    await renderSummary(lines);
    await pressButton("Tax, tip or discount");
    await typeText("Percent of the total", text);
  }

  test.each([
    ["Tax", "230"],
    ["Tip", "230"],
    ["Discount", "170"],
  ])("%s of 15 percent is a labeled line that makes the total %s", async (kind, expectedTotal) => {
    await typePercentage("15");
    await selectOption(kind);
    await pressButton("Add line");
    expect(within(getRow(2)).getByText(`${kind} 15%`)).toBeOnTheScreen();
    expect(getTotal()).toBe(expectedTotal);
  });

  test("the sheet previews the new total", async () => {
    await typePercentage("15%");
    expect(getScope().getByText("230")).toBeOnTheScreen();
  });

  test("0 is refused", async () => {
    await typePercentage("0");
    await pressButton("Add line");
    expect(getScope().getByRole("alert")).toHaveTextContent("Enter a number above 0");
  });

  test("a full tape refuses it", async () => {
    await typePercentage("15", Array(MAX_ITEM_COUNT).fill("1"));
    await pressButton("Add line");
    expect(getScope().getByRole("alert")).toHaveTextContent("The tape is full");
  });
});
