import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { ar } from "@/lib/i18n/translations/ar";
import { de } from "@/lib/i18n/translations/de";
import { ja } from "@/lib/i18n/translations/ja";
import { LANGUAGE_NAMES } from "@/lib/settings/languages";
import { getPalette } from "@/lib/theme/palette";
import { device, DEVICE_LOCALES } from "@/test/support/device";
import {
  openTab,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  setSwitch,
  swipeLine,
  swipeSession,
} from "@/test/support/driver";
import {
  getButton,
  getLabel,
  getScope,
  getStyle,
  getSwitch,
  getTotal,
} from "@/test/support/screenQueries";

const LIGHT = getPalette("light", "orange");
const DARK = getPalette("dark", "orange");

function renderSettings(seed) {
  return renderApp({ ...seed, initialUrl: "/settings" });
}

function getTotalColor() {
  return getStyle(screen.getByTestId("total")).color;
}

/** Returns the layout direction that `element` inherits. */
function getDirection(element) {
  return getStyle(element)?.direction ?? getDirection(element.parent);
}

async function selectLanguage(name) {
  await pressButton("Language");
  await selectOption(name);
}

describe("theme", () => {
  test("System follows the system's color scheme live", async () => {
    await renderApp();
    expect(getTotalColor()).toBe(LIGHT.content);
    await act(() => device.setState({ colorScheme: "dark" }));
    expect(getTotalColor()).toBe(DARK.content);
  });

  test("Light ignores the system's color scheme", async () => {
    await renderApp({ settings: { theme: "light" } });
    await act(() => device.setState({ colorScheme: "dark" }));
    expect(getTotalColor()).toBe(LIGHT.content);
  });
});

describe.each([
  ["at once", () => fireEvent.press(screen.getAllByRole("tab")[0])],
  ["after a restart", () => restartApp()],
])("a setting applies %s", (_name, showCalculator) => {
  test("appearance", async () => {
    await renderSettings();
    await selectOption("Dark");
    await showCalculator();
    expect(getTotalColor()).toBe(DARK.content);
  });

  test("accent color", async () => {
    await renderSettings();
    await selectOption("Violet");
    await showCalculator();
    expect(screen.getByText("×")).toHaveStyle({
      color: getPalette("light", "violet")["accent-text"],
    });
  });

  test("language", async () => {
    await renderSettings();
    await selectLanguage("日本語");
    await showCalculator();
    expect(screen.getByText(ja.tape.untitled)).toBeOnTheScreen();
  });

  test("number format", async () => {
    await renderSettings({ lines: ["1234.5"] });
    await selectOption("Decimal comma");
    await showCalculator();
    expect(getTotal()).toBe("1.234,5");
    expect(getButton("decimal separator")).toHaveTextContent(",");
  });

  test("precision", async () => {
    await renderSettings({ lines: ["1.23456"] });
    await pressButton("Decimals");
    await selectOption("3");
    await showCalculator();
    expect(getTotal()).toBe("1.235");
  });

  test("default angle", async () => {
    await renderSettings({ settings: { keypadMode: "scientific" } });
    await selectOption("Radians");
    await showCalculator();
    expect(getButton("Angle unit")).toHaveAccessibilityValue({ text: "Radians" });
  });
});

test("a mounted tape takes a new language and its number format", async () => {
  await renderApp({ lines: ["1234.5"] });
  await openTab("Settings");
  await selectLanguage("Deutsch");
  await openTab(de.tabs.calculator);
  expect(getButton("Zeile 1, 1.234,5")).toBeOnTheScreen();
});

test("the haptics setting survives a restart", async () => {
  await renderSettings();
  await setSwitch("Haptics", false);
  await restartApp("/settings");
  expect(getSwitch("Haptics")).toHaveProp(Platform.select({ ios: "value", android: "on" }), false);
});

test("the default angle changes the next session, not a tape with items", async () => {
  await renderSettings({ lines: ["5"], settings: { keypadMode: "scientific" } });
  await selectOption("Radians");
  await openTab("Calculator");
  expect(getButton("Angle unit")).toHaveAccessibilityValue({ text: "Degrees" });
  await pressButton("New session");
  expect(getButton("Angle unit")).toHaveAccessibilityValue({ text: "Radians" });
});

test("the samples follow the number format and the precision", async () => {
  await renderSettings();
  await selectOption("Decimal comma");
  await pressButton("Decimals");
  await selectOption("4");
  expect(screen.getByText("1.234.567,89")).toBeOnTheScreen();
  expect(screen.getByText("3,1416")).toBeOnTheScreen();
});

test("the privacy statement mentions the phone's backup", async () => {
  await renderSettings();
  expect(screen.getByText(/no tracking.*backup or transfer/)).toBeOnTheScreen();
});

test("the app version is shown", async () => {
  await renderSettings();
  expect(screen.getByText(/Version 1\.2\.3$/)).toBeOnTheScreen();
});

describe("language", () => {
  test("the list has System and 16 languages in their own names", async () => {
    await renderSettings();
    await pressButton("Language");
    const labels = getScope().getAllByRole("radio").map(getLabel);
    expect(labels).toEqual(["System (English)", ...Object.values(LANGUAGE_NAMES)]);
    expect(labels).toHaveLength(17);
  });

  test("System follows the device's language and separators live", async () => {
    await renderApp({ lines: ["1234.5"] });
    await act(() => device.setState({ locales: [DEVICE_LOCALES.german] }));
    expect(screen.getByRole("tab", { name: de.tabs.settings })).toBeOnTheScreen();
    expect(getTotal()).toBe("1.234,5");
  });
});

describe("Arabic", () => {
  const ARABIC = { lines: ["5", "7"], settings: { language: "ar" } };

  test("the layout mirrors without a restart", async () => {
    await renderSettings();
    expect(getDirection(screen.getByRole("tab", { name: "Settings" }))).toBe("ltr");
    await selectLanguage("العربية");
    expect(getDirection(screen.getByRole("tab", { name: ar.tabs.settings }))).toBe("rtl");
  });

  test("a sheet is mirrored", async () => {
    await renderApp(ARABIC);
    await pressButton(ar.tape.more);
    expect(getDirection(getButton(ar.budget.title))).toBe("rtl");
  });

  test("the keypad and the input stay left-to-right", async () => {
    await renderApp(ARABIC);
    expect(getDirection(getButton("7"))).toBe("ltr");
    expect(getDirection(getButton(ar.input.label))).toBe("ltr");
  });

  test("a left swipe still excludes", async () => {
    await renderApp(ARABIC);
    await swipeLine(1);
    expect(getTotal()).toBe("\u200e7");
  });

  test("a right swipe reveals an Archive row's actions", async () => {
    await renderApp({ ...ARABIC, savedTapes: [{ title: "Trip" }], initialUrl: "/archive" });
    await swipeSession("Trip", 200);
    expect(getButton(ar.common.delete)).toBeOnTheScreen();
  });
});
