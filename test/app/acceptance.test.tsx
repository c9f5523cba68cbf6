import { fireEvent, screen, within } from "@testing-library/react-native";

import { de } from "@/lib/i18n/translations/de";
import {
  openTab,
  pressButton,
  pressKeys,
  renderApp,
  restartApp,
  saveSessionAs,
  selectItemAction,
  selectOption,
  swipeLine,
  swipeSession,
  tapKey,
  typeText,
} from "@/test/support/driver";
import {
  getButton,
  getHeadings,
  getRow,
  getRowLabels,
  getSessionRow,
  getSessionTitles,
  getTotal,
} from "@/test/support/screenQueries";
import { loadStoredResults } from "@/test/support/seedStore";

const QUOTES = { title: "Quotes", lines: ["100", "250", "175"] };

test("check 1: a fresh install shows an empty Untitled session, a total of 0 and the hint", async () => {
  await renderApp();
  expect(screen.getByText("Untitled")).toBeOnTheScreen();
  expect(getTotal()).toBe("0");
  expect(
    screen.getByText("Results appear here. Swipe to exclude, tap to reuse."),
  ).toBeOnTheScreen();
});

test("check 2: 12.50 and 3.20 make two items that total 15.70", async () => {
  await renderApp();
  await pressKeys("12.50=3.20=");
  expect(getRowLabels()).toEqual(["12.50", "3.20"]);
  expect(getTotal()).toBe("15.70");
});

test("check 3: a left swipe excludes a row and a second one includes it", async () => {
  await renderApp();
  await pressKeys("12.50=3.20=");
  await swipeLine(2);
  for (const text of within(getRow(2)).getAllByText("3.20")) {
    expect(text).toHaveStyle({ textDecorationLine: "line-through" });
  }
  expect(getTotal()).toBe("12.50");
  expect(screen.getByText("2 items · 1 excluded")).toBeOnTheScreen();
  await swipeLine(2);
  expect(getTotal()).toBe("15.70");
});

test("check 4: a tapped result of 42 followed by ×2= appends 42×2 = 84", async () => {
  await renderApp({ lines: [{ expression: "6*7", result: "42" }] });
  await fireEvent.press(getRow(1));
  await pressKeys("×2=");
  expect(getRow(2)).toHaveTextContent(/42\s?×\s?2=84$/);
});

test("check 5: a note shows under its row and survives a restart", async () => {
  await renderApp({ lines: ["3.20"] });
  await selectItemAction(1, "Edit note");
  await typeText("Note", "milk");
  await pressButton("Save");
  expect(within(getRow(1)).getByText("milk")).toBeOnTheScreen();
  await restartApp();
  expect(within(getRow(1)).getByText("milk")).toBeOnTheScreen();
});

test("check 6: sin(30) is 0.5 in degrees, and ln(0) is an inline error that appends nothing", async () => {
  await renderApp();
  await tapKey("Scientific keys");
  await pressKeys("{sin}30)={ln}0)=");
  expect(screen.getByRole("alert")).toHaveTextContent("ln and log need a number above 0");
  expect(getRowLabels()).toEqual([expect.stringMatching(/^sine .* equals 0\.5, Degrees$/)]);
});

test("check 7: 0.1+0.2 is exactly 0.3", async () => {
  const store = await renderApp();
  await pressKeys("0.1+0.2=");
  expect(getRowLabels()).toEqual(["0.1 plus 0.2 equals 0.3"]);
  expect(await loadStoredResults(store)).toEqual(["0.3"]);
});

test("check 8: in German 1,5+1,5 shows as 3 and 1234.5 as 1.234,5", async () => {
  await renderApp();
  await openTab("Settings");
  await pressButton("Language");
  await selectOption("Deutsch");
  await openTab(de.tabs.calculator);
  await pressKeys("1,5+1,5=1234,5=", de);
  expect(getButton(/^Zeile 1,/)).toHaveTextContent(/=3$/);
  expect(getButton(/^Zeile 2,/)).toHaveTextContent(/=1\.234,5$/);
});

test("check 9: Save lists the session in the Archive and empties the calculator", async () => {
  await renderApp();
  await pressKeys("100=250=175=");
  await saveSessionAs("Quotes");
  expect(getButton("Total 0, 0 items")).toBeOnTheScreen();
  expect(getButton("Rename “Untitled”")).toBeOnTheScreen();
  await openTab("Archive");
  expect(getSessionRow("Quotes")).toHaveAccessibleName(/3 items, Total 525$/);
});

test("check 10: adding to a continued session updates its total and its Archive date", async () => {
  await renderApp({ savedTapes: [QUOTES] });
  await openTab("Archive");
  expect(getSessionRow("Quotes")).toHaveAccessibleName(/Mar 10/);
  await fireEvent.press(getSessionRow("Quotes"));
  await pressButton("Continue");
  await pressKeys("75=");
  expect(getTotal()).toBe("600");
  await openTab("Archive");
  expect(getHeadings()).toEqual(["Archive", "Today"]);
  expect(getSessionRow("Quotes")).toHaveAccessibleName(/12:00\sPM · 4 items, Total 600/);
});

test("check 11: a confirmed swipe Delete removes the session and its items", async () => {
  const store = await renderApp({ savedTapes: [QUOTES] });
  await openTab("Archive");
  await swipeSession("Quotes");
  await pressButton("Delete");
  await pressButton("Delete");
  expect(getSessionTitles()).toEqual([]);
  expect(await store.loadTape("Quotes")).toBeNull();
});
