import { type DayTotals, updateDayTotals } from "./days";
import { type TapeTotals, mergeTotals, updateTotals } from "./totals";
import type { ItemSplice, Tape } from "./types";

/** A tape with its derived totals. */
export interface TotaledTape extends Tape {
  totals: TapeTotals;
  dayTotals: DayTotals;
}

export function createTotaledTape({ session, items }: Tape): TotaledTape {
  const splice = { removed: [], inserted: items };
  const dayTotals = updateDayTotals(new Map(), splice, session.roundsToCents);
  return { session, items, dayTotals, totals: mergeTotals([...dayTotals.values()]) };
}

/** Applies `splice`. The totals take time proportional to the splice, not to the tape. */
export function applySplice(tape: TotaledTape, splice: ItemSplice): TotaledTape {
  const { session, items } = tape;
  const { index, removed, inserted } = splice;
  return {
    session,
    items: items.slice(0, index).concat(inserted, items.slice(index + removed.length)),
    totals: updateTotals(tape.totals, splice, session.roundsToCents),
    dayTotals: updateDayTotals(tape.dayTotals, splice, session.roundsToCents),
  };
}

export function invertSplice({ index, removed, inserted }: ItemSplice): ItemSplice {
  return { index, removed: inserted, inserted: removed };
}
