import { reduceInput } from "@/lib/calculator/input/reduceInput";
import { serializeInput } from "@/lib/calculator/input/serializeInput";
import type { InputAction } from "@/lib/calculator/input/types";
import type { AngleUnit } from "@/lib/calculator/types";
import { parsePastedExpression } from "@/lib/numbers/parsePastedExpression";
import type { NumberLocale } from "@/lib/numbers/types";
import { getLineAmount } from "@/lib/tape/totals";
import type { TapeItem } from "@/lib/tape/types";

import { setSessionAngleUnit } from "./sessionActions";
import type { AppState } from "./types";

export function dispatchInput(app: AppState, action: InputAction): void {
  const { input, edit } = app.inputLine.getState();
  const outcome = reduceInput(input, action);
  if (!outcome.ok) {
    app.inputLine.setState({ error: { source: "input", errorCode: outcome.errorCode } });
    return;
  }
  app.inputLine.setState({ input: outcome.input, error: null });
  if (!edit) app.writeQueue.enqueue({ draftExpression: serializeInput(outcome.input) });
}

/** Puts an item's result at the cursor, or with "prependResult" in front of the input. */
export function reuseResult(
  app: AppState,
  item: TapeItem,
  type: "insertResult" | "prependResult" = "insertResult",
): void {
  dispatchInput(app, { type, result: { itemId: item.id, ...getLineAmount(item) } });
}

/** Inserts `text` at the cursor. Unreadable text leaves the input unchanged and sets an error. */
export function pasteExpression(app: AppState, text: string, numberLocale: NumberLocale): void {
  const outcome = parsePastedExpression(text, numberLocale);
  if (outcome.ok) {
    dispatchInput(app, { type: "insertExpression", expression: outcome.expression });
    return;
  }
  const { errorCode, excerpt } = outcome;
  app.inputLine.setState({ error: { source: "paste", errorCode, excerpt } });
}

/** Sets the unit of the line being edited, or else of the session. */
export function setAngleUnit(app: AppState, angleUnit: AngleUnit): void {
  const { edit } = app.inputLine.getState();
  app.inputLine.setState({ error: null, edit: edit && { ...edit, angleUnit } });
  if (!edit) setSessionAngleUnit(app, angleUnit);
}
