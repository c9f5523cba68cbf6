import { createInput } from "./createInput";
import {
  findLiteralStart,
  findOpener,
  getRole,
  hasOperandBefore,
  isOperandSuffix,
  isSign,
} from "./scanTokens";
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

/** A sign goes inside a percentage: 200+(-10)% is relative to 200, and 200+(-10%) is not. */
function encloseOperand(tokens: readonly InputToken[]): InputToken[] {
  if (isPrimary(tokens)) return [...tokens];
  const isPercentage =
    tokens.at(-1) === "%" && isPrimary(tokens.slice(isSign(tokens[0]) ? 1 : 0, -1));
  return isPercentage ? [...encloseOperand(tokens.slice(0, -1)), "%"] : ["(", ...tokens, ")"];
}

/**
 * Inserts a canonical `expression` as one operand: in parentheses where a neighbor could bind to a
 * part of it, and with "*" where it would merge with a literal or seem to be added to an operand.
 */
export function insertExpression(input: InputState, expression: string): InputState {
  const { tokens, cursorIndex } = input;
  const expressionTokens = createInput(expression).tokens;
  const operand = isCursorIsolated(input)
    ? [...expressionTokens]
    : encloseOperand(expressionTokens);

  if (getRole(operand, 0) === "literal") {
    if (getRole(tokens, cursorIndex - 1) === "literal") operand.unshift("*");
    if (getRole(tokens, cursorIndex) === "literal") operand.push("*");
  } else if (isSign(expressionTokens[0]) && hasOperandBefore(tokens, cursorIndex)) {
    operand.unshift("*");
  }
  return insertTokens(input, operand);
}
