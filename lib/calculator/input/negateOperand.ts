import {
  findLiteralStart,
  findOpener,
  findOperandStart,
  getRole,
  hasOperandBefore,
} from "./scanTokens";
import { spliceTokens } from "./spliceTokens";
import type { InputState, ReusedResult } from "./types";

function negateResult(result: ReusedResult): ReusedResult {
  const { value } = result;
  if (value === "0") return result;
  return { ...result, value: value.startsWith("-") ? value.slice(1) : `-${value}` };
}

/** Toggles the sign of the literal that starts, or is about to be typed, at `startIndex`. */
function toggleLiteralSign(input: InputState, startIndex: number): InputState {
  if (input.tokens[startIndex - 1] === "±") return spliceTokens(input, startIndex - 1, startIndex);
  if (input.tokens[startIndex] === "±") return spliceTokens(input, startIndex, startIndex + 1);
  return spliceTokens(input, startIndex, startIndex, ["±"]);
}

/** Turns the operand x that ends at `endIndex` into (-x), and (-x) back into x. */
function toggleEnclosingSign(input: InputState, endIndex: number): InputState {
  const { tokens } = input;
  const startIndex = findOperandStart(tokens, endIndex);
  const isNegated =
    tokens[startIndex] === "(" &&
    tokens[startIndex + 1] === "-" &&
    tokens[endIndex - 1] === ")" &&
    findOpener(tokens, endIndex - 1) === startIndex &&
    findOperandStart(tokens, endIndex - 1) === startIndex + 2;
  const replacement: InputState["tokens"] = isNegated
    ? tokens.slice(startIndex + 2, endIndex - 1)
    : ["(", "-", ...tokens.slice(startIndex, endIndex), ")"];
  return spliceTokens(input, startIndex, endIndex, replacement);
}

/** Negates the operand before the cursor or, if there is none, the literal that follows. */
export function negateOperand(input: InputState): InputState {
  const { tokens } = input;
  // The sign goes inside a percentage: 200+(-10)% is relative to 200, and 200+(-10%) is not.
  let endIndex = input.cursorIndex;
  while (tokens[endIndex - 1] === "%") endIndex -= 1;

  const lastToken = tokens[endIndex - 1];
  if (typeof lastToken === "object") {
    return spliceTokens(input, endIndex - 1, endIndex, [negateResult(lastToken)]);
  }
  if (getRole(tokens, endIndex - 1) === "literal" || !hasOperandBefore(tokens, endIndex)) {
    return toggleLiteralSign(input, findLiteralStart(tokens, endIndex));
  }
  return toggleEnclosingSign(input, endIndex);
}
