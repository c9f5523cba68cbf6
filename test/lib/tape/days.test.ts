import { getDateKey, getDayDate } from "@/lib/tape/days";
import { listDayTotals } from "@/lib/tape/summary";
import { applySplice } from "@/lib/tape/totaledTape";
import { buildTape } from "@/test/support/buildTape";

const BEFORE_MIDNIGHT = new Date(2024, 11, 31, 23, 59, 59).toISOString();
const MIDNIGHT = new Date(2025, 0, 1).toISOString();

const tape = buildTape([
  { expression: "5", createdAt: MIDNIGHT },
  { expression: "1.25", createdAt: BEFORE_MIDNIGHT },
  { expression: "2", createdAt: BEFORE_MIDNIGHT },
  { expression: "100", createdAt: BEFORE_MIDNIGHT, excluded: true },
]);

test("days divide at local midnight and are listed oldest first", () => {
  expect(listDayTotals(tape)).toEqual([
    { key: 20241231, includedCount: 2, total: { value: "3.25", minFractionDigits: 2 } },
    { key: 20250101, includedCount: 1, total: { value: "5", minFractionDigits: 0 } },
  ]);
});

test("removing the last item of a day removes the day", () => {
  const { dayTotals } = applySplice(tape, { index: 0, removed: [tape.items[0]], inserted: [] });

  expect([...dayTotals.keys()]).toEqual([20241231]);
});

test.each([20240229, 20241231, 20250101])("the date of day %i has that key", (dayKey) => {
  expect(getDateKey(getDayDate(dayKey))).toBe(dayKey);
});
