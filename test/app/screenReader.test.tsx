import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  advanceTime,
  openSummary,
  openTab,
  performAction,
  pressButton,
  pressKeys,
  renderApp,
  saveSessionAs,
  selectItemAction,
  selectMenuAction,
} from "@/test/support/driver";
import {
  getAnnouncements,
  getButton,
  getInputText,
  getLabel,
  getRow,
  getRowLabels,
  getSwitch,
  queryModal,
} from "@/test/support/screenQueries";
import { blockStoreMethod } from "@/test/support/seedStore";

/** Returns the label of each element that received the screen reader's focus, in order. */
function getFocusedLabels() {
  return AccessibilityInfo.sendAccessibilityEvent.mock.calls
    .filter(([, eventType]) => eventType === "focus")
    .map(([element]) => getLabel(element));
}

describe("labels", () => {
  test("a row reads as one sentence", async () => {
    const line = { expression: "3*1.15", result: "3.45", note: "milk", excluded: true };
    await renderApp({ lines: [line] });
    expect(getRow(1)).toHaveAccessibleName("Line 1, milk, 3 times 1.15 equals 3.45, excluded");
  });

  test("the input reads its expression in words", async () => {
    await renderApp();
    expect(getButton("Calculation")).toHaveAccessibilityValue({ text: "Empty" });
    await pressKeys("6÷2");
    expect(getButton("Calculation")).toHaveAccessibilityValue({ text: "6 divided by 2" });
  });

  test("a key is labeled in words, not with its face", async () => {
    await renderApp({ settings: { keypadMode: "scientific" } });
    expect(getButton("natural logarithm")).toHaveTextContent("ln");
  });

  // Switch and ActivityIndicator do not convert aria-label, and no native code reads that prop.
  test("a native switch receives its label as accessibilityLabel", async () => {
    await renderApp({ initialUrl: "/settings" });
    expect(getSwitch("Haptics")).toHaveProp("accessibilityLabel", "Haptics");
  });

  test("the loading indicator is an accessible element with a label", async () => {
    const store = await renderApp();
    blockStoreMethod(store, "loadArchivePage");
    await openTab("Archive");
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });
});

describe("keys", () => {
  test("the activate action presses a key", async () => {
    await renderApp();
    await performAction(getButton("7"), "activate");
    await performAction(getButton("equals"), "activate");
    expect(getRowLabels()).toEqual(["7"]);
  });

  test("VoiceOver's double tap presses a key", async () => {
    await renderApp();
    await fireEvent(getButton("7"), "accessibilityTap");
    expect(getInputText()).toBe("7");
  });

  test("the activate action on backspace does not repeat", async () => {
    await renderApp();
    await pressKeys("123");
    await performAction(getButton("backspace"), "activate");
    await advanceTime(1000);
    expect(getInputText()).toBe("12");
  });
});

describe("announcements", () => {
  test("a result is announced with the new total", async () => {
    await renderApp({ lines: ["10"] });
    await pressKeys("2×4=");
    expect(getAnnouncements()).toEqual(["8. Total 18"]);
  });

  test("an error is announced", async () => {
    await renderApp();
    await pressKeys("1÷0=");
    expect(getAnnouncements()).toEqual(["Can’t divide by zero"]);
  });

  test("a form's error is announced", async () => {
    await renderApp({ lines: ["5"] });
    await saveSessionAs("");
    expect(getAnnouncements()).toEqual(["Enter a title"]);
  });

  test("a snackbar is announced", async () => {
    await renderApp({ lines: ["5"] });
    await selectItemAction(1, "Delete");
    expect(getAnnouncements()).toEqual(["Line deleted"]);
  });

  test("the save failure banner is announced once", async () => {
    const store = await renderApp();
    store.writeError = new Error("database or disk is full");
    await pressKeys("12");
    expect(getAnnouncements()).toEqual(["Couldn't save — try again"]);
  });
});

describe("focus", () => {
  test("it moves to the heading of a sheet that opens", async () => {
    await renderApp();
    await openSummary();
    expect(getFocusedLabels()).toEqual(["Summary"]);
  });

  test("it returns to the control that opened the sheet", async () => {
    await renderApp();
    await openSummary();
    await pressButton("Close");
    await advanceTime(1000);
    expect(getFocusedLabels()).toEqual(["Summary", "Total 0, 0 items"]);
  });

  test("it returns to the first control after one sheet replaced another", async () => {
    await renderApp({ lines: ["5"] });
    await selectMenuAction("Budget");
    await pressButton("Cancel");
    await advanceTime(1000);
    expect(getFocusedLabels()).toEqual(["Groceries", "Budget", "More actions"]);
  });

  test("the escape gesture closes a sheet", async () => {
    await renderApp();
    await openSummary();
    const [sheet] = screen.container.queryAll((element) => element.props.accessibilityViewIsModal);
    await fireEvent(sheet, "accessibilityEscape");
    expect(queryModal()).toBeNull();
  });
});
