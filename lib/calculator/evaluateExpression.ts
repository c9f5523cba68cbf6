import { evaluateTree } from "./evaluateTree";
import { EvaluationError } from "./EvaluationError";
import { MAX_EXPONENT, RESULT_DIGITS, roundToDigits } from "./math/value";
import { parseTokens, type SyntaxNode } from "./parseTokens";
import { tokenize } from "./tokenize";
import type { AngleUnit, EvaluationResult } from "./types";

/** Bounds the recursion depth for a caller that does not enforce `MAX_EXPRESSION_LENGTH`. */
const MAX_PARSED_LENGTH = 1000;

/**
 * Evaluates a canonical expression; docs/calculation-rules.md has the rules. Every string gives
 * a result or an error code, and every result is an expression that evaluates to itself.
 */
export function evaluateExpression(expression: string, angleUnit: AngleUnit): EvaluationResult {
  if (expression.length > MAX_PARSED_LENGTH) return { ok: false, errorCode: "syntax" };
  try {
    return { ok: true, value: computeResult(parseTokens(tokenize(expression)), angleUnit) };
  } catch (error) {
    if (error instanceof EvaluationError) return { ok: false, errorCode: error.errorCode };
    throw error;
  }
}

function computeResult(tree: SyntaxNode, angleUnit: AngleUnit): string {
  const value = evaluateTree(tree, angleUnit);
  // A reused result keeps its 28th digit until an operation is applied to it.
  const digitCount = isSignedLiteral(tree)
    ? RESULT_DIGITS
    : Math.min(value.reliableDigits, RESULT_DIGITS);
  const result = roundToDigits(value, digitCount);
  return result.e < -MAX_EXPONENT ? "0" : result.toString().toUpperCase();
}

function isSignedLiteral(node: SyntaxNode): boolean {
  if (node.type === "group" || node.type === "negation") return isSignedLiteral(node.operand);
  return node.type === "literal";
}
