import { describeRows } from "@/test/support/parseList";

test.each(["Delta 1100-1300", "Delta $1,100-$1,300", "lunch 12.50-15.00", "call 555-1234"])(
  "the range in %j is marked",
  (text) => {
    expect(describeRows(text)).toEqual(["severalAmounts"]);
  },
);

test("a positive difference is a subtraction", () => {
  expect(describeRows("rent 100-20")).toEqual(["rent → 100-20"]);
});

test("a first line with an unreadable amount is marked, not taken for a title", () => {
  expect(describeRows("gum 50c\nmilk 3.20")).toEqual(["noAmount", "milk → 3.20"]);
});
