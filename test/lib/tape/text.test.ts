import {
  countCodePoints,
  foldSearchText,
  normalizeLabel,
  truncateCodePoints,
} from "@/lib/tape/text";

test.each([
  ["Äpfel", "apfel"],
  ["A\u0308pfel", "apfel"],
  ["МОЛОКО", "молоко"],
  ["İSTANBUL", "istanbul"],
  ["IŞIK", "isik"],
  ["ışık", "isik"],
  ["Straße", "strasse"],
  ["Łódź", "lodz"],
  ["Œufs", "oeufs"],
  ["ＭＩＬＫ", "milk"],
  ["ﾊﾟﾝ", "パン"],
  ["l’eau", "l'eau"],
  [" oat \u00a0 milk ", "oat milk"],
])("%j folds to %j", (text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});

test.each(["чай", "パン", "우유", "दूध", "50%_off"])("folding leaves %s unchanged", (text) => {
  expect(foldSearchText(text)).toBe(text);
});

test("a label is one trimmed line", () => {
  expect(normalizeLabel(" oat\r\nmilk\t1 l ")).toBe("oat milk 1 l");
});

test("a surrogate pair counts as one code point", () => {
  expect(countCodePoints("🥛a")).toBe(2);
});

test("truncation keeps surrogate pairs whole", () => {
  expect(truncateCodePoints("🥛🍞🧀", 2)).toBe("🥛🍞");
});
