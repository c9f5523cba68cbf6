import { describeRows } from "@/test/support/parseList";

test.each([
  ["en", "MILK 3.49\nTOTAL 3.49\nCASH 10.00\nCHANGE 6.51", "MILK → 3.49"],
  ["de", "Milch 3,49\nSumme 3,49\nGeg. BAR 10,00\nRückgeld 6,51", "Milch → 3.49"],
  ["ja", "牛乳 198円\n合計 198円\nお預り 500円\nお釣り 302円", "牛乳 → 198"],
])("%s payment lines below a total are skipped", (languageTag, text, item) => {
  expect(describeRows(text, languageTag)).toEqual([item, "total", "payment", "payment"]);
});

test("a payment word above any total is an item", () => {
  expect(describeRows("flight 300\nvisa 80")).toEqual(["flight → 300", "visa → 80"]);
});

test.each(["milk\t3.20\nbread\t2.50\n\t5.70", "3.20\n2.50\n-----\n5.70", "3.20\n2.50\n=5.70"])(
  "the unlabeled sum of %j is a total",
  (text) => {
    expect(describeRows(text).at(-1)).toBe("total");
  },
);

test("the last number of a plain column is an item even if it equals the sum", () => {
  expect(describeRows("1\n2\n3")).toEqual(["→ 1", "→ 2", "→ 3"]);
});
