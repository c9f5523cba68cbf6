import * as fc from "fast-check";

import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import { compareExactExpressions, compareFunctionCalls } from "@/test/support/differential";
import { exactExpression } from "@/test/support/exactExpressions";
import { assertStableResult, fuzzInput } from "@/test/support/fuzzInputs";

const SEED = 20_240_607;

jest.setTimeout(60_000);

function assertProperty(property, numRuns = 1000) {
  return fc.assert(property, { numRuns, seed: SEED });
}

function getUnexplained(comparisons) {
  return comparisons.filter(({ verdict }) => verdict === "unexplained");
}

test("exact operations agree with BigInt fractions in every stored digit", () => {
  const comparisons = compareExactExpressions({ count: 2000, seed: SEED });

  expect(comparisons).toHaveLength(2000);
  expect(getUnexplained(comparisons)).toEqual([]);
});

test("function calls agree with 60-digit arithmetic to 1e-14", () => {
  const comparisons = compareFunctionCalls({ count: 500, seed: SEED });

  expect(comparisons).toHaveLength(500);
  expect(getUnexplained(comparisons)).toEqual([]);
});

test("fuzzed input gives an error code or a result that evaluates to itself", () => {
  assertProperty(fc.property(fuzzInput, assertStableResult), 3000);
});

test("an exact expression minus itself is 0", () => {
  const validExpression = exactExpression.filter(({ expected }) => expected.ok);

  assertProperty(
    fc.property(validExpression, ({ expression }) => {
      const result = evaluateExpression(`${expression}-(${expression})`, "deg");

      expect(result).toEqual({ ok: true, value: "0" });
    }),
  );
});

test("the square of a square root cancels its radicand", () => {
  assertProperty(
    fc.property(fc.nat(1e9), (radicand) => {
      const result = evaluateExpression(`sqrt(${radicand})^2-${radicand}`, "deg");

      expect(result).toEqual({ ok: true, value: "0" });
    }),
  );
});

test("a root of a perfect power is its base", () => {
  assertProperty(
    fc.property(fc.nat(9999), fc.integer({ min: 2, max: 30 }), (base, index) => {
      const result = evaluateExpression(`${index}root(${base}^${index})`, "deg");

      expect(result).toEqual({ ok: true, value: String(base) });
    }),
  );
});

test("the squares of a sine and a cosine sum to 1", () => {
  assertProperty(
    fc.property(fc.nat(1e6), fc.constantFrom("deg", "rad"), (angle, angleUnit) => {
      const result = evaluateExpression(`sin(${angle})^2+cos(${angle})^2`, angleUnit);

      expect(result).toEqual({ ok: true, value: "1" });
    }),
  );
});
