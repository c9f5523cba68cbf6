import { splitTotal } from "@/lib/tape/divideTotal";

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

test("a whole number is split into whole cents", () => {
  expect(splitTotal(createNumber("100"), 3)).toEqual({
    share: createPrice("33.33"),
    remainder: createPrice("0.01"),
  });
});

test("fractions of a cent go to the remainder", () => {
  expect(splitTotal(createPrice("56.404"), 3)).toEqual({
    share: createPrice("18.8"),
    remainder: createPrice("0.004"),
  });
});

test("a total below 1 that is not a price is divided to 28 digits", () => {
  expect(splitTotal(createNumber("0.2"), 3)).toEqual({
    share: createNumber("0.06666666666666666666666666667"),
    remainder: null,
  });
});
