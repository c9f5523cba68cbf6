import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";

import { en } from "@/lib/i18n/translations/en";
import { setWindowSize, WINDOW_SIZES } from "@/test/support/device";
import {
  openTab,
  pasteText,
  performAction,
  pressButton,
  pressKeys,
  renderApp,
  restartApp,
} from "@/test/support/driver";
import {
  getButton,
  getInputText,
  getPreviewText,
  getRowLabels,
  getText,
  getTotal,
  queryButton,
} from "@/test/support/screenQueries";

const CHARACTER_WIDTH = 10;
const INPUT_WIDTH = 358;
const INPUT_PADDING = 16;

/** Lays out the right-aligned input, then taps `characterCount` characters before its end. */
async function tapInput(characterCount) {
  const input = screen.getByTestId("input");
  for (const segment of within(input).getAllByText(/./)) {
    const layout = { width: getText(segment).length * CHARACTER_WIDTH };
    await fireEvent(segment, "layout", { nativeEvent: { layout } });
  }
  const [scrollView] = screen.container.queryAll(
    (element) => element.props.horizontal && element.props.onContentSizeChange,
  );
  await fireEvent(scrollView, "contentSizeChange", INPUT_WIDTH, 40);
  const locationX = INPUT_WIDTH - INPUT_PADDING - characterCount * CHARACTER_WIDTH;
  await fireEvent(input, "pressIn", { nativeEvent: { locationX } });
  await fireEvent.press(input);
}

describe("typing", () => {
  test("digits are grouped as they are typed", async () => {
    await renderApp();
    await pressKeys("1234");
    expect(getInputText()).toBe("1,234");
    await pressKeys("5.6789");
    expect(getInputText()).toBe("12,345.6789");
  });

  test("a tap places the cursor between digits", async () => {
    await renderApp();
    await pressKeys("13");
    await tapInput(1);
    await pressKeys("2");
    expect(getInputText()).toBe("123");
  });

  test("screen reader actions move the cursor", async () => {
    await renderApp();
    await pressKeys("13");
    await performAction(getButton("Calculation"), "Move cursor left");
    await pressKeys("2");
    await performAction(getButton("Calculation"), "Move cursor right");
    await pressKeys("4");
    expect(getInputText()).toBe("1,234");
  });

  test("the close parenthesis key counts the open parentheses", async () => {
    await renderApp();
    await pressKeys("((");
    expect(getButton("close parenthesis")).toHaveAccessibilityValue({ text: "2 open" });
  });

  test("the 201st character is refused with a message", async () => {
    await renderApp();
    await pasteText(`${"1+".repeat(99)}1`);
    await pressKeys("2");
    expect(getPreviewText()).toBe("= 111");
    await pressKeys("3");
    expect(getPreviewText()).toBe("A calculation can have up to 200 characters");
    expect(getInputText()).toMatch(/12$/);
  });

  test("= clears the input", async () => {
    await renderApp();
    await pressKeys("5=");
    expect(getInputText()).toBe("");
  });

  test("= on an empty input appends nothing and shows no error", async () => {
    await renderApp();
    await pressKeys("=");
    expect(getRowLabels()).toEqual([]);
    expect(getPreviewText()).toBe("");
  });
});

describe("preview", () => {
  test("it is blank until the expression is complete", async () => {
    await renderApp();
    await pressKeys("6×");
    expect(getPreviewText()).toBe("");
    await pressKeys("7");
    expect(getPreviewText()).toBe("= 42");
  });

  test("a leading operator does not reuse the latest result without a tap", async () => {
    await renderApp({ lines: ["12"] });
    await pressKeys("×3=");
    expect(screen.getByRole("alert")).toHaveTextContent("This calculation is incomplete");
    expect(getTotal()).toBe("12");
  });

  test("Use 12 puts the latest result in front of a leading operator", async () => {
    await renderApp({ lines: ["5", "12"] });
    await pressKeys("×3");
    await pressButton("Use 12");
    expect(getPreviewText()).toBe("= 36");
  });

  test("an empty tape offers no result to use", async () => {
    await renderApp();
    await pressKeys("×3");
    expect(queryButton(/^Use /)).toBeNull();
  });
});

describe("errors", () => {
  test.each([
    ["1÷0", "divisionByZero"],
    ["{log}0", "nonPositiveLogarithm"],
    ["{sqrt}4±", "negativeRoot"],
    ["8±{power}0.5", "domain"],
    ["{tan}90", "undefinedTangent"],
    ["{asin}2", "inverseTrigRange"],
    ["171{factorial}", "invalidFactorial"],
    ["(1+2", "unbalancedParentheses"],
    ["9{power}999", "overflow"],
  ])("%s= shows the %s message and appends nothing", async (keys, errorCode) => {
    await renderApp({ settings: { keypadMode: "scientific" } });
    await pressKeys(`${keys}=`);
    expect(screen.getByRole("alert")).toHaveTextContent(en.errors[errorCode]);
    expect(getRowLabels()).toEqual([]);
  });

  test("the input stays after an error, and the next key clears the message", async () => {
    await renderApp();
    await pressKeys("1÷0=.5");
    expect(getPreviewText()).toBe("= 2");
  });
});

describe("unfinished input", () => {
  test("it survives a restart with its cursor", async () => {
    await renderApp({ settings: { keypadMode: "scientific" } });
    await pressKeys("1+{sqrt}1");
    await restartApp();
    await pressKeys("6=");
    expect(getTotal()).toBe("5");
  });

  test("it survives a tab change", async () => {
    await renderApp();
    await pressKeys("12");
    await openTab("Archive");
    await openTab("Calculator");
    expect(getInputText()).toBe("12");
  });

  test("it survives a rotation", async () => {
    await renderApp();
    await pressKeys("12");
    await act(() => setWindowSize(WINDOW_SIZES.landscapePhone));
    expect(getInputText()).toBe("12");
  });

  test("a submitted input does not return after a restart", async () => {
    await renderApp();
    await pressKeys("12=");
    await restartApp();
    expect(getInputText()).toBe("");
  });
});

describe("paste", () => {
  test("a price is read without its currency symbol", async () => {
    await renderApp();
    await pasteText("$1,234.50");
    expect(getInputText()).toBe("1,234.50");
  });

  test("1.234 is 1234 with a decimal comma", async () => {
    await renderApp({ settings: { numberFormat: "comma" } });
    await pasteText("1.234");
    await pressKeys("+1");
    expect(getPreviewText()).toBe("= 1.235");
  });

  test("opening the sheet does not read the clipboard", async () => {
    await renderApp();
    await performAction(getButton("Calculation"), "Paste");
    expect(getButton("Paste")).toBeOnTheScreen();
    expect(getStringAsync).not.toHaveBeenCalled();
  });

  test.each([
    ["an empty clipboard", "", "There is no text to paste"],
    ["a word", "12 apples", "Can’t read “apples”"],
    ["a date", "12/03/2025", "“12/03/2025” looks like a date"],
    ["an invalid number", "1.2.3.4", "“1.2.3.4” isn’t a valid number"],
    ["an accounting negative", "(12.50)", /^“\(12\.50\)” could be negative/],
    ["a long expression", `${"1+".repeat(100)}1`, en.pasteErrors.expressionTooLong],
    ["oversized text", "1".repeat(1_000_001), "This text is too long to paste"],
  ])("%s is refused and leaves the input unchanged", async (_name, text, expectedMessage) => {
    await renderApp();
    await pressKeys("7");
    await pasteText(text);
    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(getInputText()).toBe("7");
  });
});
