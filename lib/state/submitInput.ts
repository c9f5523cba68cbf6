import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import { getInputExpression } from "@/lib/calculator/input/getInputExpression";
import { getReusedItemIds } from "@/lib/calculator/input/inspectInput";
import { serializeInput } from "@/lib/calculator/input/serializeInput";
import { EMPTY_INPUT, type InputState } from "@/lib/calculator/input/types";
import type { TapeLine } from "@/lib/tape/types";

import { appendLines, findItem, getFreeItemCount, updateItem } from "./itemActions";
import { endEdit } from "./itemEdit";
import { showSnackbar } from "./snackbar";
import type { AppState } from "./types";

export type SubmitOutcome =
  { status: "empty" | "rejected" } | { status: "committed" | "tapeFull"; line: TapeLine };

/** Offers to exclude the included items whose results `input` reused, as they now count twice. */
function offerToExcludeSources(app: AppState, input: InputState, editedItemId?: string): void {
  if (editedItemId && findItem(app, editedItemId)?.item.excluded) return;
  const sources = [...new Set(getReusedItemIds(input))]
    .filter((itemId) => itemId !== editedItemId)
    .flatMap((itemId) => findItem(app, itemId) ?? [])
    .filter(({ item }) => !item.excluded);
  const [firstSource] = sources;
  if (!firstSource) return;
  showSnackbar(app, {
    type: "resultReused",
    sourceItemIds: sources.map(({ item }) => item.id),
    lineNumber: firstSource.index + 1,
  });
}

/** Evaluates the input and appends it, or replaces the item being edited. This is the = key. */
export function submitInput(app: AppState): SubmitOutcome {
  const { session, isLocked } = app.tape.getState();
  const { input, edit } = app.inputLine.getState();
  if (isLocked) return { status: "rejected" };
  const expression = getInputExpression(input);
  if (expression === "") return { status: "empty" };

  const angleUnit = edit?.angleUnit ?? session.angleUnit;
  const evaluation = evaluateExpression(expression, angleUnit);
  if (!evaluation.ok) {
    app.inputLine.setState({ error: { source: "input", errorCode: evaluation.errorCode } });
    return { status: "rejected" };
  }

  const calculation = { expression, result: evaluation.value, angleUnit };
  const line = { ...calculation, note: null, excluded: false, createdAt: app.getTimestamp() };
  if (edit) {
    updateItem(app, "edit", edit.itemId, calculation);
    endEdit(app);
  } else {
    if (getFreeItemCount(app) === 0) return { status: "tapeFull", line };
    appendLines(app, "add", [line], serializeInput(EMPTY_INPUT));
    app.inputLine.setState({ input: EMPTY_INPUT, error: null });
  }
  offerToExcludeSources(app, input, edit?.itemId);
  return { status: "committed", line };
}
