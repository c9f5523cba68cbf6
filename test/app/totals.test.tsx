import { screen, within } from "@testing-library/react-native";

import {
  pressButton,
  pressKeys,
  renderApp,
  restartApp,
  selectMenuAction,
  setSwitch,
  swipeLine,
  typeText,
} from "@/test/support/driver";
import { getHeadings, getLabels, getRow, getScope, getTotal } from "@/test/support/screenQueries";
import { getTimestamp, loadStoredResults } from "@/test/support/seedStore";

describe("budget", () => {
  const SEED = { lines: ["7.60"], session: { budget: "20" } };

  async function submitBudget(text) {
    await selectMenuAction("Budget");
    await typeText("Spending limit", text);
    await pressButton("Save");
  }

  test("a session without one shows no bar", async () => {
    await renderApp({ lines: ["7.60"] });
    expect(getLabels(/^Budget/)).toEqual([]);
  });

  test("a saved limit shows what is left and survives a restart", async () => {
    await renderApp({ lines: ["7.60"] });
    await submitBudget("20");
    await restartApp();
    expect(screen.getByText("12.40 left")).toBeOnTheScreen();
  });

  test("the limit is read in the user's number format", async () => {
    await renderApp({ settings: { numberFormat: "comma" } });
    await submitBudget("1.200,50");
    expect(screen.getByText("1.200,50 left")).toBeOnTheScreen();
  });

  test("the preview warns before a line would exceed it", async () => {
    await renderApp(SEED);
    await pressKeys("1");
    expect(screen.queryByRole("alert")).toBeNull();
    await pressKeys("5.50");
    expect(screen.getByRole("alert")).toHaveTextContent("3.10 over budget");
  });

  test("the bar shows the excess", async () => {
    await renderApp(SEED);
    await pressKeys("15.50=");
    expect(screen.getByText("3.10 over")).toBeOnTheScreen();
  });

  test.each(["", "0", "-5", "abc"])("the limit %j is refused", async (text) => {
    await renderApp();
    await submitBudget(text);
    expect(getScope().getByRole("alert")).toHaveTextContent(/above 0|Can’t read “abc”/);
  });

  test("Remove budget hides the bar", async () => {
    await renderApp(SEED);
    await selectMenuAction("Budget");
    await pressButton("Remove budget");
    expect(getLabels(/^Budget/)).toEqual([]);
  });

  test("a new session has none", async () => {
    await renderApp(SEED);
    await pressButton("New session");
    expect(getLabels(/^Budget/)).toEqual([]);
  });
});

describe("day headings", () => {
  const YESTERDAY_LINES = ["5", "7"].map((result) => ({ result, createdAt: getTimestamp(3, 19) }));

  test("a tape of one day has none", async () => {
    await renderApp({ lines: YESTERDAY_LINES });
    expect(getHeadings()).toEqual([]);
  });

  test("a line on a second day adds a subtotal for each day", async () => {
    await renderApp({ lines: YESTERDAY_LINES });
    await pressKeys("3=");
    expect(getHeadings().sort()).toEqual([
      "Thu, Mar 20, 2025, subtotal 3",
      "Wed, Mar 19, 2025, subtotal 12",
    ]);
  });

  test("a subtotal omits an excluded line", async () => {
    await renderApp({ lines: [...YESTERDAY_LINES, "3"] });
    await swipeLine(1);
    expect(getHeadings()).toContain("Wed, Mar 19, 2025, subtotal 7");
  });

  test("the read-only view has them too", async () => {
    const savedTapes = [{ title: "Trip", lines: [...YESTERDAY_LINES, "3"] }];
    await renderApp({ savedTapes, initialUrl: "/session/Trip" });
    expect(getHeadings()).toContain("Wed, Mar 19, 2025, subtotal 12");
  });
});

describe("rounding to cents", () => {
  const WEIGHED_LINE = { expression: "0.347*2.99", result: "1.03753" };
  const SEED = { lines: [WEIGHED_LINE, WEIGHED_LINE] };

  async function enableRounding() {
    await pressButton("More actions");
    await setSwitch("Round each line to cents", true);
    await pressButton("Close");
  }

  test("it is off by default", async () => {
    await renderApp();
    await pressKeys("0.347×2.99=");
    expect(getTotal()).toBe("1.03753");
  });

  test("each line counts rounded and says so", async () => {
    await renderApp(SEED);
    await enableRounding();
    expect(getTotal()).toBe("2.08");
    expect(within(getRow(1)).getByText("counts as 1.04")).toBeOnTheScreen();
  });

  test("a screen reader hears what a line counts as", async () => {
    await renderApp({ ...SEED, session: { roundsToCents: true } });
    expect(getRow(1)).toHaveAccessibleName(/counts as 1\.04/);
  });

  test("it survives a restart while the stored results stay unrounded", async () => {
    const store = await renderApp(SEED);
    await enableRounding();
    await restartApp();
    expect(getTotal()).toBe("2.08");
    expect(await loadStoredResults(store)).toEqual(["1.03753", "1.03753"]);
  });
});
