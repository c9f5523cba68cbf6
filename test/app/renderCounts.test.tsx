import { useTapGesture } from "react-native-gesture-handler";

import { useItemActions } from "@/components/tape/useItemActions";
import { pressButton, pressKeys, renderApp, swipeLine } from "@/test/support/driver";

// Every render of a Key calls useTapGesture and every render of a row calls useItemActions, so
// the calls of these pass-through spies count renders.
jest.mock("react-native-gesture-handler", () => {
  const actual = jest.requireActual("react-native-gesture-handler");
  // Spreading would read the module's deprecated exports, which log a warning.
  return Object.create(actual, { useTapGesture: { value: jest.fn(actual.useTapGesture) } });
});
jest.mock("@/components/tape/useItemActions", () => {
  const actual = jest.requireActual("@/components/tape/useItemActions");
  return { ...actual, useItemActions: jest.fn(actual.useItemActions) };
});

const SEED = { lines: ["10", "20", "30"], settings: { keypadMode: "scientific" } };

/** Returns the result of each row and the testID of each key that `interact` renders. */
async function recordRenders(interact) {
  useItemActions.mockClear();
  useTapGesture.mockClear();
  await interact();
  return {
    rows: useItemActions.mock.calls.map(([item]) => item.result),
    keys: useTapGesture.mock.calls.map(([config]) => config.testID),
  };
}

test("the launch renders every row and key", async () => {
  const { rows, keys } = await recordRenders(() => renderApp(SEED));
  expect(rows).toEqual(expect.arrayContaining(SEED.lines));
  expect(keys).toEqual(expect.arrayContaining(["key-7", "key-sine", "key-equals"]));
});

test("a digit key renders no row and no key", async () => {
  await renderApp(SEED);
  expect(await recordRenders(() => pressKeys("78"))).toEqual({ rows: [], keys: [] });
});

test("an exclude renders that row only", async () => {
  await renderApp(SEED);
  const { rows } = await recordRenders(() => swipeLine(2));
  expect(rows).toEqual(["20"]);
});

test("an exclude renders no key except Undo, which it enables", async () => {
  await renderApp(SEED);
  const { keys } = await recordRenders(() => swipeLine(2));
  expect(keys).toEqual(["key-Undo"]);
});

test("= renders the new row only", async () => {
  await renderApp(SEED);
  const { rows } = await recordRenders(() => pressKeys("7="));
  expect(rows).toEqual(["7"]);
});

test("opening a sheet renders no row and no key", async () => {
  await renderApp(SEED);
  expect(await recordRenders(() => pressButton("More actions"))).toEqual({ rows: [], keys: [] });
});
