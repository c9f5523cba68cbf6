import { formatResult } from "@/lib/numbers/formatResult";
import { getNumberLocale } from "@/lib/numbers/getNumberLocale";
import { LANGUAGES } from "@/lib/settings/languages";

function formatSample(numberLocale, value = "1234567.5") {
  return formatResult(value, { numberLocale, precision: "auto", minFractionDigits: 0 });
}

test.each(LANGUAGES)("%s groups like Intl.NumberFormat with Latin digits", (languageTag) => {
  const formatter = new Intl.NumberFormat(languageTag, { numberingSystem: "latn" });
  const values = ["123.5", "1234.5", "12345.5", "123456789012.5"];
  const numberLocale = getNumberLocale(languageTag, "auto");
  expect(values.map((value) => formatSample(numberLocale, value))).toEqual(
    values.map((value) => formatter.format(Number(value))),
  );
});

test.each([
  ["ar-EG", "1,234,567.5"],
  ["hi-u-nu-deva", "12,34,567.5"],
])("%s, which Intl formats with other digits, has Latin digits", (languageTag, expected) => {
  expect(formatSample(getNumberLocale(languageTag, "auto"))).toBe(expected);
});

test.each([
  ["replace the language's", ",", ".", "1.234.567,5"],
  ["may group with an apostrophe", ".", "’", "1’234’567.5"],
  ["never group with a breaking space", ",", " ", "1\u00a0234\u00a0567,5"],
  ["fall back to the language's when missing", null, null, "1,234,567.5"],
  ["fall back to the language's when empty", "", "", "1,234,567.5"],
  ["do not collide with the language's group separator", ",", null, "1.234.567,5"],
  ["do not collide with each other", ".", ".", "1,234,567.5"],
  ["are Latin on an Arabic device", "٫", "٬", "1,234,567.5"],
])("device separators %s", (_rule, decimalSeparator, digitGroupingSeparator, expected) => {
  const numberLocale = getNumberLocale("en", "auto", { decimalSeparator, digitGroupingSeparator });
  expect(formatSample(numberLocale)).toBe(expected);
});

test("an explicit number format overrides device separators", () => {
  const deviceSeparators = { decimalSeparator: ".", digitGroupingSeparator: "’" };
  expect(formatSample(getNumberLocale("hi", "comma", deviceSeparators))).toBe("1.234.567,5");
});

test("equal arguments return the same object", () => {
  const deviceSeparators = { decimalSeparator: ",", digitGroupingSeparator: "." };
  expect(getNumberLocale("en", "auto", { ...deviceSeparators })).toBe(
    getNumberLocale("en", "auto", { ...deviceSeparators }),
  );
});
