import * as fc from "fast-check";

import { formatExpression } from "@/lib/calculator/display/formatExpression";
import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import { formatPlainResult, formatResult } from "@/lib/numbers/formatResult";
import { getNumberLocale } from "@/lib/numbers/getNumberLocale";
import { parsePastedExpression } from "@/lib/numbers/parsePastedExpression";
import { ExactDecimal } from "@/lib/tape/totals";
import { readCases } from "@/test/support/readCases";
import {
  expressionArbitrary,
  numberLocaleArbitrary,
  valueArbitrary,
} from "@/test/support/transferArbitraries";

function parse(text, languageTag = "en") {
  return parsePastedExpression(text, getNumberLocale(languageTag, "auto"));
}

function evaluatePasted(text, numberLocale) {
  const result = parsePastedExpression(text, numberLocale);
  return result.ok ? evaluateExpression(result.expression, "deg") : result;
}

test.each(readCases("paste.tsv"))(
  "reads $text in $languageTag as $expectedValue",
  ({ text, languageTag, expectedValue }) => {
    const result = parse(text, languageTag);
    const value = result.ok ? evaluateExpression(result.expression, "deg").value : "error";
    expect(value).toBe(expectedValue);
  },
);

test.each([
  ["12.50", "en", "12.50"],
  ["007", "en", "7"],
  [".5", "en", "0.5"],
  ["5.", "en", "5"],
  ["1.234.567", "en", "1234567"],
  ["1.234 + 1.234,5", "en", "1234+1234.5"],
  ["1’234’567,5", "en", "1234567.5"],
  ["1\u202f234\u202f567.5", "de", "1234567.5"],
  ["١٬٢٣٤٫٥", "de", "1234.5"],
  ["۱۲۳", "en", "123"],
  ["१२.५०", "hi", "12.50"],
  ["𝟙𝟚", "en", "12"],
  ["（１＋２）×３＝", "ja", "(1+2)*3"],
  ["\ufeff\u200f-12.5\u200e\r\n", "ar", "-12.5"],
  ["-$5 + US$ 2", "en", "-5+2"],
  ["R$ 1.234,56", "pt-BR", "1234.56"],
  ["12,50 zł", "pl", "12.50"],
  ["1 200 руб.", "ru", "1200"],
  ["Rs.500", "hi", "500"],
  ["CHF 1'200.–", "de", "1200"],
  ["12,- €", "de", "12"],
  ["1,980円", "ja", "1980"],
  ["19.99USD", "en", "19.99"],
  ["= 42", "en", "42"],
  ["2x3·4", "en", "2*3*4"],
  ["2 ** 3", "en", "2^3"],
  ["84 : 2", "de", "84/2"],
  ["200 – 10%", "en", "200-10%"],
  ["10-4-3", "en", "10-4-3"],
  ["100/5/2", "en", "100/5/2"],
  ["2e3", "en", "2E3"],
  ["2,5E−10", "de", "2.5E-10"],
  ["6.022e23", "de", "6.022E23"],
  ["6,022E23", "en", "6.022E23"],
  ["2e − 3", "en", "2e-3"],
  ["(−5)", "en", "(-5)"],
  ["2π + 10⁻³", "en", "2pi+10^-3"],
  ["√9 + ³√(8)", "en", "sqrt(9)+3root(8)"],
  ["SIN(30) + cos⁻¹(1)", "en", "sin(30)+acos(1)"],
  ["33.3333333333… × 3", "en", "33.3333333333*3"],
  ["1/0", "en", "1/0"],
])("converts %j in %s to %s", (text, languageTag, expression) => {
  expect(parse(text, languageTag)).toEqual({ ok: true, expression });
});

test.each([
  [" \n\u200e", "empty", ""],
  ["1,2,3", "invalidNumber", "1,2,3"],
  ["5 + 12 34", "invalidNumber", "12 34"],
  ["1234 567", "invalidNumber", "1234 567"],
  ["12\n345", "invalidNumber", "12 345"],
  ["12$34", "invalidNumber", "12$34"],
  ["1,234 567", "invalidNumber", "1,234 567"],
  ["12'34", "invalidNumber", "12'34"],
  ["0x10", "invalidNumber", "0x10"],
  ["1.50 + 2,50", "mixedFormats", "2,50"],
  ["2027-01-15", "date", "2027-01-15"],
  ["15.01.2027", "date", "15.01.2027"],
  ["1/15/27", "date", "1/15/27"],
  ["03/15", "date", "03/15"],
  ["2027年1月15日", "date", "2027年1月15日"],
  ["($12.50)", "accountingNegative", "($12.50)"],
  ["12.50-", "accountingNegative", "12.50-"],
  ["12 apples", "unreadable", "apples"],
  ["12:30", "unreadable", "12:30"],
  ["5k", "unreadable", "k"],
  ["50¢", "unreadable", "¢"],
  ["10 % 3", "unreadable", "% 3"],
  ["2+2=4", "unreadable", "="],
  ["2³√(8)", "unreadable", "³"],
  ["2³!", "unreadable", "!"],
  ["(1+2", "unreadable", "(1+2"],
  ["€", "unreadable", "€"],
  ["a".repeat(100), "unreadable", `${"a".repeat(24)}…`],
])("refuses %j as %s", (text, errorCode, excerpt) => {
  expect(parse(text)).toEqual({ ok: false, errorCode, excerpt });
});

test("limits the canonical expression, not the pasted text, to 200 characters", () => {
  expect(parse(`${"1 + ".repeat(99)}11`).ok).toBe(true);
  expect(parse(`${"1 + ".repeat(99)}111`).errorCode).toBe("expressionTooLong");
});

test("refuses text above 1,000,000 characters", () => {
  expect(parse("5".padEnd(1_000_000)).ok).toBe(true);
  expect(parse("5".padEnd(1_000_001)).errorCode).toBe("textTooLong");
});

test.each([
  ["displayed", formatResult],
  ["copied", formatPlainResult],
])("a %s number pastes back as the value shown", (_, format) => {
  const precisionArbitrary = fc.oneof(fc.constant("auto"), fc.integer({ min: 2, max: 12 }));
  fc.assert(
    fc.property(
      valueArbitrary,
      numberLocaleArbitrary,
      precisionArbitrary,
      fc.constantFrom(0, 2),
      (value, numberLocale, precision, minFractionDigits) => {
        const options = { numberLocale, precision, minFractionDigits };
        const shownValue = formatPlainResult(value, {
          ...options,
          numberLocale: getNumberLocale("en", "point"),
        });
        const pasted = evaluatePasted(format(value, options), numberLocale);
        expect(pasted).toEqual({
          ok: true,
          value: new ExactDecimal(shownValue).toString().toUpperCase(),
        });
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test("a displayed expression pastes back with its value", () => {
  fc.assert(
    fc.property(expressionArbitrary, numberLocaleArbitrary, (expression, numberLocale) => {
      const pasted = evaluatePasted(formatExpression(expression, numberLocale), numberLocale);
      expect(pasted).toEqual(evaluateExpression(expression, "deg"));
    }),
    { seed: 1, numRuns: 3000 },
  );
});
