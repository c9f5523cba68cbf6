import { isPastedList } from "@/lib/transfer/parsePastedList";
import { describeRows, NOW, parseList } from "@/test/support/parseList";

test.each([
  ["milk 3.20", "milk → 3.20"],
  ["2 x 1,89 pasta", "pasta → 2*1.89"],
  ["pasta 2 @ $1.89", "pasta → 2*1.89"],
  ["pasta 2 x 1.89 = 3.78", "pasta → 2*1.89"],
  ["pasta 2 x 1.89   3.78", "pasta → 2*1.89"],
  ["ham 0.347 × 2.99 = 1.04", "ham → 1.04"],
  ["Milk - 3.20", "Milk → 3.20"],
  ["Milk – €3.20", "Milk → 3.20"],
  ["Milk-3.20", "Milk → 3.20"],
  ["3.20 - milk", "milk → 3.20"],
  ["Route 66 - 12.50", "Route 66 → 12.50"],
  ["coupon -1.00", "coupon → -1.00"],
  ["coupon: - 1.00", "coupon → -1.00"],
  ["coupon -$1.00", "coupon → -1.00"],
  ["値引き-50円", "値引き → -50"],
  ["- milk 3.20", "milk → 3.20"],
  ["• milk 3.20", "milk → 3.20"],
  ["- [x] milk 3.20", "milk → 3.20"],
  ["1. milk 3.20", "milk → 3.20"],
  ["2) milk 3", "milk → 3"],
  ["Milk: $3.20", "Milk → 3.20"],
  ["Room 101: 80", "Room 101 → 80"],
  ["7up 1.20", "7up → 1.20"],
  ["7-up 2", "7-up → 2"],
  ["Vitamin B12 8", "Vitamin B12 → 8"],
  ["eggs 12 pack 3.49", "eggs 12 pack → 3.49"],
  ["eggs 12 $3.49", "eggs 12 → 3.49"],
  ["cheese 0.25 kg 3.20", "cheese 0.25 kg → 3.20"],
  ["2% milk 3", "2% milk → 3"],
  ["milk (2) 3.20", "milk (2) → 3.20"],
  ["milk 3.20 (organic)", "milk (organic) → 3.20"],
  ["milk 3.20, organic", "milk organic → 3.20"],
  ["bread, rye 2,50", "bread, rye → 2.50"],
  ["Milk ........ 3.20", "Milk → 3.20"],
  ["Milk......3.20", "Milk → 3.20"],
  ["Milk......3,20 €", "Milk → 3.20"],
  ["Milk -> 3.20", "Milk → 3.20"],
  ["Milk . . . . 3.20", "Milk → 3.20"],
  ["apple pie 4", "apple pie → 4"],
  ["pão e leite 4", "pão e leite → 4"],
  ["HAIR GEL 4.99", "HAIR GEL → 4.99"],
  ["Disney+ 7.99", "Disney+ → 7.99"],
  ["🥛 3.20", "🥛 → 3.20"],
  ["牛乳 198円", "牛乳 → 198"],
  ["牛乳（１Ｌ）：１９８円", "牛乳（１Ｌ） → 198"],
  ["우유2,500원", "우유 → 2500"],
  ["حليب ٣٫٥٠", "حليب → 3.50"],
  ["lunch 12:30 9.50", "lunch 12:30 → 9.50"],
  ["dinner 40+15%", "dinner → 40+15%"],
  ["shirt 20 - 10%", "shirt → 20-10%"],
  ["3.20 - 2% milk", "2% milk → 3.20"],
  ["pie 3.14", "pie → 3.14"],
  ["3.14 pie", "pie → 3.14"],
  ["pizza 12,50 € 2 persons", "pizza 2 persons → 12.50"],
  ["100 - 20", "→ 100-20"],
  ["-5", "→ -5"],
  ["sin(30)", "→ sin(30)"],
])("reads %j as %s", (text, expectedRow) => {
  expect(describeRows(text)).toEqual([expectedRow]);
});

test.each([
  ["milk", "noAmount"],
  ["milk 2 l", "noAmount"],
  ["milk x2", "noAmount"],
  ["tip 10%", "noAmount"],
  ["家賃 1万2000円", "noAmount"],
  ["値引 ▲50円", "noAmount"],
  ["Auto 15 Tsd", "noAmount"],
  ["taxi 12e", "noAmount"],
  ["Eis 3 € 50", "severalAmounts"],
  ["eggs 12 EUR 3", "severalAmounts"],
  ["milk 3.20 bread 2.50", "severalAmounts"],
  ["milk: 3, bread: 2", "severalAmounts"],
  ["2x milk 3.20", "severalAmounts"],
  ["rent 100 - 20", "severalAmounts"],
  ["iPhone 15 999.00", "severalAmounts"],
  ["pasta 2 x 1.89 = 4.00", "severalAmounts"],
  ["refund (12.50)", "accountingNegative"],
  ["coupon 1.00-", "accountingNegative"],
  ["café 3€50", "invalidNumber"],
  ["12. Taxi", "noAmount"],
  ["milk 1.2.3", "invalidNumber"],
  ["share 5/0", "divisionByZero"],
  ["(1+2", "unbalancedParentheses"],
  ["2027-02-30 taxi 12", "invalidDate"],
  [`${"a".repeat(121)} 3`, "noteTooLong"],
])("refuses %j as %s", (text, errorCode) => {
  expect(describeRows(text)).toEqual([errorCode]);
});

test("numbers rows by their source line, across a BOM, CRLF and empty lines", () => {
  expect(
    parseList("\ufeff\r\nmilk 3.20\r\n \r\n1,2,3\r\n", "en", { angleUnit: "rad" }).rows,
  ).toEqual([
    {
      kind: "item",
      lineNumber: 2,
      sourceText: "milk 3.20",
      line: {
        expression: "3.20",
        result: "3.2",
        note: "milk",
        excluded: false,
        angleUnit: "rad",
        createdAt: NOW,
      },
    },
    {
      kind: "invalid",
      lineNumber: 4,
      sourceText: "1,2,3",
      errorCode: "invalidNumber",
      excerpt: "1,2,3",
    },
  ]);
});

test("reads a space as a grouping mark after a note in a locale that groups with spaces", () => {
  expect(describeRows("loyer 1 200,00", "fr")).toEqual(["loyer → 1200.00"]);
});

test("applies one number convention to the whole text", () => {
  expect(describeRows("rent 1.250\nmilk 3,20")).toEqual(["rent → 1250", "milk → 3.20"]);
});

test("refuses the minority format and the ambiguous numbers of a mixed text", () => {
  expect(describeRows("a 1,50\nb 2,50\nc 3.20\nd 1.250\nf 4")).toEqual([
    "a → 1.50",
    "b → 2.50",
    "mixedFormats",
    "mixedFormats",
    "f → 4",
  ]);
});

test("reads a dash before a number as a bullet when the list has dash bullets", () => {
  expect(describeRows("- milk 3.20\n- 2 x 1.89 pasta")).toEqual(["milk → 3.20", "pasta → 2*1.89"]);
});

test("reads a dash before a bare number as a minus in a list without bullets", () => {
  expect(describeRows("100\n- 20\n- 30")).toEqual(["→ 100", "→ -20", "→ -30"]);
});

test("refuses a dash that may be a bullet or a minus", () => {
  expect(describeRows("salary 100\n- 20 food")).toEqual(["salary → 100", "unreadable"]);
});

test.each(["Groceries", "Lisbon 2027", "Week 3", "Groceries 2027-01-15", "# Groceries"])(
  "skips the title %j",
  (title) => {
    expect(describeRows(`${title}\nmilk 3.20`)).toEqual(["title", "milk → 3.20"]);
  },
);

test("skips headings and rules, but marks another line without an amount", () => {
  expect(describeRows("Item Price\n-----\nDairy:\nmilk 3.20\nbread")).toEqual([
    "header",
    "title",
    "title",
    "milk → 3.20",
    "noAmount",
  ]);
});

test.each(
  "TOTAL,Sub-total,Total (2 items),Total EUR,Zwischensumme,Sous-total,Suma,Totale,Totaal,Razem,Итого,Ara Toplam,合計,합계,总计,總計,कुल,المجموع".split(
    ",",
  ),
)("skips the total line %j", (label) => {
  expect(describeRows(`milk 3.20\n${label}: 9.99\ntea 1`)).toEqual([
    "milk → 3.20",
    "total",
    "tea → 1",
  ]);
});

test("skips a longer label with a word for total only when it states the sum", () => {
  expect(describeRows("dim sum 12\nColgate Total 4\nMonday total 16")).toEqual([
    "dim sum → 12",
    "Colgate Total → 4",
    "total",
  ]);
});

test("marks the items beyond the capacity, counting only items", () => {
  expect(describeRows("a 1\nb\nc 2\nd 3", "en", { capacity: 2 })).toEqual([
    "a → 1",
    "noAmount",
    "c → 2",
    "tapeFull",
  ]);
});

test.each([
  ["empty", " \r\n\t\n"],
  ["textTooLong", "1".repeat(1_000_001)],
  ["textTooLong", "1\n".repeat(10_001)],
])("refuses a whole text as %s", (errorCode, text) => {
  expect(parseList(text)).toEqual({ ok: false, errorCode });
});

test.each([
  ["1\n2", true],
  ["milk\t3.20", true],
  ["milk;3,20", true],
  ["milk,3.20", true],
  ["1,234.50", false],
  ["1,2,3", false],
  ["12,- €", false],
  ["\n12.50\t\r\n", false],
  ["", false],
])("isPastedList(%j) is %s", (text, isList) => {
  expect(isPastedList(text)).toBe(isList);
});
