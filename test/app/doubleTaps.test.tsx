import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Share } from "react-native";

import { MAX_ITEM_COUNT } from "@/lib/tape/types";
import {
  doubleTap,
  longPress,
  openSummary,
  openTab,
  pasteList,
  performAction,
  pressButton,
  pressKeys,
  renderApp,
  selectItemAction,
  typeText,
} from "@/test/support/driver";
import {
  getButton,
  getRow,
  getRowLabels,
  getSessionRow,
  getSessionTitles,
  getSnackbarButton,
  getTotal,
} from "@/test/support/screenQueries";

const SAVED_TAPES = [{ title: "Quotes" }, { title: "Trip" }];

test("a double tap on = appends one item", async () => {
  await renderApp();
  await pressKeys("5==");
  expect(getRowLabels()).toEqual(["5"]);
});

test("a double tap on Save archives one session", async () => {
  await renderApp({ lines: ["5"] });
  await pressButton("Save session");
  await doubleTap(getButton("Save"));
  await openTab("Archive");
  expect(getSessionTitles()).toEqual(["Groceries"]);
});

test("a double tap on Save keeps the typed title when the write then fails", async () => {
  const store = await renderApp({ lines: ["5"] });
  await pressButton("Save session");
  await typeText("Title", "Quotes");
  store.writeError = new Error("database or disk is full");
  await doubleTap(getButton("Save"));
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Quotes");
});

test("a double tap on Save and start new carries the calculation over once", async () => {
  await renderApp({ lines: Array(MAX_ITEM_COUNT).fill("1") });
  await pressKeys("8=");
  await doubleTap(getButton("Save and start new"));
  expect(getRowLabels()).toEqual(["8"]);
});

test("a double tap on Continue switches once", async () => {
  const store = await renderApp({ lines: ["5"], savedTapes: SAVED_TAPES, initialUrl: "/archive" });
  await fireEvent.press(getSessionRow("Quotes"));
  const applyChange = jest.spyOn(store, "applyChange");
  await doubleTap(getButton("Continue"));
  expect(applyChange).toHaveBeenCalledTimes(1);
  expect(getButton("Rename “Quotes”")).toBeOnTheScreen();
});

test("a double tap on an item's Delete deletes one item", async () => {
  await renderApp({ lines: ["5", "7"] });
  await longPress(getRow(1));
  await doubleTap(getButton("Delete"));
  expect(getRowLabels()).toEqual(["7"]);
});

test("a double tap on a session's Delete writes once", async () => {
  const store = await renderApp({ savedTapes: SAVED_TAPES, initialUrl: "/archive" });
  await performAction(getSessionRow("Quotes"), "Delete");
  const applyChange = jest.spyOn(store, "applyChange");
  await doubleTap(getButton("Delete"));
  expect(applyChange).toHaveBeenCalledTimes(1);
  expect(getSessionTitles()).toEqual(["Trip"]);
});

test("a double tap on an Archive row opens one screen", async () => {
  await renderApp({ savedTapes: SAVED_TAPES, initialUrl: "/archive" });
  await doubleTap(getButton(/^Quotes, /));
  await act(() => router.back());
  expect(screen).toHavePathname("/archive");
});

test("a double tap on a snackbar's Undo undoes one change", async () => {
  await renderApp();
  await pressKeys("5=7=");
  await selectItemAction(1, "Delete");
  await doubleTap(getSnackbarButton("Undo"));
  expect(getRowLabels()).toEqual(["5", "7"]);
});

test("a double tap on a pasted list's Add appends it once", async () => {
  await renderApp();
  await pasteList("milk 3\neggs 4");
  await doubleTap(getButton("Add 2 items"));
  expect(getTotal()).toBe("7");
});

test("a double tap on a percentage's Add line appends it once", async () => {
  await renderApp({ lines: ["100"] });
  await openSummary();
  await pressButton("Tax, tip or discount");
  await typeText("Percent of the total", "10");
  await doubleTap(getButton("Add line"));
  expect(getTotal()).toBe("110");
});

test("a double tap on Share opens one share sheet", async () => {
  await renderApp({ lines: ["5"] });
  await pressButton("More actions");
  await doubleTap(getButton("Share as receipt"));
  expect(Share.share).toHaveBeenCalledTimes(1);
});
