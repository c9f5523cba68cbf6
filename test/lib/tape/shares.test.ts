import { createPercentageExpression, splitTotal } from "@/lib/tape/shares";

const createPrice = (value) => ({ value, minFractionDigits: 2 });
const createNumber = (value) => ({ value, minFractionDigits: 0 });

test.each([
  ["10", 4, "2.5", null],
  ["10", 3, "3.33", "0.01"],
  ["0.05", 7, "0", "0.05"],
  ["-20", 3, "-6.66", "-0.02"],
])(
  "the price %s split by %i is %s with the remainder %s",
  (total, shareCount, share, remainder) => {
    expect(splitTotal(createPrice(total), shareCount)).toEqual({
      share: createPrice(share),
      remainder: remainder && createPrice(remainder),
    });
  },
);

test("a total that is not a price is divided to 28 digits", () => {
  expect(splitTotal(createNumber("2"), 3)).toEqual({
    share: createNumber("0.6666666666666666666666666667"),
    remainder: null,
  });
});

test("a total with fractions of a cent is divided without a remainder", () => {
  expect(splitTotal(createPrice("1.005"), 2)).toEqual({
    share: createPrice("0.5025"),
    remainder: null,
  });
});

test.each([
  [createPrice("15.7"), 1, "15.70*10%"],
  [createPrice("15.7"), -1, "-15.70*10%"],
  [createPrice("-15.7"), -1, "15.70*10%"],
  [createPrice("0"), -1, "0.00*10%"],
  [createPrice("1E+30"), 1, "1E+30*10%"],
  [createNumber("200"), 1, "200*10%"],
])("10 percent of %j with the sign %i is %s", (total, sign, expected) => {
  expect(createPercentageExpression(total, "10", sign)).toBe(expected);
});
