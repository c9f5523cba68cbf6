import { screen } from "@testing-library/react-native";

import {
  pressButton,
  pressKeys,
  renderApp,
  restartApp,
  selectItemAction,
  tapKey,
} from "@/test/support/driver";
import {
  getButton,
  getHeadings,
  getInputText,
  getPreviewText,
  getRow,
  getRowLabels,
} from "@/test/support/screenQueries";

const LINES = ["5", { expression: "2*4", result: "8", note: "pasta", excluded: true }, "7"];

async function startEditing(pendingKeys = "") {
  await renderApp({ lines: LINES });
  await pressKeys(pendingKeys);
  await selectItemAction(2, "Edit calculation");
}

test("the expression loads into the input and its row is marked", async () => {
  await startEditing();
  expect(getInputText()).toMatch(/^2\s?×\s?4$/);
  expect(getRow(2)).toBeSelected();
  expect(screen.getByText("Editing line 2")).toBeOnTheScreen();
});

test("= replaces the line and keeps its note, position and exclusion", async () => {
  await startEditing();
  await pressKeys("⌫5=");
  expect(getRowLabels()).toEqual(["5", "pasta, 2 times 5 equals 10, excluded", "7"]);
});

test.each([
  ["=", () => pressKeys("=")],
  ["Cancel", () => pressButton("Cancel")],
  ["deleting the line", () => selectItemAction(2, "Delete")],
  ["a session switch", () => pressButton("New session")],
  ["a restart", () => restartApp()],
])("%s ends the edit and restores the unfinished input", async (_name, endEdit) => {
  await startEditing("99");
  await pressKeys("0");
  await endEdit();
  expect(screen.queryByText(/^Editing line/)).toBeNull();
  expect(getInputText()).toBe("99");
});

test("Cancel leaves the line unchanged", async () => {
  await startEditing();
  await pressKeys("0");
  await pressButton("Cancel");
  expect(getRow(2)).toHaveAccessibleName(/2 times 4 equals 8/);
});

test("undo cancels the edit", async () => {
  await startEditing("9=");
  await tapKey("Undo");
  expect(screen.queryByText(/^Editing line/)).toBeNull();
});

test("an error keeps the edit open and the line unchanged", async () => {
  await startEditing();
  await pressKeys("÷0=");
  expect(getPreviewText()).toBe("Can’t divide by zero");
  expect(getRow(2)).toBeSelected();
  expect(getRow(2)).toHaveAccessibleName(/equals 8/);
});

test("the angle key shows the unit of the edited line", async () => {
  const line = { expression: "cos(0)", result: "1", angleUnit: "rad" };
  const settings = { keypadMode: "scientific" };
  await renderApp({ lines: [line], session: { angleUnit: "deg" }, settings });
  await selectItemAction(1, "Edit calculation");
  expect(getButton("Angle unit")).toHaveAccessibilityValue({ text: "Radians" });
});

test("the angle key changes the unit of the edited line, not of the session", async () => {
  const line = { expression: "sin(90)", result: "1", angleUnit: "deg" };
  await renderApp({ lines: [line], settings: { keypadMode: "scientific" } });
  await selectItemAction(1, "Edit calculation");
  await tapKey("Angle unit");
  await pressKeys("=");
  expect(getRow(1)).toHaveAccessibleName(/0\.893996663601, Radians$/);
  expect(getButton("Angle unit")).toHaveAccessibilityValue({ text: "Degrees" });
});

test("the note key labels the edited line", async () => {
  await startEditing();
  await tapKey("Add a note to the latest line");
  expect(getHeadings()).toEqual(["Edit note, 2 times 4 equals 8"]);
});
