import { getInputExpression } from "@/lib/calculator/input/getInputExpression";
import { createAppState } from "@/lib/state/createAppState";

import { buildTapeChange } from "./buildRecords";
import { buildTape } from "./buildTape";
import { MemoryStore } from "./MemoryStore";
import { createSequentialEnvironment } from "./openFileApp";

/** Launches the app's state on a `MemoryStore` whose active tape is `buildTape(lines)`. */
export async function openMemoryApp(lines = []) {
  const store = new MemoryStore();
  const { session, items } = buildTape(lines);
  await store.applyChange(buildTapeChange(session, items));
  return createAppState(store, createSequentialEnvironment());
}

export function getTapeExpressions(app) {
  return app.tape.getState().items.map(({ expression }) => expression);
}

export function getPendingExpression(app) {
  return getInputExpression(app.inputLine.getState().input);
}
