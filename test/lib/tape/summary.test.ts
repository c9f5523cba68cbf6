import { computeNoteTotals, computeSummary, subtractAmounts } from "@/lib/tape/summary";
import { buildTape } from "@/test/support/buildTape";

const quotes = buildTape(["1200", { expression: "5000", excluded: true }, "980.50", "1100"]);

function getLineNumbers(tape) {
  return computeSummary(tape).ranking.map(({ lineNumber }) => lineNumber);
}

test("the total and the average cover only included items", () => {
  expect(computeSummary(quotes)).toMatchObject({
    total: { value: "3280.5", minFractionDigits: 2 },
    average: { value: "1093.5", minFractionDigits: 2 },
  });
});

test("excluded items have their own sum", () => {
  expect(computeSummary(quotes).excludedSum.value).toBe("5000");
});

test("a tape with no included item has no average", () => {
  expect(computeSummary(buildTape([{ expression: "5", excluded: true }])).average).toBeNull();
});

test("the ranking ascends and keeps the tape's line numbers", () => {
  expect(getLineNumbers(quotes)).toEqual([3, 4, 1]);
});

test("the ranking orders values that are equal as doubles", () => {
  expect(getLineNumbers(buildTape(["1+2E-20", "1+1E-20", "1"]))).toEqual([3, 2, 1]);
});

test("the ranking has the rounded amounts of a tape that rounds to cents", () => {
  const { ranking } = computeSummary(buildTape(["0.347*2.99"], { roundsToCents: true }));

  expect(ranking[0].amount).toEqual({ value: "1.04", minFractionDigits: 2 });
});

test("a difference is exact and keeps the cents of either amount", () => {
  expect(
    subtractAmounts({ value: "0.3", minFractionDigits: 0 }, { value: "0.1", minFractionDigits: 2 }),
  ).toEqual({ value: "0.2", minFractionDigits: 2 });
});

test("note totals ignore case and excluded items, largest first", () => {
  const tape = buildTape([
    { expression: "2", note: "Taxi" },
    { expression: "4" },
    { expression: "3", note: "taxi" },
    { expression: "90", note: "Hotel", excluded: true },
  ]);

  expect(computeNoteTotals(tape)).toMatchObject([
    { key: "Taxi", includedCount: 2, total: { value: "5" } },
    { key: null, includedCount: 1, total: { value: "4" } },
  ]);
});
