import { MAX_EXPRESSION_LENGTH } from "@/lib/calculator/types";

import { applyKey } from "./applyKey";
import { getInputExpression } from "./getInputExpression";
import { insertExpression } from "./insertExpression";
import { insertTokens, spliceTokens } from "./spliceTokens";
import type { InputAction, InputResult, InputState } from "./types";

const TOO_LONG: InputResult = { ok: false, errorCode: "tooLong" };

function applyAction(input: InputState, action: InputAction): InputState {
  switch (action.type) {
    case "key":
      return applyKey(input, action.key);
    case "moveCursor":
      return {
        tokens: input.tokens,
        cursorIndex: Math.min(Math.max(action.cursorIndex, 0), input.tokens.length),
      };
    case "insertResult":
      return insertTokens(input, [action.result]);
    case "prependResult":
      return spliceTokens(input, 0, 0, [action.result]);
    case "insertExpression":
      return insertExpression(input, action.expression);
  }
}

/** Returns `input` after `action`, or a failure if its expression would exceed the length limit. */
export function reduceInput(input: InputState, action: InputAction): InputResult {
  if (action.type === "insertExpression" && action.expression.length > MAX_EXPRESSION_LENGTH) {
    return TOO_LONG;
  }
  const nextInput = applyAction(input, action);
  return getInputExpression(nextInput).length > MAX_EXPRESSION_LENGTH
    ? TOO_LONG
    : { ok: true, input: nextInput };
}
