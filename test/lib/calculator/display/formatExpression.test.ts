import * as fc from "fast-check";

import { formatExpression } from "@/lib/calculator/display/formatExpression";
import { getNumberLocale } from "@/lib/numbers/getNumberLocale";

const ENGLISH = getNumberLocale("en", "auto");

test.each([
  ["sqrt(3.6^2+4.8^2)", "√(3.6² + 4.8²)"],
  ["2400*sin(30)", "2,400 × sin(30)"],
  ["6.40-25%", "6.40 − 25%"],
  ["-5/-(-2)", "−5 ÷ −(−2)"],
  [".5+5.+007", "0.5 + 5 + 7"],
  ["1E+21*2.50E-3", "1E21 × 2.50E−3"],
  ["(12.50)", "12.50"],
  ["33.33333333333333333333333333*3", "33.3333333333… × 3"],
  ["18446744073709551616", "1.84467440737E19…"],
  ["0.5000000000000000", "0.5000000000000000"],
  ["4^-1", "4⁻¹"],
  ["10^(3)+e^(-2)", "10³ + e⁻²"],
  ["(3^2)^2", "(3²)²"],
  ["2^0.5", "2^0.5"],
  ["2^(1+2)", "2^(1 + 2)"],
  ["2^3!", "2^3!"],
  ["2^3%", "2^3%"],
  ["2^2^3", "2^2³"],
  ["3root(8)", "³√(8)"],
  ["2^3root(8)", "2^³√(8)"],
  ["2.5root(8)", "2.5root(8)"],
  ["2^3sqrt(9)", "2³ × √(9)"],
  ["(2)3root(8)", "(2) × ³√(8)"],
  ["2pi+3(4)", "2π + 3(4)"],
  ["(5)2", "(5) × 2"],
  ["2e3", "2e × 3"],
  ["2e-3", "2e − 3"],
  ["1.2.3+?", "1.2.3 + ?"],
  ["", ""],
])("draws %s as %s", (expression, expected) => {
  expect(formatExpression(expression, ENGLISH)).toBe(expected);
});

test("uses the locale's separators", () => {
  expect(formatExpression("1234.50*2", getNumberLocale("de", "auto"))).toBe("1.234,50 × 2");
});

test("draws something for any non-empty string", () => {
  const fragments = fc.constantFrom(..."019.E+-*^!%()e?😀", "root(", "sin(", "E999999999999");
  fc.assert(
    fc.property(fc.string({ unit: fragments, minLength: 1 }), (expression) => {
      expect(formatExpression(expression, ENGLISH)).not.toBe("");
    }),
    { seed: 1, numRuns: 2000 },
  );
});
