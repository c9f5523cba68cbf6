import { fireEvent, screen } from "@testing-library/react-native";
import { FlatList, Share } from "react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import { device } from "@/test/support/device";
import {
  openSummary,
  pressButton,
  renderApp,
  selectItemAction,
  selectMenuAction,
  typeText,
} from "@/test/support/driver";
import {
  getActionLabels,
  getHeadings,
  getLabel,
  getRow,
  getRowLabels,
  getScope,
  getSessionRow,
  getSessionTitles,
  getTotal,
  queryButton,
} from "@/test/support/screenQueries";
import { blockStoreMethod } from "@/test/support/seedStore";

const QUOTES = { title: "Quotes", lines: [{ result: "1200", note: "Acme" }, "950"] };

function renderQuotes() {
  return renderApp({ savedTapes: [QUOTES], initialUrl: "/session/Quotes" });
}

/** Opens a tape of 100 items from a search that matches the note of line `lineNumber`. */
async function openFromSearch(lineNumber) {
  const lines = Array(100).fill("1");
  lines[lineNumber - 1] = { result: "9", note: "ferry" };
  await renderApp({ savedTapes: [{ title: "Trip", lines }], initialUrl: "/archive" });
  await typeText("Search titles and notes", "ferry");
  await fireEvent.press(getSessionRow("Trip"));
}

test("it shows the title, total and lines, marked read-only", async () => {
  await renderQuotes();
  expect(getHeadings()).toEqual(["Quotes"]);
  expect(screen.getByText("Read-only")).toBeOnTheScreen();
  expect(getTotal()).toBe("2,150");
  expect(getRowLabels()).toEqual(["Acme, 1,200", "950"]);
});

test("it has no control that edits", async () => {
  await renderQuotes();
  expect(screen.getAllByRole("button").map(getLabel)).toEqual([
    "Back",
    "More actions",
    "Total 2,150, 2 items",
    "Line 1, Acme, 1,200",
    "Line 2, 950",
    "Continue",
  ]);
});

test("a row has no swipe and no action except Copy result", async () => {
  await renderQuotes();
  expect(getActionLabels(getRow(1))).toEqual(["Copy result"]);
  expect(() => createGestureController("swipe-line-1").begin()).toThrow("cannot be found");
});

test("Copy result works from a row's menu", async () => {
  await renderQuotes();
  await selectItemAction(1, "Copy result");
  expect(device.getState().clipboardText).toBe("1200");
  expect(screen.getByRole("alert")).toHaveTextContent("Copied");
});

test("its Summary offers no percentage line", async () => {
  await renderQuotes();
  await openSummary();
  expect(getScope().getByLabelText("Average, 1,075")).toBeOnTheScreen();
  expect(queryButton("Tax, tip or discount")).toBeNull();
});

test("it shares its own lines", async () => {
  await renderQuotes();
  await selectMenuAction("Share as receipt");
  expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining("Acme") });
});

test("Back opens the Archive", async () => {
  await renderQuotes();
  await pressButton("Back");
  expect(getSessionTitles()).toEqual(["Quotes"]);
});

describe("opened from a search", () => {
  test("only the matching row is highlighted", async () => {
    await openFromSearch(90);
    const selectedRows = screen.getAllByRole("button", { selected: true });
    expect(selectedRows.map(getLabel)).toEqual(["Line 90, ferry, 9"]);
  });

  test("it scrolls to the matching row", async () => {
    await openFromSearch(30);
    const scrollToIndex = jest.spyOn(FlatList.prototype, "scrollToIndex").mockReturnValue();
    const list = screen.getByTestId("saved-tape");
    await fireEvent(list, "layout", { nativeEvent: { layout: { width: 358, height: 600 } } });
    await fireEvent(list, "contentSizeChange", 358, 5000);
    expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 29 }));
    scrollToIndex.mockRestore();
  });

  test("Show earlier lines reveals the start of the tape", async () => {
    await openFromSearch(90);
    await pressButton("Show earlier lines");
    expect(getRow(1)).toBeOnTheScreen();
  });
});

describe("states", () => {
  test("a session without items says so", async () => {
    await renderApp({ savedTapes: [{ title: "Empty", lines: [] }], initialUrl: "/session/Empty" });
    expect(screen.getByText("This session has no lines.")).toBeOnTheScreen();
  });

  test("an unknown id shows the not-found state, which leads to the Archive", async () => {
    await renderApp({ initialUrl: "/session/missing" });
    expect(getHeadings()).toEqual(["Session not found"]);
    await pressButton("Go to Archive");
    expect(screen).toHavePathname("/archive");
  });

  test("an indicator shows while it loads", async () => {
    const store = await renderApp({ savedTapes: [QUOTES], initialUrl: "/archive" });
    blockStoreMethod(store, "loadTape");
    await fireEvent.press(getSessionRow("Quotes"));
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("a failed read offers Try again", async () => {
    const store = await renderApp({ savedTapes: [QUOTES], initialUrl: "/archive" });
    store.readError = new Error("disk I/O error");
    await fireEvent.press(getSessionRow("Quotes"));
    expect(getHeadings()).toEqual(["Couldn’t open this session"]);
    store.readError = null;
    await pressButton("Try again");
    expect(getTotal()).toBe("2,150");
  });

  test("an unknown route leads to the calculator", async () => {
    await renderApp({ initialUrl: "/missing" });
    expect(getHeadings()).toEqual(["This page doesn’t exist"]);
    await pressButton("Go to Calculator");
    expect(getTotal()).toBe("0");
  });
});
