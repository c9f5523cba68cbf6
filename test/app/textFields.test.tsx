import { fireEvent } from "@testing-library/react-native";
import { Platform, TextInput } from "react-native";

import { pressKeys, renderApp, selectMenuAction, typeText } from "@/test/support/driver";
import { getScope, queryModal } from "@/test/support/screenQueries";

test("a field takes focus only once its modal is on screen", async () => {
  await renderApp();
  await pressKeys("5{note}");
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  await fireEvent(queryModal(), "show");
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test("only iOS's decimal pad has its separator replaced with the app's", async () => {
  await renderApp({ settings: { numberFormat: "comma" } });
  await selectMenuAction("Budget");
  await typeText("Spending limit", "8");
  await typeText("Spending limit", "8.");
  const expected = Platform.OS === "ios" ? "8," : "8.";
  expect(getScope().getByLabelText("Spending limit")).toHaveDisplayValue(expected);
});
