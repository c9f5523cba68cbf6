import { createInput } from "./createInput";
import { findLiteralStart, findOpener, getRole, isOperandSuffix } from "./scanTokens";
import { insertTokens } from "./spliceTokens";
import type { InputState, InputToken } from "./types";

/** Returns whether `tokens` are a single literal, constant, function call or group. */
function isPrimary(tokens: readonly InputToken[]): boolean {
  const lastIndex = tokens.length - 1;
  if (getRole(tokens, lastIndex) === "closer") {
    return findOpener(tokens, lastIndex) === 0 && !isOperandSuffix(tokens[0]);
  }
  if (getRole(tokens, lastIndex) === "constant") return lastIndex === 0;
  return findLiteralStart(tokens, tokens.length) === 0;
}

/** Returns whether nothing but an enclosing parenthesis is next to the cursor. */
function isCursorIsolated({ tokens, cursorIndex }: InputState): boolean {
  return (
    (cursorIndex === 0 || getRole(tokens, cursorIndex - 1) === "opener") &&
    (cursorIndex === tokens.length || getRole(tokens, cursorIndex) === "closer")
  );
}

/**
 * Inserts a canonical `expression` as one operand: in parentheses where a neighbor could bind to a
 * part of it, and with "*" where it would merge with a neighboring literal.
 */
export function insertExpression(input: InputState, expression: string): InputState {
  const { tokens, cursorIndex } = input;
  const expressionTokens = createInput(expression).tokens;
  const operand: InputToken[] =
    isPrimary(expressionTokens) || isCursorIsolated(input)
      ? [...expressionTokens]
      : ["(", ...expressionTokens, ")"];

  if (getRole(operand, 0) === "literal") {
    if (getRole(tokens, cursorIndex - 1) === "literal") operand.unshift("*");
    if (getRole(tokens, cursorIndex) === "literal") operand.push("*");
  }
  return insertTokens(input, operand);
}
