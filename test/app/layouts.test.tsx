import { act, fireEvent } from "@testing-library/react-native";

import { en } from "@/lib/i18n/translations/en";
import { setWindowSize, WINDOW_SIZES } from "@/test/support/device";
import {
  openTab,
  pressKeys,
  renderApp,
  selectItemAction,
  selectMenuAction,
  typeText,
} from "@/test/support/driver";
import {
  getButton,
  getHeadings,
  getLabels,
  getRowLabels,
  getScope,
  getSessionRow,
  getTotal,
  queryButton,
} from "@/test/support/screenQueries";

const SEED = {
  lines: ["5"],
  savedTapes: [{ title: "Quotes" }],
  settings: { keypadMode: "scientific" },
};

describe.each([
  ["a small phone", WINDOW_SIZES.smallPhone, 1],
  ["a phone in landscape", WINDOW_SIZES.landscapePhone, 1],
  ["a tablet", WINDOW_SIZES.tablet, 1],
  ["a phone with 200% text", WINDOW_SIZES.phone, 2],
])("on %s", (_name, windowSize, fontScale) => {
  beforeEach(() => setWindowSize(windowSize, fontScale));

  test("the calculator works and has every scientific key", async () => {
    await renderApp(SEED);
    await pressKeys("{sqrt}9=");
    expect(getTotal()).toBe("8");
    const keyLabels = Object.values(en.keys).filter((label) => typeof label === "string");
    expect(getLabels(/./)).toEqual(expect.arrayContaining([...keyLabels, "Angle unit"]));
  });

  test("Settings, the Archive and the read-only view mount", async () => {
    await renderApp({ ...SEED, initialUrl: "/settings" });
    expect(getHeadings()).toContain("Privacy");
    await openTab("Archive");
    await fireEvent.press(getSessionRow("Quotes"));
    expect(getButton("Continue")).toBeOnTheScreen();
  });
});

test("a one-line top bar has its toolbar actions in the overflow menu", async () => {
  setWindowSize(WINDOW_SIZES.landscapePhone);
  await renderApp(SEED);
  expect(queryButton("New session")).toBeNull();
  await selectMenuAction("New session");
  expect(getRowLabels()).toEqual([]);
});

test("an open sheet keeps its typed text through a rotation", async () => {
  await renderApp(SEED);
  await selectItemAction(1, "Edit note");
  await typeText("Note", "milk");
  await act(() => setWindowSize(WINDOW_SIZES.landscapePhone));
  expect(getScope().getByLabelText("Note")).toHaveDisplayValue("milk");
});
