import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import { readCases } from "@/test/support/readCases";

function parseExpected(expected) {
  return expected.startsWith("error:")
    ? { ok: false, errorCode: expected.slice("error:".length) }
    : { ok: true, value: expected };
}

describe.each([
  "evaluate.tsv",
  "evaluateSyntax.tsv",
  "evaluatePrecision.tsv",
  "evaluateFunctions.tsv",
  "evaluateRange.tsv",
])("%s", (fileName) => {
  test.each(readCases(fileName))(
    "$expression in $angleUnit is $expected",
    ({ expression, angleUnit, expected }) => {
      expect(evaluateExpression(expression, angleUnit)).toEqual(parseExpected(expected));
    },
  );
});

test("an empty expression is a syntax error", () => {
  expect(evaluateExpression("", "deg")).toEqual({ ok: false, errorCode: "syntax" });
});

test("evaluates the deepest nesting that fits in 200 characters", () => {
  const expression = `${"(".repeat(99)}42${")".repeat(99)}`;

  expect(evaluateExpression(expression, "deg")).toEqual({ ok: true, value: "42" });
});

test("refuses nesting that would overflow the call stack", () => {
  const expression = `${"(".repeat(100_000)}42${")".repeat(100_000)}`;

  expect(evaluateExpression(expression, "deg")).toEqual({ ok: false, errorCode: "syntax" });
});
