import { localizeTypedSeparator } from "@/lib/numbers/localizeTypedSeparator";

test.each([
  ["a point typed at the end", "8", "8.", ",", "8,"],
  ["a comma typed between digits", "7125", "7,125", ".", "7.125"],
  ["an Arabic separator", "3", "3٫", ".", "3."],
])("replaces %s", (_name, previousText, nextText, decimalSeparator, expected) => {
  expect(localizeTypedSeparator(previousText, nextText, decimalSeparator)).toBe(expected);
});

test.each([
  ["a typed digit", "1.23", "1.234"],
  ["a deletion", "1.23", "1.2"],
  ["a paste", "", "1.234"],
])("keeps %s", (_name, previousText, nextText) => {
  expect(localizeTypedSeparator(previousText, nextText, ",")).toBe(nextText);
});
