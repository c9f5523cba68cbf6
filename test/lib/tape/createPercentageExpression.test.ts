import { createPercentageExpression } from "@/lib/tape/createPercentageExpression";

const createPrice = (value) => ({ value, minFractionDigits: 2 });
const createNumber = (value) => ({ value, minFractionDigits: 0 });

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
