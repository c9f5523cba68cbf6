import { and, eq, ne, sql } from "drizzle-orm";

import { foldSearchText } from "@/lib/tape/text";
import type { Session } from "@/lib/tape/types";

import type { Database } from "./connection";
import { sessions } from "./schema";

export const SESSION_COLUMNS = {
  id: sessions.id,
  title: sessions.title,
  status: sessions.status,
  createdAt: sessions.createdAt,
  updatedAt: sessions.updatedAt,
  savedAt: sessions.savedAt,
  angleUnit: sessions.angleUnit,
  budget: sessions.budget,
  roundsToCents: sessions.roundsToCents,
};

/** The value is a literal so that the query planner can match it to the partial index. */
const IS_ACTIVE = sql`${sessions.status} = 'active'`;

export function selectSession(database: Database, id: string): Promise<Session | undefined> {
  return database.select(SESSION_COLUMNS).from(sessions).where(eq(sessions.id, id)).get();
}

export function selectActiveSession(database: Database): Promise<Session | undefined> {
  return database.select(SESSION_COLUMNS).from(sessions).where(IS_ACTIVE).get();
}

export async function upsertSession(database: Database, session: Session): Promise<void> {
  if (session.status === "active") {
    // A demoted session needs a `savedAt`, or the Archive would not list it.
    await database
      .update(sessions)
      .set({ status: "saved", savedAt: sql`coalesce(${sessions.savedAt}, ${sessions.updatedAt})` })
      .where(and(IS_ACTIVE, ne(sessions.id, session.id)));
  }
  // The row is updated in place: INSERT OR REPLACE would delete it and cascade to its items.
  // Assigning `id` too would make SQLite check the foreign key of each of those items.
  const { id, ...fields } = { ...session, searchTitle: foldSearchText(session.title) };
  await database
    .insert(sessions)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: sessions.id, set: fields });
}

/** The foreign key of `items` deletes the session's items. */
export async function deleteSession(database: Database, id: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, id));
}
