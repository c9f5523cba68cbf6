import { act, fireEvent, screen } from "@testing-library/react-native";

import { en } from "@/lib/i18n/translations/en";
import { MAX_ITEM_COUNT } from "@/lib/tape/types";
import {
  openSummary,
  openTab,
  performAction,
  pressButton,
  pressKeys,
  renderApp,
  saveSessionAs,
  selectMenuAction,
  selectOption,
} from "@/test/support/driver";
import {
  getButton,
  getInputText,
  getLabels,
  getRowLabels,
  getScope,
  getSessionRow,
  getSessionTitles,
  getTotal,
} from "@/test/support/screenQueries";
import { blockStoreMethod, getTimestamp } from "@/test/support/seedStore";

const QUOTES = { title: "Quotes", lines: ["100", "250"] };
const CONTINUED_TAPE = { lines: ["5"], session: { savedAt: getTimestamp(3, 1) } };

async function openSavedSession(title) {
  await openTab("Archive");
  await fireEvent.press(getSessionRow(title));
}

describe("New session", () => {
  test("it archives a tape with items and opens an empty one", async () => {
    await renderApp({ lines: ["5"] });
    await pressButton("New session");
    expect(getRowLabels()).toEqual([]);
    await openTab("Archive");
    expect(getSessionTitles()).toEqual(["Groceries"]);
  });

  test("it does not archive an empty tape", async () => {
    await renderApp();
    await pressButton("New session");
    await openTab("Archive");
    expect(screen.getByText(en.archive.empty)).toBeOnTheScreen();
  });
});

describe("Save", () => {
  test("it prefills the title", async () => {
    await renderApp({ lines: ["5"] });
    await pressButton("Save session");
    expect(getScope().getByLabelText("Title")).toHaveDisplayValue("Groceries");
  });

  test("it confirms where the tape went, and View opens the Archive", async () => {
    await renderApp({ lines: ["5"] });
    await saveSessionAs("Quotes");
    expect(screen.getByRole("alert")).toHaveTextContent("“Quotes” saved to the Archive");
    await pressButton("View");
    expect(getSessionTitles()).toEqual(["Quotes"]);
  });

  test("the tape accepts no change until the switch is written", async () => {
    const store = await renderApp({ lines: ["5"] });
    const unblock = blockStoreMethod(store, "applyChange");
    await pressButton("New session");
    await pressKeys("7=");
    expect(getRowLabels()).toEqual(["5"]);
    await act(async () => unblock());
    expect(getRowLabels()).toEqual([]);
  });

  test("a key pressed while the switch is written reaches the input", async () => {
    const store = await renderApp({ lines: ["5"] });
    const unblock = blockStoreMethod(store, "applyChange");
    await pressButton("New session");
    await pressKeys("1");
    await act(async () => unblock());
    await pressKeys("2=");
    expect(getRowLabels()).toEqual(["12"]);
  });

  test("View lists the archived session despite an earlier search", async () => {
    await renderApp({ lines: ["5"], savedTapes: [QUOTES] });
    await openTab("Archive");
    await fireEvent.changeText(screen.getByRole("searchbox"), "quotes");
    await openTab("Calculator");
    await pressButton("New session");
    await pressButton("View");
    expect(getSessionTitles()).toContain("Groceries");
  });
});

describe("Continue", () => {
  test("it archives the current tape", async () => {
    await renderApp({ lines: ["5"], savedTapes: [QUOTES] });
    await openSavedSession("Quotes");
    await pressButton("Continue");
    expect(getRowLabels()).toEqual(["100", "250"]);
    await openTab("Archive");
    expect(getSessionTitles().sort()).toEqual(["Groceries", "Quotes"]);
  });

  test("it deletes an empty current tape", async () => {
    const store = await renderApp({ lines: [], savedTapes: [QUOTES] });
    await openSavedSession("Quotes");
    await pressButton("Continue");
    expect(await store.loadTape("active")).toBeNull();
  });

  test("the session stays in the Archive with its date, marked In use", async () => {
    await renderApp({ savedTapes: [QUOTES] });
    await openSavedSession("Quotes");
    await pressButton("Continue");
    await openTab("Archive");
    expect(getSessionRow("Quotes")).toHaveAccessibleName(/Mar 10 .*, In use$/);
  });

  test("after a failed write it stays on the read-only view and says so", async () => {
    const store = await renderApp({ lines: ["5"], savedTapes: [QUOTES] });
    await openSavedSession("Quotes");
    store.writeError = new Error("database or disk is full");
    await pressButton("Continue");
    expect(screen).toHavePathname("/session/Quotes");
    expect(getButton("Couldn't save — try again")).toBeOnTheScreen();
  });
});

describe("the session in use", () => {
  test("a tap on its Archive row opens the Calculator tab", async () => {
    await renderApp(CONTINUED_TAPE);
    await openSavedSession("Groceries");
    expect(screen.getByRole("tab", { name: "Calculator" })).toBeSelected();
  });

  test("deleting it opens a new empty session", async () => {
    await renderApp({ ...CONTINUED_TAPE, initialUrl: "/archive" });
    await performAction(getSessionRow("Groceries"), "Delete");
    await pressButton("Delete");
    await openTab("Calculator");
    expect(getButton("Rename “Untitled”")).toBeOnTheScreen();
    expect(getRowLabels()).toEqual([]);
  });

  test("Clear tape offers to keep it and start new", async () => {
    await renderApp(CONTINUED_TAPE);
    await pressButton("Clear tape");
    expect(screen.getByText(/would empty it there too/)).toBeOnTheScreen();
    await pressButton("Keep it and start new");
    expect(getRowLabels()).toEqual([]);
    await openTab("Archive");
    expect(getSessionRow("Groceries")).toHaveAccessibleName(/1 item, Total 5$/);
  });
});

describe("at 5,000 items", () => {
  const FULL_TAPE = { lines: Array(MAX_ITEM_COUNT).fill("1") };

  test("Save and start new moves the calculation to a new tape", async () => {
    const store = await renderApp(FULL_TAPE);
    await pressKeys("2×4=");
    await pressButton("Save and start new");
    expect(getRowLabels()).toEqual(["2 times 4 equals 8"]);
    expect(getInputText()).toBe("");
    expect((await store.loadTape("active")).items).toHaveLength(MAX_ITEM_COUNT);
  });

  test("canceling keeps the tape and the input", async () => {
    await renderApp(FULL_TAPE);
    await pressKeys("8=");
    await pressButton("Cancel");
    expect(getTotal()).toBe("5,000");
    expect(getInputText()).toBe("8");
  });
});

describe("Duplicate", () => {
  test("it opens a copy and leaves the original unchanged", async () => {
    const store = await renderApp({ savedTapes: [QUOTES] });
    await openSavedSession("Quotes");
    await selectMenuAction("Duplicate");
    await pressKeys("7=");
    expect(getRowLabels()).toEqual(["100", "250", "7"]);
    expect((await store.loadTape("Quotes")).items).toHaveLength(2);
  });

  test("the copied lines are dated today", async () => {
    const lines = [{ result: "1", createdAt: getTimestamp(3, 1) }];
    await renderApp({ savedTapes: [{ title: "Week", lines }], initialUrl: "/archive" });
    await performAction(getSessionRow("Week"), "Duplicate");
    await openSummary();
    await selectOption("By day");
    expect(getLabels(/2025/)).toEqual(["Thu, Mar 20, 2025, 1, 1 item"]);
  });

  test("a failure is reported in the Archive", async () => {
    const store = await renderApp({ savedTapes: [QUOTES], initialUrl: "/archive" });
    store.writeError = new Error("database or disk is full");
    await performAction(getSessionRow("Quotes"), "Duplicate");
    expect(screen).toHavePathname("/archive");
    expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save — try again");
  });
});
