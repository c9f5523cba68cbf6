import { getInputSegments } from "@/lib/calculator/input/getInputSegments";
import { getNumberLocale } from "@/lib/numbers/getNumberLocale";
import { drawInput, ENGLISH_OPTIONS, pressKeys } from "@/test/support/pressKeys";

test("each digit and operator is a segment between two cursor indexes", () => {
  expect(getInputSegments(pressKeys("1 2 +"), ENGLISH_OPTIONS)).toEqual([
    { text: "1", startIndex: 0, endIndex: 1, isSupplied: false },
    { text: "2", startIndex: 1, endIndex: 2, isSupplied: false },
    { text: "\u00a0+\u00a0", startIndex: 2, endIndex: 3, isSupplied: false },
  ]);
});

test.each([
  ["√ 9", true],
  ["√ 9 )", false],
  ["( 9 ) cursor:1", false],
])("after %s, isSupplied of the closing parenthesis is %s", (labels, expected) => {
  expect(getInputSegments(pressKeys(labels), ENGLISH_OPTIONS).at(-1).isSupplied).toBe(expected);
});

test.each([
  ["de", "1 2 3 4 5 6 7 . 8 9 0 1", "1.234.567,8901"],
  ["hi", "1 2 3 4 5 6 7", "12,34,567"],
  ["es", "1 2 3 4", "1234"],
  ["de", "1 0 0 2 5 cursor:1 ⌫", "0025"],
  ["en", "1 EXP − 1 2 3 4", "1E−1234"],
  ["en", "3 ʸ√x 8", "³√(8)"],
  ["en", "2 . 5 ʸ√x 8", "2.5root(8)"],
  ["en", "ʸ√x 8", "root(8)"],
  ["en", "2 π 1/x", "2π⁻¹"],
  ["de", "reuse:-1234.5:2", "(−1.234,50)"],
])("in %s, %s is drawn as %s", (languageTag, labels, expected) => {
  const options = { numberLocale: getNumberLocale(languageTag, "auto"), precision: "auto" };
  expect(drawInput(pressKeys(labels), { options })).toBe(expected);
});

test("a reused result is drawn at the display precision", () => {
  const options = { ...ENGLISH_OPTIONS, precision: 3 };
  expect(drawInput(pressKeys("reuse:0.66666666"), { options })).toBe("0.667");
});

test("a mantissa is not grouped", () => {
  expect(drawInput(pressKeys("6 0 2 2 EXP 3"))).toBe("6022E3");
});
