import { groupBy } from "./groupBy";
import { type TapeTotals, computeTotals, updateTotals } from "./totals";
import type { ItemSplice, TapeLine } from "./types";

/** Totals by local calendar day, keyed by `getDayKey`. A day without items has no entry. */
export type DayTotals = ReadonlyMap<number, TapeTotals>;

/** An item keeps its day when the time zone changes, so that incremental totals stay correct. */
const dayKeyCache = new WeakMap<TapeLine, number>();

/** Returns the local date of `date` as the number YYYYMMDD. */
export function getDateKey(date: Date): number {
  return date.getFullYear() * 10_000 + (date.getMonth() + 1) * 100 + date.getDate();
}

export function getDayKey(line: TapeLine): number {
  let dayKey = dayKeyCache.get(line);
  if (dayKey === undefined) {
    dayKey = getDateKey(new Date(line.createdAt));
    dayKeyCache.set(line, dayKey);
  }
  return dayKey;
}

/** Returns local noon of the day `dayKey`. */
export function getDayDate(dayKey: number): Date {
  const year = Math.floor(dayKey / 10_000);
  return new Date(year, (Math.floor(dayKey / 100) % 100) - 1, dayKey % 100, 12);
}

export function updateDayTotals(
  dayTotals: DayTotals,
  splice: Omit<ItemSplice, "index">,
  roundsToCents: boolean,
): DayTotals {
  const removedByDay = groupBy(splice.removed, getDayKey);
  const insertedByDay = groupBy(splice.inserted, getDayKey);
  const next = new Map(dayTotals);
  for (const dayKey of new Set([...removedByDay.keys(), ...insertedByDay.keys()])) {
    const totals = updateTotals(
      dayTotals.get(dayKey) ?? computeTotals([], roundsToCents),
      { removed: removedByDay.get(dayKey) ?? [], inserted: insertedByDay.get(dayKey) ?? [] },
      roundsToCents,
    );
    if (totals.itemCount === 0) next.delete(dayKey);
    else next.set(dayKey, totals);
  }
  return next;
}
