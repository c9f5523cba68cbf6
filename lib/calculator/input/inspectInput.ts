import { countUnclosedOpeners, findSuppliedCloser, isOperandSuffix } from "./scanTokens";
import type { InputState } from "./types";

/** Counts each unclosed "(" and each function whose parentheses enclose the cursor. */
export function countOpenParentheses({ tokens, cursorIndex }: InputState): number {
  let openCount = countUnclosedOpeners(tokens);
  for (let index = 0; index < cursorIndex; index += 1) {
    if (findSuppliedCloser(tokens, index) >= cursorIndex) openCount += 1;
  }
  return openCount;
}

/** Returns whether the input starts with an operator that needs an operand before it. */
export function lacksLeftOperand({ tokens }: InputState): boolean {
  return tokens[0] === "*" || tokens[0] === "/" || isOperandSuffix(tokens[0]);
}

/** Returns the id of each item whose result is in the input, once and in reading order. */
export function getReusedItemIds({ tokens }: InputState): string[] {
  return [...new Set(tokens.flatMap((token) => (typeof token === "string" ? [] : token.itemId)))];
}
