import type { Localization } from "@/lib/i18n/createLocalization";
import { getDayDate } from "@/lib/tape/days";
import {
  type GroupTotal,
  type RankedItem,
  computeNoteTotals,
  listDayTotals,
  subtractAmounts,
} from "@/lib/tape/summary";
import type { TotaledTape } from "@/lib/tape/totaledTape";
import type { Amount } from "@/lib/tape/totals";

export const BREAKDOWN_KINDS = ["ranked", "byNote", "byDay"] as const;
export type BreakdownKind = (typeof BREAKDOWN_KINDS)[number];

export interface BreakdownRowText {
  label: string;
  detail: string;
  /** Replaces `detail` for a screen reader. */
  spokenDetail?: string;
  isLowest?: boolean;
}

/** One bar. Its text is built when the row is drawn, since a tape can have 5,000 of them. */
export interface BreakdownEntry {
  amount: Amount;
  getText(): BreakdownRowText;
}

function describeRankedItem(
  { t, formatInlineAmount }: Localization,
  { item, lineNumber, amount }: RankedItem,
  lowest: Amount,
): BreakdownRowText {
  const label = item.note ?? t("item.line", { lineNumber });
  const difference = subtractAmounts(amount, lowest);
  if (difference.value === "0") return { label, detail: t("summary.lowest"), isLowest: true };
  return {
    label,
    detail: formatInlineAmount(difference, "+"),
    spokenDetail: t("summary.aboveLowest", { amount: formatInlineAmount(difference) }),
  };
}

export function getBreakdown(
  localization: Localization,
  tape: TotaledTape,
  ranking: readonly RankedItem[],
  kind: BreakdownKind,
): BreakdownEntry[] {
  const { t, formatDate } = localization;
  const createGroupEntry = <Key>(
    { key, total, includedCount }: GroupTotal<Key>,
    getLabel: (key: Key) => string,
  ): BreakdownEntry => ({
    amount: total,
    getText: () => ({
      label: getLabel(key),
      detail: t("tape.itemCount", { count: includedCount }),
    }),
  });

  const [lowest] = ranking;
  if (!lowest) return [];
  switch (kind) {
    case "ranked":
      return ranking.map((rankedItem) => ({
        amount: rankedItem.amount,
        getText: () => describeRankedItem(localization, rankedItem, lowest.amount),
      }));
    case "byNote":
      return computeNoteTotals(tape).map((group) =>
        createGroupEntry(group, (note) => note ?? t("summary.noNote")),
      );
    case "byDay":
      return listDayTotals(tape).map((group) =>
        createGroupEntry(group, (dayKey) => formatDate(getDayDate(dayKey), "date")),
      );
  }
}
