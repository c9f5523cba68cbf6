import { Decimal } from "decimal.js";
import * as fc from "fast-check";
import { isDeepStrictEqual } from "node:util";

import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import type { EvaluationErrorCode, EvaluationResult } from "@/lib/calculator/types";

import { exactExpression } from "./exactExpressions";
import { functionCall, type FunctionCall } from "./functionCalls";

/** docs/calculation-rules.md explains `rightAngle`. An `unexplained` difference is a defect. */
type Verdict = "agrees" | "rightAngle" | "unexplained";

export interface Comparison {
  expression: string;
  actual: EvaluationResult;
  expected: string;
  verdict: Verdict;
  relativeError: number;
}

interface SampleOptions {
  count: number;
  seed: number;
}

const FUNCTION_TOLERANCE = 1e-14;

/** Compares expressions of exact operations with BigInt fractions, in every stored digit. */
export function compareExactExpressions({ count, seed }: SampleOptions): Comparison[] {
  const samples = fc.sample(exactExpression, { numRuns: count, seed });
  return samples.map(({ expression, expected }) => {
    const actual = evaluateExpression(expression, "deg");
    return {
      expression,
      actual,
      expected: expected.ok ? expected.value : expected.errorCode,
      verdict: isDeepStrictEqual(actual, expected) ? "agrees" : "unexplained",
      relativeError: 0,
    };
  });
}

/** Compares single function calls with 60-digit arithmetic, to 1e-14 relative. */
export function compareFunctionCalls({ count, seed }: SampleOptions): Comparison[] {
  const calls = fc.sample(functionCall, { numRuns: count, seed });
  return calls.map(compareFunctionCall);
}

function compareFunctionCall(call: FunctionCall): Comparison {
  const actual = evaluateExpression(call.expression, call.angleUnit);
  const expected = applyRangeRules(call.computeReference());
  const relativeError = getRelativeError(actual, expected);
  const isExplained = call.isNearRightAngle === true && isRightAngleResult(actual);
  return {
    expression: `${call.expression} in ${call.angleUnit}`,
    actual,
    expected: expected.toString(),
    verdict:
      relativeError <= FUNCTION_TOLERANCE ? "agrees" : isExplained ? "rightAngle" : "unexplained",
    relativeError,
  };
}

function applyRangeRules(reference: Decimal | EvaluationErrorCode): Decimal | EvaluationErrorCode {
  if (typeof reference === "string") return reference;
  if (reference.abs().greaterThan("1e308")) return "overflow";
  return reference.abs().lessThan("1e-308") ? new Decimal(0) : reference;
}

function getRelativeError(
  actual: EvaluationResult,
  expected: Decimal | EvaluationErrorCode,
): number {
  if (!actual.ok) return actual.errorCode === expected ? 0 : Infinity;
  if (typeof expected === "string") return Infinity;
  if (expected.equals(actual.value)) return 0;
  return expected.minus(actual.value).div(expected).abs().toNumber();
}

function isRightAngleResult(result: EvaluationResult): boolean {
  return result.ok ? result.value === "0" : result.errorCode === "undefinedTangent";
}
