import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { FlatList } from "react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import { en } from "@/lib/i18n/translations/en";
import { MAX_ITEM_COUNT } from "@/lib/tape/types";
import { device } from "@/test/support/device";
import {
  advanceTime,
  longPress,
  performAction,
  pressButton,
  pressKeys,
  renderApp,
  requestModalClose,
  restartApp,
  selectItemAction,
  swipeLine,
  typeText,
} from "@/test/support/driver";
import {
  getActionLabels,
  getButton,
  getHeadings,
  getInputText,
  getLabel,
  getLabels,
  getRow,
  getRowLabels,
  getScope,
  getTotal,
  queryModal,
} from "@/test/support/screenQueries";
import { loadStoredResults } from "@/test/support/seedStore";

const ITEM_ACTIONS = [
  "Edit note",
  "Edit calculation",
  "Copy result",
  "Exclude from total",
  "Delete",
];

describe("rows", () => {
  test("a restart restores the lines, the exclusions and the total", async () => {
    await renderApp();
    await pressKeys("2×3=4=");
    await swipeLine(2);
    await restartApp();
    expect(getRowLabels()).toEqual(["2 times 3 equals 6", "4, excluded"]);
    expect(getTotal()).toBe("6");
  });

  test("a tape of 5,000 items mounts its newest rows only", async () => {
    await renderApp({ lines: Array(MAX_ITEM_COUNT).fill("1") });
    expect(getRow(5000)).toBeOnTheScreen();
    expect(getRowLabels().length).toBeLessThan(100);
    expect(getButton("Total 5,000, 5,000 items")).toBeOnTheScreen();
  });

  test("the list scrolls to a new row", async () => {
    await renderApp({ lines: ["1"] });
    const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");
    await pressKeys("2=");
    expect(scrollToOffset).toHaveBeenCalledWith(expect.objectContaining({ offset: 0 }));
    scrollToOffset.mockRestore();
  });

  test("the total is 0 when every item is excluded", async () => {
    await renderApp({ lines: ["12.50"] });
    await swipeLine(1);
    expect(getTotal()).toBe("0");
  });

  test.each([
    ["a short swipe", -40],
    ["a right swipe", 120],
  ])("%s excludes nothing", async (_name, translationX) => {
    await renderApp({ lines: ["5"] });
    await swipeLine(1, translationX);
    expect(getRowLabels()).toEqual(["5"]);
  });

  test("a canceled swipe excludes nothing", async () => {
    await renderApp({ lines: ["5"] });
    const gesture = createGestureController("swipe-line-1");
    await act(() => gesture.begin());
    await act(() => gesture.activate());
    await act(() => gesture.cancel({ translationX: -120 }));
    await advanceTime(0);
    expect(getRowLabels()).toEqual(["5"]);
  });

  test("a negative result is inserted in parentheses", async () => {
    await renderApp({ lines: ["-5"] });
    await fireEvent.press(getRow(1));
    expect(getInputText()).toBe("(−5)");
  });

  test("a reused result keeps its full precision", async () => {
    await renderApp();
    await pressKeys("100÷3=");
    await fireEvent.press(getRow(1));
    await pressKeys("×3=");
    expect(getRow(2)).toHaveTextContent(/=100$/);
  });
});

describe("item menu", () => {
  test("a long press lists the actions", async () => {
    await renderApp({ lines: ["5"] });
    await longPress(getRow(1));
    expect(getScope().getAllByRole("button").map(getLabel)).toEqual(
      expect.arrayContaining(ITEM_ACTIONS),
    );
  });

  test("Copy result copies an ASCII minus, the locale's separator and no grouping", async () => {
    await renderApp({ lines: ["-1234.5"], settings: { numberFormat: "comma" } });
    await selectItemAction(1, "Copy result");
    expect(device.getState().clipboardText).toBe("-1234,5");
    expect(screen.getByRole("alert")).toHaveTextContent("Copied");
  });

  test("a failed copy is reported", async () => {
    await renderApp({ lines: ["5"] });
    setStringAsync.mockRejectedValueOnce(new Error("The clipboard is unavailable"));
    await selectItemAction(1, "Copy result");
    expect(screen.getByRole("alert")).toHaveTextContent("Couldn’t copy — try again");
  });

  test("Exclude and Include change the total", async () => {
    await renderApp({ lines: ["5", "7"] });
    await selectItemAction(1, "Exclude from total");
    expect(getTotal()).toBe("7");
    await selectItemAction(1, "Include in total");
    expect(getTotal()).toBe("12");
  });

  test("Delete renumbers the later rows", async () => {
    await renderApp({ lines: ["5", "7"] });
    await selectItemAction(1, "Delete");
    expect(getLabels(/^Line/)).toEqual(["Line 1, 7"]);
    expect(getTotal()).toBe("7");
  });

  test("Android's back button closes it", async () => {
    await renderApp({ lines: ["5"] });
    await longPress(getRow(1));
    await requestModalClose();
    expect(queryModal()).toBeNull();
  });

  test("a tap on the backdrop closes it", async () => {
    await renderApp({ lines: ["5"] });
    await longPress(getRow(1));
    await fireEvent.press(screen.getByTestId("modal-backdrop", { includeHiddenElements: true }));
    expect(queryModal()).toBeNull();
  });
});

describe("screen reader actions", () => {
  test("a row offers every action of its menu", async () => {
    await renderApp({ lines: ["5"] });
    expect(getActionLabels(getRow(1))).toEqual(ITEM_ACTIONS);
  });

  test("Exclude from total replaces the swipe", async () => {
    await renderApp({ lines: ["5"] });
    await performAction(getRow(1), "Exclude from total");
    expect(getRowLabels()).toEqual(["5, excluded"]);
  });

  test("Edit note opens the note sheet", async () => {
    await renderApp({ lines: ["5"] });
    await performAction(getRow(1), "Edit note");
    expect(getHeadings()).toEqual(["Edit note, 5"]);
  });
});

describe("title", () => {
  test("a tap renames the session, which survives a restart", async () => {
    await renderApp();
    await pressButton("Rename “Untitled”");
    await typeText("Title", "  Market  ");
    await pressButton("Rename");
    await restartApp();
    expect(getButton("Rename “Market”")).toBeOnTheScreen();
  });

  test.each([
    ["a blank title", "  ", "Enter a title"],
    ["a title of 61 characters", "a".repeat(61), "Use at most 60 characters"],
  ])("%s is refused", async (_name, title, expectedMessage) => {
    await renderApp();
    await pressButton("Rename “Untitled”");
    await typeText("Title", title);
    await pressButton("Rename");
    expect(getScope().getByRole("alert")).toHaveTextContent(expectedMessage);
  });
});

describe("Clear tape", () => {
  test("it and Save are disabled on an empty tape", async () => {
    await renderApp();
    expect(getButton("Clear tape")).toBeDisabled();
    expect(getButton("Save session")).toBeDisabled();
  });

  test("confirming deletes every item", async () => {
    const store = await renderApp({ lines: ["5", "7"] });
    await pressButton("Clear tape");
    await pressButton("Clear tape");
    expect(screen.getByText(en.tape.hint)).toBeOnTheScreen();
    expect(await loadStoredResults(store)).toEqual([]);
  });

  test("canceling keeps every item", async () => {
    await renderApp({ lines: ["5", "7"] });
    await pressButton("Clear tape");
    await pressButton("Cancel");
    expect(getRowLabels()).toEqual(["5", "7"]);
  });
});
