import { Decimal } from "decimal.js";
import * as fc from "fast-check";

import { formatPlainResult, formatResult } from "@/lib/numbers/formatResult";
import { getNumberLocale } from "@/lib/numbers/getNumberLocale";
import { readCases } from "@/test/support/readCases";

function createOptions(precision = "auto", minFractionDigits = 0, languageTag = "en") {
  return { numberLocale: getNumberLocale(languageTag, "auto"), precision, minFractionDigits };
}

describe("formatResult", () => {
  test.each(readCases("format.tsv"))(
    "formats $value as $expected ($languageTag, $numberFormat, precision $precision)",
    ({ value, languageTag, numberFormat, precision, minFractionDigits, expected }) => {
      const text = formatResult(value, {
        numberLocale: getNumberLocale(languageTag, numberFormat),
        precision: precision === "auto" ? precision : Number(precision),
        minFractionDigits: Number(minFractionDigits),
      });
      expect(text).toBe(expected);
    },
  );

  test.each([
    ["switches notation when Auto rounds up to 1e15", "999999999999999.999", "auto", 0, "1E15"],
    ["switches notation when 2 decimals round up to 1e15", "999999999999999.995", 2, 0, "1.00E15"],
    ["carries a rounded mantissa into the exponent", "9.9999999999999E+20", "auto", 0, "1E21"],
    ["carries into a new digit group", "999.999", 2, 0, "1,000.00"],
    ["rounds a negative half away from zero", "-0.005", 2, 0, "−0.01"],
    ["drops the sign of zero", "-0", "auto", 0, "0"],
    ["keeps the cents of zero", "0", "auto", 2, "0.00"],
    ["does not pad a mantissa to cents", "1E+21", "auto", 2, "1E21"],
    ["pads a mantissa to a fixed precision", "-2.5E-10", 4, 0, "−2.5000E−10"],
    [
      "counts digits from the first nonzero one",
      "0.0001234567890126",
      "auto",
      0,
      "0.000123456789013",
    ],
    ["returns a malformed value as it is", "1.2.3", "auto", 0, "1.2.3"],
  ])("%s", (_rule, value, precision, minFractionDigits, expected) => {
    expect(formatResult(value, createOptions(precision, minFractionDigits))).toBe(expected);
  });
});

describe("formatPlainResult", () => {
  test("has the locale's decimal separator, an ASCII minus and no grouping", () => {
    expect(formatPlainResult("-1234567.5", createOptions("auto", 2, "de"))).toBe("-1234567,50");
  });

  test("has an ASCII minus in the exponent", () => {
    expect(formatPlainResult("2.5E-10", createOptions())).toBe("2.5E-10");
  });

  test("agrees with decimal.js at every magnitude and precision", () => {
    const digits = fc.stringMatching(/^-?[1-9]\.[04599]{1,27}$/);
    const precisions = fc.oneof(fc.constant("auto"), fc.integer({ min: 2, max: 12 }));
    fc.assert(
      fc.property(
        digits,
        fc.integer({ min: -20, max: 25 }),
        precisions,
        (mantissa, exponent, precision) => {
          const value = new Decimal(`${mantissa}E${exponent}`);
          const isScientific = exponent >= 15 || exponent < -9;
          const expected = isScientific
            ? value.toSignificantDigits(precision === "auto" ? 12 : precision + 1)
            : value.toDecimalPlaces(precision === "auto" ? Math.max(2, 11 - exponent) : precision);

          const text = formatPlainResult(value.toString().toUpperCase(), createOptions(precision));
          expect(new Decimal(text).toString()).toBe(expected.toString());
        },
      ),
      { seed: 1, numRuns: 3000 },
    );
  });
});
