import { screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, StyleSheet } from "react-native";

export function queryModal() {
  return screen.container.queryAll((element) => element.type === "Modal")[0] ?? null;
}

/** Returns the queries for what the user can reach: the open modal, or else the screen. */
export function getScope() {
  const modal = queryModal();
  return modal ? within(modal) : screen;
}

export function getButton(name) {
  return getScope().getByRole("button", { name });
}

export function queryButton(name) {
  return getScope().queryByRole("button", { name });
}

/** Testing Library's role query does not recognize Android's native switch. */
export function getSwitch(label) {
  return getScope()
    .getAllByLabelText(label)
    .find((element) => element.props.accessibilityRole === "switch");
}

/** Returns the snackbar's action, whose label a key may have too. */
export function getSnackbarButton(name) {
  return within(screen.getByRole("alert").parent.parent).getByRole("button", { name });
}

export function getLabel(element) {
  return element.props.accessibilityLabel ?? element.props["aria-label"];
}

export function getLabels(pattern) {
  return getScope().queryAllByLabelText(pattern).map(getLabel);
}

export function getStyle(element) {
  return StyleSheet.flatten(element.props.style);
}

/** Returns the concatenated text that `element` draws. */
export function getText(element) {
  return typeof element === "string" ? element : element.children.map(getText).join("");
}

export function getTotal() {
  return getText(screen.getByTestId("total"));
}

export function getInputText() {
  return getText(screen.getByTestId("input"));
}

export function getPreviewText() {
  return getText(screen.getByTestId("preview"));
}

export function getRow(lineNumber) {
  return getButton(new RegExp(`^Line ${lineNumber},`));
}

/** Returns the spoken label of each mounted row in line order, without its "Line 1, " prefix. */
export function getRowLabels() {
  return getLabels(/^Line \d+,/)
    .sort((first, second) => first.localeCompare(second, "en", { numeric: true }))
    .map((label) => label.replace(/^Line \d+, /, ""));
}

export function getSessionRow(title) {
  return getButton(new RegExp(`^${title}, `));
}

/** Returns the titles of the mounted Archive rows, from the top. */
export function getSessionTitles() {
  return getLabels(/ items?, Total /).map((label) => label.split(", ")[0]);
}

export function getHeadings() {
  return getScope()
    .queryAllByRole("heading")
    .map((heading) => getLabel(heading) ?? getText(heading));
}

export function getActionLabels(element) {
  return element.props.accessibilityActions.map((action) => action.label);
}

export function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([text]) => text);
}
