import { fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { CATALOGS } from "@/lib/i18n/catalog";
import { ja } from "@/lib/i18n/translations/ja";
import { device } from "@/test/support/device";
import {
  longPress,
  openTab,
  performAction,
  pressButton,
  renderApp,
  requestModalClose,
  swipeSession,
  tapKey,
  typeText,
} from "@/test/support/driver";
import { getButton, getLabel, getSessionRow, queryModal } from "@/test/support/screenQueries";

const CONTROL_ROLES = ["button", "tab", "radio", "switch", "searchbox"];
const TITLE = "旅行";

// Japanese shares no word with English, so a Latin word in a label is untranslated text.
const SEED = {
  lines: [{ result: "5", note: "牛乳" }, "7"],
  session: { title: "買い物", budget: "20" },
  savedTapes: [{ title: TITLE }],
  settings: { language: "ja", keypadMode: "scientific" },
};

function isControl({ type, props }) {
  // iOS labels this button itself.
  if (props.testID === "system-paste-button") return false;
  const isPressable = props.onClick !== undefined || props.onAccessibilityAction !== undefined;
  return isPressable || /TextInput|Switch/.test(type);
}

/** Returns every element of the open modal, or else of the screen, that the user can operate. */
function getControls() {
  return (queryModal() ?? screen.container)
    .queryAll(isControl)
    .filter((element) => !isHiddenFromAccessibility(element));
}

function hasRole({ type, props }) {
  // The platform gives a text field its role.
  return type === "TextInput" || CONTROL_ROLES.includes(props.role ?? props.accessibilityRole);
}

function getSpokenTexts(element) {
  const { accessibilityActions = [], accessibilityHint = [] } = element.props;
  const actionLabels = accessibilityActions.flatMap((action) => action.label ?? []);
  return [getLabel(element), ...actionLabels].concat(accessibilityHint);
}

function isTranslated(text) {
  return Boolean(text) && !/[a-z]{2}/i.test(text);
}

const getFirstRow = () => getButton(/牛乳/);
const pressTotal = () => fireEvent.press(screen.getByTestId("total"));
const pressMenuButton = () => pressButton(ja.tape.more);
const openArchive = () => openTab(ja.tabs.archive);
const openSettings = () => openTab(ja.tabs.settings);
const openSession = () => fireEvent.press(getSessionRow(TITLE));
const press = (name) => () => pressButton(name);

const STEPS_BY_VIEW = {
  calculator: [],
  "edit bar": [() => performAction(getFirstRow(), ja.item.editCalculation)],
  snackbar: [() => performAction(getFirstRow(), ja.common.delete)],
  "item menu": [() => longPress(getFirstRow())],
  "note sheet": [() => tapKey(ja.keys.note)],
  "discard question": [
    () => tapKey(ja.keys.note),
    () => typeText(ja.note.label, "卵"),
    requestModalClose,
  ],
  "paste sheet": [() => longPress(getButton(ja.input.label))],
  "save failure banner": [
    (store) => (store.writeError = new Error("disk I/O error")),
    () => tapKey("1"),
  ],
  "rename sheet": [press(/買い物/)],
  "save sheet": [press(ja.tape.saveSession)],
  "clear dialog": [press(ja.tape.clear)],
  "overflow menu": [pressMenuButton],
  "budget sheet": [pressMenuButton, press(ja.budget.title)],
  summary: [pressTotal],
  "split sheet": [pressTotal, press(ja.summary.split)],
  "percentage sheet": [pressTotal, press(ja.percentage.title)],
  archive: [openArchive, () => swipeSession(TITLE)],
  "archive search": [openArchive, () => typeText(ja.archive.search, "茶")],
  "archive menu": [openArchive, () => longPress(getSessionRow(TITLE))],
  "delete dialog": [openArchive, () => swipeSession(TITLE), press(ja.common.delete)],
  "read-only view": [openArchive, openSession],
  "read-only menu": [openArchive, openSession, pressMenuButton],
  settings: [openSettings],
  "precision sheet": [openSettings, press(ja.settings.precision)],
  "list preview": [
    pressMenuButton,
    press(ja.paste.listTitle),
    () => device.setState({ clipboardText: "卵 3\n茶 4" }),
    press(Platform.select({ ios: "Paste", android: ja.paste.title })),
  ],
};

test.each(Object.keys(STEPS_BY_VIEW))(
  "every control of the %s has a role and a translated label",
  async (viewName) => {
    const store = await renderApp(SEED);
    for (const performStep of STEPS_BY_VIEW[viewName]) await performStep(store);
    const controls = getControls();
    expect(controls.length).toBeGreaterThan(0);
    expect(controls.filter((control) => !hasRole(control)).map(getLabel)).toEqual([]);
    expect(controls.flatMap(getSpokenTexts).filter((text) => !isTranslated(text))).toEqual([]);
  },
);

test.each(Object.keys(CATALOGS))(
  "each calculator control has a distinct label in %s",
  async (language) => {
    await renderApp({ settings: { language, keypadMode: "scientific" } });
    const labels = getControls().map(getLabel);
    expect(labels).toContain(CATALOGS[language].translations.keys.ln);
    expect(labels.filter((label, index) => labels.indexOf(label) !== index)).toEqual([]);
  },
);
