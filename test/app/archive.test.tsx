import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { de } from "@/lib/i18n/translations/de";
import {
  longPress,
  openTab,
  performAction,
  pressButton,
  renderApp,
  swipeSession,
  typeText,
} from "@/test/support/driver";
import {
  getActionLabels,
  getHeadings,
  getLabels,
  getSessionRow,
  getSessionTitles,
  queryButton,
} from "@/test/support/screenQueries";
import { blockStoreMethod, getTimestamp } from "@/test/support/seedStore";

const QUOTES = { title: "Quotes", lines: ["100", { result: "250", excluded: true }] };
const TRIP = { title: "Trip", lines: ["4", { result: "9", note: "Äpfel" }] };

function renderArchive(savedTapes = [QUOTES, TRIP]) {
  return renderApp({ savedTapes, initialUrl: "/archive" });
}

async function searchArchive(text) {
  await typeText("Search titles and notes", text);
}

describe("list", () => {
  test("a row has the title, date, item count and total", async () => {
    await renderArchive();
    expect(getSessionRow("Quotes")).toHaveAccessibleName("Quotes, Mar 10 · 2 items, Total 100");
  });

  test("sessions are listed newest first under date headings", async () => {
    await renderArchive([
      { title: "D", updatedAt: getTimestamp(3, 2) },
      { title: "A", updatedAt: getTimestamp(3, 20) },
      { title: "E", updatedAt: getTimestamp(1, 5) },
      { title: "B", updatedAt: getTimestamp(3, 19) },
      { title: "C", updatedAt: getTimestamp(3, 8) },
    ]);
    expect(getSessionTitles()).toEqual(["A", "B", "C", "D", "E"]);
    expect(getHeadings()).toEqual(["Archive", "Today", "Yesterday", "This month", "January 2025"]);
  });

  test("the next page loads at the end of the list", async () => {
    await renderArchive(Array.from({ length: 25 }, (_, index) => ({ title: `Day ${index}` })));
    expect(screen.getByText("25 saved sessions")).toBeOnTheScreen();
    expect(screen.getByTestId("archive").props.data).toHaveLength(20);
    await fireEvent(screen.getByTestId("archive"), "endReached");
    expect(
      new Set(screen.getByTestId("archive").props.data.map(({ session }) => session.id)).size,
    ).toBe(25);
    expect(screen.queryByLabelText("Loading")).toBeNull();
  });
});

describe("states", () => {
  test("an empty Archive leads to the calculator", async () => {
    await renderArchive([]);
    expect(
      screen.getByText("No saved sessions yet. Save a tape from the calculator."),
    ).toBeOnTheScreen();
    await pressButton("Go to Calculator");
    expect(screen).toHavePathname("/");
  });

  test("an indicator shows while the first page loads", async () => {
    const store = await renderApp({ savedTapes: [QUOTES] });
    const unblock = blockStoreMethod(store, "loadArchivePage");
    await openTab("Archive");
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
    await act(async () => unblock());
    expect(getSessionTitles()).toEqual(["Quotes"]);
  });

  test("a failed read offers Try again", async () => {
    const store = await renderApp({ savedTapes: [QUOTES] });
    store.readError = new Error("disk I/O error");
    await openTab("Archive");
    expect(getHeadings()).toContain("Couldn’t load the Archive");
    store.readError = null;
    await pressButton("Try again");
    expect(getSessionTitles()).toEqual(["Quotes"]);
  });
});

describe("search", () => {
  test("it matches titles in any case", async () => {
    await renderArchive();
    await searchArchive("QUO");
    expect(getSessionTitles()).toEqual(["Quotes"]);
  });

  test("it matches notes without accents and shows the matching note", async () => {
    await renderArchive();
    await searchArchive("apfel");
    expect(getSessionTitles()).toEqual(["Trip"]);
    expect(within(getSessionRow("Trip")).getByText("Äpfel")).toBeOnTheScreen();
  });

  test("it matches the default title in the current language", async () => {
    const savedTapes = [QUOTES, { title: "Untitled" }];
    await renderApp({ savedTapes, settings: { language: "de" }, initialUrl: "/archive" });
    await typeText(de.archive.search, de.tape.untitled);
    expect(getSessionRow(de.tape.untitled)).toBeOnTheScreen();
    expect(queryButton(/^Quotes/)).toBeNull();
  });

  test("the no-match state quotes the text", async () => {
    await renderArchive();
    await searchArchive("tea");
    expect(screen.getByText("No title or note contains “tea”.")).toBeOnTheScreen();
  });

  test("Clear search restores the list", async () => {
    await renderArchive();
    await searchArchive("tea");
    await pressButton("Clear search");
    expect(getSessionTitles()).toHaveLength(2);
  });
});

describe("row actions", () => {
  test("a swipe reveals Rename and Delete", async () => {
    await renderArchive();
    expect(getLabels(/^(Rename|Delete)$/)).toEqual([]);
    await swipeSession("Quotes");
    expect(getLabels(/^(Rename|Delete)$/)).toEqual(["Rename", "Delete"]);
  });

  test("swiping another row closes the first", async () => {
    await renderArchive();
    await swipeSession("Quotes");
    await swipeSession("Trip");
    await pressButton("Delete");
    expect(getHeadings()).toEqual(["Delete “Trip”?"]);
  });

  test("a tap on a swiped row closes it and opens nothing", async () => {
    await renderArchive();
    await swipeSession("Quotes");
    await fireEvent.press(getSessionRow("Quotes"));
    expect(queryButton("Delete")).toBeNull();
    expect(screen).toHavePathname("/archive");
  });

  test("a long press offers Rename, which updates the list", async () => {
    await renderArchive();
    await longPress(getSessionRow("Quotes"));
    await pressButton("Rename");
    await typeText("Title", "Roofers");
    await pressButton("Rename");
    expect(getSessionTitles()).toEqual(["Roofers", "Trip"]);
  });

  test("a row offers its actions to a screen reader", async () => {
    await renderArchive();
    expect(getActionLabels(getSessionRow("Quotes"))).toEqual(["Rename", "Duplicate", "Delete"]);
  });

  test("a canceled Delete keeps the session", async () => {
    await renderArchive([QUOTES]);
    await performAction(getSessionRow("Quotes"), "Delete");
    await pressButton("Cancel");
    expect(getSessionTitles()).toEqual(["Quotes"]);
  });

  test("a failed Delete is reported and keeps the session", async () => {
    const store = await renderArchive([QUOTES]);
    store.writeError = new Error("disk I/O error");
    await performAction(getSessionRow("Quotes"), "Delete");
    await pressButton("Delete");
    expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save — try again");
    expect(getSessionTitles()).toEqual(["Quotes"]);
  });
});
