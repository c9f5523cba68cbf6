import { act, within } from "@testing-library/react-native";
import {
  AndroidHaptics,
  impactAsync,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { setWindowSize, WINDOW_SIZES } from "@/test/support/device";
import {
  advanceTime,
  getKeyGesture,
  longPress,
  openTab,
  pressKeys,
  renderApp,
  restartApp,
  setSwitch,
  swipeLine,
  tapKey,
} from "@/test/support/driver";
import {
  getButton,
  getInputText,
  getPreviewText,
  getRow,
  getTotal,
  queryButton,
} from "@/test/support/screenQueries";

const SCIENTIFIC = { settings: { keypadMode: "scientific" } };

test.each([
  ["1234567890", "1,234,567,890"],
  [".5", "0.5"],
  ["8+2", "10"],
  ["8−2", "6"],
  ["8×2", "16"],
  ["8÷2", "4"],
  ["200+10%", "220"],
  ["3(4+1)", "15"],
  ["8±", "−8"],
  ["12C3", "3"],
  ["12⌫3", "13"],
  ["{sin}30", "0.5"],
  ["{cos}60", "0.5"],
  ["{tan}45", "1"],
  ["{asin}1", "90"],
  ["{acos}0.5", "60"],
  ["{atan}1", "45"],
  ["{ln}2", "0.69314718056"],
  ["{log}1000", "3"],
  ["{exp}2", "7.38905609893"],
  ["{powerOfTen}3", "1,000"],
  ["7{square}", "49"],
  ["2{power}10", "1,024"],
  ["{sqrt}9", "3"],
  ["3{root}8", "2"],
  ["4{reciprocal}", "0.25"],
  ["5{factorial}", "120"],
  ["2{pi}", "6.28318530718"],
  ["{e}", "2.71828182846"],
  ["2{exponent}3", "2,000"],
])("the keys %s= append %s", async (keys, expectedTotal) => {
  await renderApp(SCIENTIFIC);
  await pressKeys(`${keys}=`);
  expect(getTotal()).toBe(expectedTotal);
});

describe("scientific mode", () => {
  test("the mode key shows and hides the scientific keys", async () => {
    await renderApp();
    await tapKey("Scientific keys");
    expect(getButton("sine")).toBeOnTheScreen();
    expect(getButton("Scientific keys")).toBeSelected();
    await tapKey("Scientific keys");
    expect(queryButton("sine")).toBeNull();
  });

  test("the mode survives a restart", async () => {
    await renderApp();
    await tapKey("Scientific keys");
    await restartApp();
    expect(getButton("sine")).toBeOnTheScreen();
  });

  test("the angle key switches the preview to radians", async () => {
    await renderApp(SCIENTIFIC);
    await pressKeys("{sin}30");
    expect(getPreviewText()).toBe("DEG= 0.5");
    await tapKey("Angle unit");
    expect(getButton("Angle unit")).toHaveAccessibilityValue({ text: "Radians" });
    expect(getPreviewText()).toBe("RAD= −0.988031624093");
  });

  test("a row keeps the angle unit that it was calculated in", async () => {
    await renderApp(SCIENTIFIC);
    await pressKeys("{sin}30=");
    await tapKey("Angle unit");
    expect(within(getRow(1)).getByText("DEG")).toBeOnTheScreen();
  });
});

describe("touch handling", () => {
  test("a digit key acts on touch and not again on release", async () => {
    await renderApp();
    const gesture = getKeyGesture("7");
    await act(() => gesture.begin());
    expect(getInputText()).toBe("7");
    await act(() => gesture.activate());
    await act(() => gesture.end());
    expect(getInputText()).toBe("7");
  });

  test("the mode key acts on release", async () => {
    await renderApp();
    const gesture = getKeyGesture("Scientific keys");
    await act(() => gesture.begin());
    expect(queryButton("sine")).toBeNull();
    await act(() => gesture.activate());
    expect(getButton("sine")).toBeOnTheScreen();
  });

  test("a touch that scrolls the paged scientific keys types nothing", async () => {
    setWindowSize(WINDOW_SIZES.smallPhone);
    await renderApp(SCIENTIFIC);
    const gesture = getKeyGesture("sine");
    await act(() => gesture.begin());
    await act(() => gesture.cancel());
    expect(getInputText()).toBe("");
  });

  test("a second thumb on a held key types it again", async () => {
    await renderApp();
    const { onTouchesDown } = getByGestureTestId("key-0").config;
    await pressKeys("1");
    await act(() => getKeyGesture("0").begin());
    await act(() => onTouchesDown({ numberOfTouches: 1 }));
    await act(() => onTouchesDown({ numberOfTouches: 2 }));
    expect(getInputText()).toBe("100");
  });

  test("two overlapping touches type both digits in touch order", async () => {
    await renderApp();
    const gestures = [getKeyGesture("1"), getKeyGesture("2")];
    for (const gesture of gestures) await act(() => gesture.begin());
    for (const gesture of gestures.reverse()) {
      await act(() => gesture.activate());
      await act(() => gesture.end());
    }
    expect(getInputText()).toBe("12");
  });

  test("a held backspace repeats", async () => {
    await renderApp();
    await pressKeys("123");
    await act(() => getKeyGesture("backspace").begin());
    expect(getInputText()).toBe("12");
    await advanceTime(1000);
    expect(getInputText()).toBe("");
  });

  test("a released backspace does not repeat", async () => {
    await renderApp();
    await pressKeys("123⌫");
    await advanceTime(1000);
    expect(getInputText()).toBe("12");
  });

  test("a held digit key does not repeat", async () => {
    await renderApp();
    await act(() => getKeyGesture("7").begin());
    await advanceTime(1000);
    expect(getInputText()).toBe("7");
  });
});

describe("haptics", () => {
  const getIosCallCounts = () =>
    [impactAsync, selectionAsync, notificationAsync].map(({ mock }) => mock.calls.length);

  /** Causes the key, commit, error, threshold and long press haptics. */
  async function causeEveryHaptic() {
    await pressKeys("1=×=");
    await swipeLine(1);
    await longPress(getRow(1));
  }

  test("each platform uses its own API, and Android only constants that need no permission", async () => {
    await renderApp();
    await causeEveryHaptic();
    const { Keyboard_Tap, Virtual_Key, Long_Press, Clock_Tick } = AndroidHaptics;
    const androidCalls = performAndroidHapticsAsync.mock.calls.flat();
    expect({ iosCallCounts: getIosCallCounts(), androidCalls }).toEqual(
      Platform.select({
        ios: { iosCallCounts: [4, 1, 1], androidCalls: [] },
        android: {
          iosCallCounts: [0, 0, 0],
          androidCalls: [
            Keyboard_Tap,
            Virtual_Key,
            Keyboard_Tap,
            Long_Press,
            Clock_Tick,
            Long_Press,
          ],
        },
      }),
    );
  });

  test("turning the setting off stops every haptic at once", async () => {
    await renderApp();
    await openTab("Settings");
    await setSwitch("Haptics", false);
    await openTab("Calculator");
    await causeEveryHaptic();
    expect(getIosCallCounts()).toEqual([0, 0, 0]);
    expect(performAndroidHapticsAsync).not.toHaveBeenCalled();
  });
});
