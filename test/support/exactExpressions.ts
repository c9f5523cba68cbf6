import * as fc from "fast-check";

import {
  MAX_EXPRESSION_LENGTH,
  type EvaluationErrorCode,
  type EvaluationResult,
} from "@/lib/calculator/types";

import {
  addRationals,
  createRational,
  formatRational,
  isAboveMaxMagnitude,
  multiplyRationals,
  negateRational,
  parseRational,
  raiseRational,
  scaleRational,
  type Rational,
} from "./rational";

const PRECEDENCE = { sum: 0, product: 1, signed: 2, power: 3, postfix: 4 };

type Outcome = Rational | EvaluationErrorCode;

/** Text with the fewest parentheses, and its value, computed without parsing that text. */
interface Term {
  text: string;
  precedence: number;
  outcome: Outcome;
}

/** Applies `operation` unless an operand failed; the leftmost error wins. */
function combineOutcomes(
  left: Outcome,
  right: Outcome,
  operation: (left: Rational, right: Rational) => Outcome,
): Outcome {
  if (typeof left === "string") return left;
  if (typeof right === "string") return right;
  const result = operation(left, right);
  return typeof result !== "string" && isAboveMaxMagnitude(result) ? "overflow" : result;
}

function mapOutcome(outcome: Outcome, operation: (operand: Rational) => Outcome): Outcome {
  return combineOutcomes(outcome, outcome, operation);
}

function raiseChecked(base: Rational, exponent: number): Outcome {
  return base.numerator === 0n && exponent < 0 ? "divisionByZero" : raiseRational(base, exponent);
}

function wrapTerm(term: Term, minPrecedence: number): string {
  return term.precedence < minPrecedence ? `(${term.text})` : term.text;
}

function createLiteral(text: string): Term {
  return { text, precedence: PRECEDENCE.postfix, outcome: parseRational(text) };
}

function createFactorial(operand: number): Term {
  let product = 1n;
  for (let factor = 2; factor <= operand; factor++) product *= BigInt(factor);
  return { text: `${operand}!`, precedence: PRECEDENCE.postfix, outcome: createRational(product) };
}

function createSum([left, operator, right]: [Term, string, Term]): Term {
  const isRelative = right.precedence === PRECEDENCE.postfix && right.text.endsWith("%");
  return {
    text: left.text + operator + wrapTerm(right, PRECEDENCE.product),
    precedence: PRECEDENCE.sum,
    outcome: combineOutcomes(left.outcome, right.outcome, (a, b) => {
      const addend = isRelative ? multiplyRationals(a, b) : b;
      return addRationals(a, operator === "+" ? addend : negateRational(addend));
    }),
  };
}

/** An empty `operator` is implicit multiplication. */
function createProduct([left, operator, right]: [Term, string, Term]): Term {
  const rightText = operator === "" ? `(${right.text})` : wrapTerm(right, PRECEDENCE.signed);
  return {
    text: wrapTerm(left, PRECEDENCE.product) + operator + rightText,
    precedence: PRECEDENCE.product,
    outcome: combineOutcomes(left.outcome, right.outcome, (a, b) => {
      const factor = operator === "/" ? raiseChecked(b, -1) : b;
      return typeof factor === "string" ? factor : multiplyRationals(a, factor);
    }),
  };
}

function createNegation(operand: Term): Term {
  return {
    text: `-${wrapTerm(operand, PRECEDENCE.signed)}`,
    precedence: PRECEDENCE.signed,
    outcome: mapOutcome(operand.outcome, negateRational),
  };
}

function createPower([base, exponent]: [Term, number]): Term {
  return {
    text: `${wrapTerm(base, PRECEDENCE.postfix)}^${exponent}`,
    precedence: PRECEDENCE.power,
    outcome: mapOutcome(base.outcome, (value) => raiseChecked(value, exponent)),
  };
}

function createPercent(operand: Term): Term {
  return {
    text: `${wrapTerm(operand, PRECEDENCE.postfix)}%`,
    precedence: PRECEDENCE.postfix,
    outcome: mapOutcome(operand.outcome, (value) => scaleRational(value, -2)),
  };
}

const literal = fc.oneof(
  fc.nat(12).map(String),
  fc.nat(99999).map((cents) => (cents / 100).toFixed(2)),
  fc.tuple(fc.nat(1e12), fc.nat(1e12)).map((parts) => parts.join(".")),
  fc.tuple(fc.nat(999), fc.integer({ min: -40, max: 40 })).map((parts) => parts.join("E")),
);

function createTermArbitrary(depth: number): fc.Arbitrary<Term> {
  const leaf = fc.oneof(
    { weight: 12, arbitrary: literal.map(createLiteral) },
    { weight: 1, arbitrary: fc.nat(40).map(createFactorial) },
  );
  if (depth === 0) return leaf;
  const term = createTermArbitrary(depth - 1);
  return fc.oneof(
    { weight: 2, arbitrary: leaf },
    { weight: 4, arbitrary: fc.tuple(term, fc.constantFrom("+", "-"), term).map(createSum) },
    {
      weight: 4,
      arbitrary: fc.tuple(term, fc.constantFrom("*", "/", "/", ""), term).map(createProduct),
    },
    { weight: 1, arbitrary: fc.tuple(term, fc.integer({ min: -4, max: 6 })).map(createPower) },
    { weight: 1, arbitrary: term.map(createNegation) },
    { weight: 1, arbitrary: term.map(createPercent) },
  );
}

/** Expressions of exact operations, each with the result that BigInt fractions give. */
export const exactExpression = createTermArbitrary(4)
  .filter(({ text }) => text.length <= MAX_EXPRESSION_LENGTH)
  .map(({ text, outcome }): { expression: string; expected: EvaluationResult } => ({
    expression: text,
    expected:
      typeof outcome === "string"
        ? { ok: false, errorCode: outcome }
        : { ok: true, value: formatRational(outcome) },
  }));
