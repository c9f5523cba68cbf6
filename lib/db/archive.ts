import { and, desc, eq, exists, inArray, isNotNull, min, ne, or, sql, type SQL } from "drizzle-orm";

import { foldSearchText } from "@/lib/tape/text";
import { computeTotals, type SummedLine } from "@/lib/tape/totals";
import { DEFAULT_TITLE } from "@/lib/tape/types";

import type { Database } from "./connection";
import { items, sessions } from "./schema";
import { SESSION_COLUMNS } from "./sessions";
import type { ArchiveEntry, ArchivePage, ArchiveQuery } from "./Store";

const IS_ARCHIVED = isNotNull(sessions.savedAt);

/** Unlike LIKE, `instr` has no wildcards, so `%` and `_` are text. */
function buildNoteFilter(foldedText: string): SQL {
  return sql`instr(${items.searchNote}, ${foldedText}) > 0`;
}

function buildSearchFilter(
  database: Database,
  foldedText: string,
  defaultTitleLabel: string,
): SQL | undefined {
  if (foldedText === "") return undefined;
  const matchingItems = database
    .select({ position: items.position })
    .from(items)
    .where(and(eq(items.sessionId, sessions.id), buildNoteFilter(foldedText)));
  const matchesDefaultTitle = foldSearchText(defaultTitleLabel).includes(foldedText);
  return or(
    and(ne(sessions.title, DEFAULT_TITLE), sql`instr(${sessions.searchTitle}, ${foldedText}) > 0`),
    matchesDefaultTitle ? eq(sessions.title, DEFAULT_TITLE) : undefined,
    exists(matchingItems),
  );
}

function buildCursorFilter(after: ArchiveQuery["after"]): SQL | undefined {
  if (after === null) return undefined;
  return sql`(${sessions.updatedAt}, ${sessions.id}) < (${after.updatedAt}, ${after.id})`;
}

/** Maps the rows itself, because Drizzle's row mapper takes longer than the query. */
async function selectLinesBySession(
  database: Database,
  sessionIds: string[],
): Promise<Map<string, SummedLine[]>> {
  const rows = await database
    .select({
      sessionId: items.sessionId,
      expression: items.expression,
      result: items.result,
      excluded: items.excluded,
    })
    .from(items)
    .where(inArray(items.sessionId, sessionIds))
    .values();
  const linesBySession = new Map<string, SummedLine[]>(sessionIds.map((id) => [id, []]));
  for (const [sessionId, expression, result, excluded] of rows) {
    linesBySession.get(sessionId)?.push({ expression, result, excluded: excluded === 1 });
  }
  return linesBySession;
}

async function selectMatchesBySession(
  database: Database,
  sessionIds: string[],
  foldedText: string,
): Promise<Map<string, ArchiveEntry["match"]>> {
  if (foldedText === "") return new Map();
  // With a single min() aggregate, SQLite takes the other columns from the row that has the minimum.
  const rows = await database
    .select({
      sessionId: items.sessionId,
      itemId: items.id,
      note: sql<string>`${items.note}`,
      position: min(items.position),
    })
    .from(items)
    .where(and(inArray(items.sessionId, sessionIds), buildNoteFilter(foldedText)))
    .groupBy(items.sessionId);
  return new Map(rows.map(({ sessionId, itemId, note }) => [sessionId, { itemId, note }]));
}

export async function selectArchivePage(
  database: Database,
  { searchText, defaultTitleLabel, after, limit }: ArchiveQuery,
): Promise<ArchivePage> {
  const foldedText = foldSearchText(searchText);
  const searchFilter = buildSearchFilter(database, foldedText, defaultTitleLabel);
  const rows = await database
    .select(SESSION_COLUMNS)
    .from(sessions)
    .where(and(IS_ARCHIVED, buildCursorFilter(after), searchFilter))
    .orderBy(desc(sessions.updatedAt), desc(sessions.id))
    .limit(limit + 1);

  const pageSessions = rows.slice(0, limit);
  const sessionIds = pageSessions.map((session) => session.id);
  const linesBySession = await selectLinesBySession(database, sessionIds);
  const matchesBySession = await selectMatchesBySession(database, sessionIds, foldedText);
  return {
    entries: pageSessions.map((session) => ({
      session,
      totals: computeTotals(linesBySession.get(session.id) ?? [], session.roundsToCents),
      match: matchesBySession.get(session.id) ?? null,
    })),
    hasMore: rows.length > limit,
    savedSessionCount: await database.$count(sessions, IS_ARCHIVED),
  };
}
