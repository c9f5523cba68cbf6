import { divideAmount } from "./divideTotal";
import { groupBy } from "./groupBy";
import type { TotaledTape } from "./totaledTape";
import {
  type Amount,
  ExactDecimal,
  computeTotals,
  getCountedAmount,
  getGrandTotal,
  serializeDecimal,
} from "./totals";
import type { TapeItem } from "./types";

export interface RankedItem {
  item: TapeItem;
  lineNumber: number;
  amount: Amount;
  /** The nearest double, for ordering and bar lengths only. */
  approximateValue: number;
}

/** Statistics of the included items. `average` is null if there are none. */
export interface Summary {
  total: Amount;
  average: Amount | null;
  excludedSum: Amount;
  /** From the lowest value to the highest. */
  ranking: RankedItem[];
}

export interface GroupTotal<Key> {
  key: Key;
  includedCount: number;
  total: Amount;
}

function compareRankedItems(left: RankedItem, right: RankedItem): number {
  if (left.approximateValue !== right.approximateValue) {
    return left.approximateValue - right.approximateValue;
  }
  if (left.amount.value === right.amount.value) return 0;
  return new ExactDecimal(left.amount.value).comparedTo(right.amount.value);
}

export function computeSummary({ session, items, totals }: TotaledTape): Summary {
  const ranking: RankedItem[] = [];
  const excludedLines: TapeItem[] = [];
  items.forEach((item, index) => {
    if (item.excluded) {
      excludedLines.push({ ...item, excluded: false });
      return;
    }
    const amount = getCountedAmount(item, session.roundsToCents);
    ranking.push({ item, lineNumber: index + 1, amount, approximateValue: Number(amount.value) });
  });
  const total = getGrandTotal(totals);
  return {
    total,
    average: ranking.length > 0 ? divideAmount(total, ranking.length) : null,
    excludedSum: getGrandTotal(computeTotals(excludedLines, session.roundsToCents)),
    ranking: ranking.sort(compareRankedItems),
  };
}

export function subtractAmounts(minuend: Amount, subtrahend: Amount): Amount {
  return {
    value: serializeDecimal(ExactDecimal.sub(minuend.value, subtrahend.value)),
    minFractionDigits: Math.max(minuend.minFractionDigits, subtrahend.minFractionDigits),
  };
}

/** Totals the included items by note, largest first. Notes that differ only in case are one. */
export function computeNoteTotals({ session, items }: TotaledTape): GroupTotal<string | null>[] {
  const includedItems = items.filter((item) => !item.excluded);
  const groups = groupBy(includedItems, (item) => item.note?.toLowerCase());
  return Array.from(groups.values(), (group) => ({
    key: group[0]?.note ?? null,
    includedCount: group.length,
    total: getGrandTotal(computeTotals(group, session.roundsToCents)),
  })).sort((left, right) => Number(right.total.value) - Number(left.total.value));
}

/** Returns each day's total, keyed by `getDayKey`, oldest first. */
export function listDayTotals({ dayTotals }: TotaledTape): GroupTotal<number>[] {
  return Array.from(dayTotals, ([key, totals]) => ({
    key,
    includedCount: totals.itemCount - totals.excludedCount,
    total: getGrandTotal(totals),
  })).sort((left, right) => left.key - right.key);
}
