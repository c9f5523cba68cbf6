import { count, eq, inArray, sql, type SQL } from "drizzle-orm";

import { computeTotals, type TapeTotals } from "@/lib/tape/totals";

import type { Database } from "./connection";
import { items, sessions } from "./schema";

const IS_INCLUDED = eq(items.excluded, false);
/** A result of at most 12 characters converts to cents exactly, and 5,000 of them fit 64 bits. */
const IS_WHOLE_CENTS = sql`(length(${items.result}) <= 12
  and ${items.result} not glob '*[^-0-9.]*' and ${items.result} not glob '*.???*')`;

/** Sums the included whole-cent results that match `signFilter`, as a decimal string. */
function buildCentSum(signFilter: SQL): SQL<string | null> {
  return sql`sum(cast(round(${items.result} * 100) as integer))
    filter (where ${IS_INCLUDED} and ${signFilter} and ${IS_WHOLE_CENTS}) || 'E-2'`;
}

/**
 * Returns the totals of each session that has items. SQLite adds whole cents as integers, which
 * rounding to cents cannot change; `computeTotals` adds the other results and applies every rule.
 * `priceCount` is only 0 or positive, so these totals cannot be updated by a splice.
 */
export async function selectTotalsBySession(
  database: Database,
  sessionIds: string[],
): Promise<Map<string, TapeTotals>> {
  const rows = await database
    .select({
      sessionId: items.sessionId,
      roundsToCents: sessions.roundsToCents,
      itemCount: count(),
      excludedCount: sql<number>`sum(${items.excluded})`,
      expression: sql<
        string | null
      >`group_concat(${items.expression}, '+') filter (where ${IS_INCLUDED})`,
      positiveSum: buildCentSum(sql`${items.result} not glob '-*'`),
      negativeSum: buildCentSum(sql`${items.result} glob '-*'`),
      otherResults: sql<string | null>`group_concat(${items.result})
        filter (where ${IS_INCLUDED} and not ${IS_WHOLE_CENTS})`,
    })
    .from(items)
    .innerJoin(sessions, eq(sessions.id, items.sessionId))
    .where(inArray(items.sessionId, sessionIds))
    .groupBy(items.sessionId);

  return new Map(
    rows.map(({ sessionId, roundsToCents, itemCount, excludedCount, ...sums }) => {
      const results = [
        sums.positiveSum,
        sums.negativeSum,
        ...(sums.otherResults?.split(",") ?? []),
      ];
      // The first line carries all expressions, which decide whether the total shows cents.
      const lines = results
        .filter((result) => result !== null)
        .map((result, index) => ({
          expression: (index === 0 && sums.expression) || "",
          result,
          excluded: false,
        }));
      return [sessionId, { ...computeTotals(lines, roundsToCents), itemCount, excludedCount }];
    }),
  );
}
