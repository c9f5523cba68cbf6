import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import { en } from "@/lib/i18n/translations/en";
import { StoreSourceContext } from "@/lib/state/contexts";

import { device } from "./device";
import { createMemoryStoreSource } from "./MemoryStore";
import { KEYS_BY_LABEL } from "./pressKeys";
import { getButton, getRow, getScope, getSwitch, queryModal } from "./screenQueries";
import { seedStore } from "./seedStore";

const KEY_NAMES = { ...KEYS_BY_LABEL, ",": "decimalSeparator", "=": "equals" };

let currentSource;

export async function launchFromSource(source, initialUrl = "/") {
  currentSource = source;
  const wrapper = ({ children }) => (
    <StoreSourceContext value={source}>{children}</StoreSourceContext>
  );
  await renderRouter("./app", { initialUrl, wrapper });
}

/** Launches the app on a store seeded from `seed` (see `seedStore`), and returns that store. */
export async function renderApp({ initialUrl, ...seed } = {}) {
  const store = await seedStore(seed);
  await launchFromSource(createMemoryStoreSource(store), initialUrl);
  return store;
}

export async function restartApp(initialUrl) {
  await screen.unmount();
  await launchFromSource(currentSource, initialUrl);
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function getKeyGesture(label) {
  return createGestureController(`key-${label}`);
}

/** Touches and releases the key with the spoken label `label`. */
export async function tapKey(label) {
  const gesture = getKeyGesture(label);
  await act(async () => {
    gesture.begin();
    gesture.activate();
    gesture.end();
  });
}

/** Taps one key per character of `keys`. A longer key name goes in braces: "{sin}30=". */
export async function pressKeys(keys, translations = en) {
  for (const [character, name] of keys.matchAll(/\{(\w+)\}|./gu)) {
    await tapKey(translations.keys[name ?? KEY_NAMES[character]] ?? character);
  }
}

export async function pressButton(name) {
  await fireEvent.press(getButton(name));
}

/** Presses a button twice before React renders again. */
export async function doubleTap(button) {
  const { onClick } = button.props;
  await act(async () => {
    onClick({});
    onClick({});
  });
}

export async function openTab(name) {
  await fireEvent.press(screen.getByRole("tab", { name }));
}

export async function selectOption(name, groupLabel) {
  const scope = groupLabel ? within(getRadioGroup(groupLabel)) : getScope();
  await fireEvent.press(scope.getByRole("radio", { name }));
}

function getRadioGroup(label) {
  return getScope()
    .getAllByLabelText(label)
    .find((element) => element.props.role === "radiogroup");
}

export async function setSwitch(label, value) {
  await fireEvent(getSwitch(label), "valueChange", value);
}

export async function typeText(label, text) {
  await fireEvent.changeText(getScope().getByLabelText(label), text);
}

export async function longPress(element) {
  await fireEvent(element, "longPress");
}

export async function performAction(element, actionName) {
  await fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
}

export async function selectItemAction(lineNumber, actionLabel) {
  await longPress(getRow(lineNumber));
  await pressButton(actionLabel);
}

export async function selectMenuAction(actionLabel) {
  await pressButton("More actions");
  await pressButton(actionLabel);
}

export async function openSummary() {
  await pressButton(/^Total /);
}

/** Sends the open modal the request that Android's back button sends. */
export async function requestModalClose() {
  await fireEvent(queryModal(), "requestClose");
}

async function swipe(testID, translationX) {
  const gesture = createGestureController(testID);
  await act(async () => {
    gesture.begin({ translationX: 0 });
    gesture.activate({ translationX: 0 });
    gesture.update({ translationX });
    gesture.end({ translationX, velocityX: 0 });
    // The worklets mock delivers scheduleOnRN calls in microtasks.
    jest.runAllTicks();
  });
}

export async function swipeLine(lineNumber, translationX = -120) {
  await swipe(`swipe-line-${lineNumber}`, translationX);
}

export async function swipeSession(title, translationX = -200) {
  await swipe(`swipe-session-${title}`, translationX);
}

/** Pastes `clipboardText` through a long press on the input. */
export async function pasteText(clipboardText) {
  device.setState({ clipboardText });
  await longPress(screen.getByTestId("input"));
  await pressButton("Paste");
}

/** Pastes `clipboardText` through the overflow menu's "Paste a list". */
export async function pasteList(clipboardText) {
  device.setState({ clipboardText });
  await selectMenuAction("Paste a list");
  await pressButton("Paste");
}

export async function saveSessionAs(title) {
  await pressButton("Save session");
  await typeText("Title", title);
  await pressButton("Save");
}
