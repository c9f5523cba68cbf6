import { getBudgetStatus } from "@/lib/tape/budget";
import { getGrandTotal } from "@/lib/tape/totals";
import { buildTape } from "@/test/support/buildTape";

function getStatus(budget, lines) {
  return getBudgetStatus(budget, getGrandTotal(buildTape(lines).totals));
}

test.each([
  ["50", ["37.60"], false, "12.4"],
  ["50", ["53.10"], true, "3.1"],
  ["0.3", ["0.1", "0.2"], false, "0"],
  ["50", ["-10"], false, "60"],
  ["2", ["2/3", "2/3", "2/3"], false, "0"],
])(
  "a budget of %s with %j is exceeded: %s, by a difference of %s",
  (budget, lines, isExceeded, value) => {
    expect(getStatus(budget, lines)).toMatchObject({ isExceeded, difference: { value } });
  },
);

test.each([
  ["50", "10", 0],
  ["50.5", "10", 2],
  ["50", "10.00", 2],
])("the difference of %s and %s has %i decimals", (budget, expression, expected) => {
  expect(getStatus(budget, [expression]).difference.minFractionDigits).toBe(expected);
});

test.each([
  ["-5", 0],
  ["10", 0.25],
  ["90", 1],
])("a total of %s spends the ratio %d of 40", (expression, expected) => {
  expect(getStatus("40", [expression]).spentRatio).toBe(expected);
});
