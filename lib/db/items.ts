import { and, count, desc, eq, gte, inArray, isNotNull, min, sql } from "drizzle-orm";

import { foldSearchText } from "@/lib/tape/text";
import type { NoteUsage, ItemSplice, TapeItem } from "@/lib/tape/types";

import type { Database } from "./connection";
import { items } from "./schema";

/** At 10 parameters per row, a statement stays far below SQLite's limit of 32,766. */
const ROWS_PER_STATEMENT = 250;
/** The count of most recently written notes that `selectNoteUsage` aggregates. */
export const RECENT_NOTE_COUNT = 1000;

function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    batches.push(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
  return batches;
}

/** Maps the rows itself, because Drizzle's row mapper takes longer than the query. */
export async function selectItems(database: Database, sessionId: string): Promise<TapeItem[]> {
  const rows = await database
    .select({
      id: items.id,
      expression: items.expression,
      result: items.result,
      note: items.note,
      excluded: items.excluded,
      angleUnit: items.angleUnit,
      createdAt: items.createdAt,
    })
    .from(items)
    .where(eq(items.sessionId, sessionId))
    .orderBy(items.position)
    .values();
  return rows.map(([id, expression, result, note, excluded, angleUnit, createdAt]) => ({
    id,
    expression,
    result,
    note,
    excluded: excluded === 1,
    angleUnit,
    createdAt,
  }));
}

export function selectNoteUsage(database: Database): Promise<NoteUsage[]> {
  // A splice inserts every item that it changes, so rowid order is write order.
  const recentItems = database
    .select({ note: items.note, createdAt: items.createdAt })
    .from(items)
    .where(isNotNull(items.note))
    .orderBy(desc(sql`rowid`))
    .limit(RECENT_NOTE_COUNT)
    .as("recent_items");
  return database
    .select({
      note: sql<string>`${recentItems.note}`,
      useCount: count(),
      lastUsedAt: sql<string>`max(${recentItems.createdAt})`,
    })
    .from(recentItems)
    .groupBy(recentItems.note)
    .all();
}

async function deleteItems(database: Database, sessionId: string, ids: string[]): Promise<void> {
  for (const batch of splitIntoBatches(ids)) {
    // The unary plus makes SQLite look the rows up by id instead of scanning the session.
    await database
      .delete(items)
      .where(and(inArray(items.id, batch), sql`+${items.sessionId} = ${sessionId}`));
  }
}

/** Renumbers the items at or after `index` so that the first of them is at `firstPosition`. */
async function renumberItems(
  database: Database,
  sessionId: string,
  index: number,
  firstPosition: number,
): Promise<void> {
  const isLaterItem = and(eq(items.sessionId, sessionId), gte(items.position, index));
  const first = await database
    .select({ position: min(items.position) })
    .from(items)
    .where(isLaterItem)
    .get();
  const offset = firstPosition - (first?.position ?? firstPosition);
  if (offset === 0) return;
  await database
    .update(items)
    .set({ position: sql`${items.position} + ${offset}` })
    .where(isLaterItem);
}

/**
 * Idempotent: the inserted ids are deleted along with the removed ones, and the renumbering offset
 * comes from the stored positions, so it is 0 when the splice has already been applied.
 */
export async function spliceItems(
  database: Database,
  { sessionId, index, removed, inserted }: ItemSplice & { sessionId: string },
): Promise<void> {
  const ids = new Set([...removed, ...inserted].map((item) => item.id));
  await deleteItems(database, sessionId, [...ids]);
  await renumberItems(database, sessionId, index, index + inserted.length);

  const rows = inserted.map((item, offset) => ({
    ...item,
    sessionId,
    position: index + offset,
    searchNote: item.note === null ? null : foldSearchText(item.note),
  }));
  for (const batch of splitIntoBatches(rows)) await database.insert(items).values(batch);
}
