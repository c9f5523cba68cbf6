import { createInput } from "@/lib/calculator/input/createInput";

import type { AppState } from "./types";

/** Loads an item's expression into the input. The edit buffer is never persisted. */
export function startEdit(app: AppState, itemId: string): void {
  const item = app.tape.getState().items.find(({ id }) => id === itemId);
  if (!item) return;
  app.inputLine.setState(({ input, edit }) => ({
    input: createInput(item.expression),
    error: null,
    edit: { itemId, angleUnit: item.angleUnit, suspendedInput: edit?.suspendedInput ?? input },
  }));
}

/** Ends the edit, if there is one, and restores the earlier unfinished input. */
export function endEdit(app: AppState): void {
  const { edit } = app.inputLine.getState();
  if (edit) app.inputLine.setState({ input: edit.suspendedInput, error: null, edit: null });
}
