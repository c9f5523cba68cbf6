import * as fc from "fast-check";

import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import { FUNCTION_NAMES } from "@/lib/calculator/tokenize";
import { getNumberLocale } from "@/lib/numbers/getNumberLocale";
import { NUMBER_FORMATS } from "@/lib/numbers/types";
import { LANGUAGES } from "@/lib/settings/languages";
import { normalizeLabel } from "@/lib/tape/text";

export const numberLocaleArbitrary = fc
  .tuple(fc.constantFrom(...LANGUAGES), fc.constantFrom(...NUMBER_FORMATS))
  .map(([language, numberFormat]) => getNumberLocale(language, numberFormat));

export const valueArbitrary = fc
  .tuple(
    fc.oneof(fc.integer({ min: -9999999, max: 9999999 }), fc.bigInt(-(10n ** 27n), 10n ** 27n)),
    fc.integer({ min: -30, max: 12 }),
  )
  .map(([digits, exponent]) => evaluateExpression(`${digits}E${exponent}`, "deg").value);

/** Literals have at most 12 digits, so that they are displayed without rounding. */
const literalArbitrary = fc.oneof(
  fc.nat(31).map(String),
  fc.constantFrom("2027", "12.50", "1.234", "0.025", "2E-3", "1.5E20"),
  fc.tuple(fc.nat(9999999), fc.nat(9999)).map(([integer, fraction]) => `${integer}.${fraction}`),
);

export const expressionArbitrary = fc
  .letrec((tie) => ({
    expression: fc.oneof(
      { maxDepth: 4 },
      literalArbitrary,
      fc.constantFrom("pi", "e", "2pi", "2e", "3!", "10%"),
      fc
        .tuple(tie("expression"), fc.constantFrom(..."+-*/^"), tie("expression"))
        .map((parts) => parts.join("")),
      fc
        .tuple(
          fc.constantFrom("", "-", "2", "3root", "2.5root", ...FUNCTION_NAMES),
          tie("expression"),
        )
        .map(([prefix, operand]) => `${prefix}(${operand})`),
    ),
  }))
  .expression.filter(
    (expression) =>
      expression.length <= 150 &&
      evaluateExpression(expression, "deg").ok &&
      evaluateExpression(expression, "rad").ok,
  );

const noteArbitrary = fc
  .oneof(
    fc.string({ unit: "grapheme", maxLength: 20 }),
    fc.string({ unit: fc.constantFrom(..."=+-@'\"\\,;|/ 1aé"), maxLength: 8 }),
    fc.constantFrom(
      "Total",
      "Price",
      "DEG",
      "007",
      "TRUE",
      "Jan 5",
      "'tis",
      '"big" box',
      '27" screen',
      "a: 1",
      "- milk",
    ),
  )
  .map((text) => normalizeLabel(text) || null);

export const lineArbitrary = fc
  .record({
    expression: fc.oneof(expressionArbitrary, valueArbitrary),
    note: noteArbitrary,
    excluded: fc.boolean(),
    angleUnit: fc.constantFrom("deg", "rad"),
    createdAt: fc
      .date({ min: new Date("2000-01-01"), max: new Date("2099-01-01"), noInvalidDate: true })
      .map((date) => date.toISOString()),
  })
  .map((line) => ({ ...line, result: evaluateExpression(line.expression, line.angleUnit).value }));
