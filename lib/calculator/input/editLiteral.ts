import { findLiteralEnd, findLiteralStart } from "./scanTokens";
import { insertTokens, spliceTokens } from "./spliceTokens";
import type { Digit, InputState } from "./types";

/** Returns the characters of the literal at the cursor, on each side of the cursor. */
function splitLiteral({ tokens, cursorIndex }: InputState): { head: string; tail: string } {
  return {
    head: tokens.slice(findLiteralStart(tokens, cursorIndex), cursorIndex).join(""),
    tail: tokens.slice(cursorIndex, findLiteralEnd(tokens, cursorIndex)).join(""),
  };
}

/** Inserts `digit`, which replaces an integer part that is only "0". */
export function insertDigit(input: InputState, digit: Digit): InputState {
  const { head, tail } = splitLiteral(input);
  const replacedCount = head === "0" && !/^\d/.test(tail) ? 1 : 0;
  return spliceTokens(input, input.cursorIndex - replacedCount, input.cursorIndex, [digit]);
}

/** Inserts a decimal separator, unless the literal has one or the cursor is in its exponent. */
export function insertDecimalSeparator(input: InputState): InputState {
  const { head, tail } = splitLiteral(input);
  if ((head + tail).includes(".") || head.includes("E")) return input;
  return insertTokens(input, head === "" ? ["0", "."] : ["."]);
}

/** Starts an exponent, unless the literal has one or it would contain the decimal separator. */
export function insertExponent(input: InputState): InputState {
  const { head, tail } = splitLiteral(input);
  if ((head + tail).includes("E") || tail.includes(".")) return input;
  return insertTokens(input, head === "" ? ["1", "E"] : ["E"]);
}
