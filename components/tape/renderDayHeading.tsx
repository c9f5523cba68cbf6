import type { ReactElement } from "react";

import { getDayKey } from "@/lib/tape/days";
import type { TotaledTape } from "@/lib/tape/totaledTape";

import { DayHeading } from "./DayHeading";

/** Returns the heading above the item at `index` if it starts a day of a tape that has several. */
export function renderDayHeading(
  { items, dayTotals }: Pick<TotaledTape, "items" | "dayTotals">,
  index: number,
  width: number,
): ReactElement | null {
  const item = items[index];
  const previousItem = items[index - 1];
  if (!item || dayTotals.size < 2) return null;
  const dayKey = getDayKey(item);
  const totals = dayTotals.get(dayKey);
  if (!totals || (previousItem && getDayKey(previousItem) === dayKey)) return null;
  return <DayHeading dayKey={dayKey} totals={totals} width={width} />;
}
