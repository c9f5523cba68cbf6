import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  pasteList,
  pressButton,
  pressKeys,
  renderApp,
  selectItemAction,
  selectMenuAction,
  swipeLine,
  tapKey,
  typeText,
} from "@/test/support/driver";
import {
  getButton,
  getRow,
  getRowLabels,
  getSnackbarButton,
  getTotal,
  queryModal,
} from "@/test/support/screenQueries";

const SEED = { lines: ["5", { result: "7", excluded: true }] };
const INITIAL_ROWS = ["5", "7, excluded"];

const CHANGES = {
  "new line": () => pressKeys("9="),
  async "edited calculation"() {
    await selectItemAction(1, "Edit calculation");
    await pressKeys("0=");
  },
  async note() {
    await selectItemAction(1, "Edit note");
    await typeText("Note", "milk");
    await pressButton("Save");
  },
  exclude: () => swipeLine(1),
  include: () => swipeLine(2),
  delete: () => selectItemAction(1, "Delete"),
  async "clear tape"() {
    await pressButton("Clear tape");
    await pressButton("Clear tape");
  },
  async "pasted list"() {
    await pasteList("milk 3\neggs 4");
    await pressButton("Add 2 items");
  },
};

test.each(Object.keys(CHANGES))("the undo key reverts and names: %s", async (changeName) => {
  await renderApp(SEED);
  await CHANGES[changeName]();
  expect(getRowLabels()).not.toEqual(INITIAL_ROWS);
  await tapKey("Undo");
  expect(getRowLabels()).toEqual(INITIAL_ROWS);
  expect(screen.getByRole("alert")).toHaveTextContent(`Undone: ${changeName}`);
});

test.each(["delete", "clear tape"])("%s shows a snackbar with Undo", async (changeName) => {
  await renderApp(SEED);
  await CHANGES[changeName]();
  await fireEvent.press(getSnackbarButton("Undo"));
  expect(getRowLabels()).toEqual(INITIAL_ROWS);
});

test("the undo key is disabled before the first change", async () => {
  await renderApp(SEED);
  expect(getButton("Undo")).toBeDisabled();
});

test("only the last 50 changes can be undone", async () => {
  await renderApp({ lines: ["5"] });
  for (let index = 0; index < 51; index++) await swipeLine(1);
  for (let index = 0; index < 50; index++) await tapKey("Undo");
  expect(getButton("Undo")).toBeDisabled();
  expect(getRowLabels()).toEqual(["5, excluded"]);
});

test("a session switch clears the history", async () => {
  await renderApp();
  await pressKeys("9=");
  await pressButton("New session");
  expect(getButton("Undo")).toBeDisabled();
});

describe("redo", () => {
  async function undoNewLine() {
    await renderApp();
    await pressKeys("9=");
    await tapKey("Undo");
  }

  test("the snackbar offers it", async () => {
    await undoNewLine();
    await pressButton("Redo");
    expect(getRowLabels()).toEqual(["9"]);
  });

  test("the overflow menu offers it after the snackbar's timeout", async () => {
    await undoNewLine();
    await advanceTime(10_000);
    expect(screen.queryByRole("alert")).toBeNull();
    await selectMenuAction("Redo");
    expect(getRowLabels()).toEqual(["9"]);
  });

  test("the next change removes it", async () => {
    await undoNewLine();
    await pressKeys("1=");
    await pressButton("More actions");
    expect(screen.queryByRole("button", { name: "Redo" })).toBeNull();
  });
});

describe("after a reused result", () => {
  test("a snackbar offers to exclude the source line", async () => {
    await renderApp(SEED);
    await fireEvent.press(getRow(1));
    await pressKeys("×2=");
    expect(screen.getByRole("alert")).toHaveTextContent("Line 1 is now counted twice");
    await pressButton("Exclude");
    expect(getTotal()).toBe("10");
  });

  test("the offer outlasts a note that the note key adds", async () => {
    await renderApp({ lines: ["5"] });
    await fireEvent.press(getRow(1));
    await pressKeys("×2{note}");
    await fireEvent(queryModal(), "show");
    await advanceTime(20_000);
    await typeText("Note", "doubled");
    await pressButton("Save");
    await pressButton("Exclude");
    expect(getTotal()).toBe("10");
  });

  test("excluding several sources is one undo step", async () => {
    await renderApp({ lines: ["5", "100", "7"] });
    await fireEvent.press(getRow(1));
    await pressKeys("+");
    await fireEvent.press(getRow(3));
    await pressKeys("=");
    await pressButton("Exclude");
    expect(getTotal()).toBe("112");
    await tapKey("Undo");
    expect(getTotal()).toBe("124");
  });

  test("an excluded source causes no offer", async () => {
    await renderApp(SEED);
    await fireEvent.press(getRow(2));
    await pressKeys("×2=");
    expect(screen.queryByRole("alert")).toBeNull();
  });
});
