import type { ArchiveQuery, StoreChange } from "@/lib/db/Store";
import type { Session, TapeItem } from "@/lib/tape/types";

const TIMESTAMP = "2025-03-01T10:00:00.000Z";

export function buildActiveSession(id: string, overrides: Partial<Session> = {}): Session {
  return {
    id,
    title: "Groceries",
    status: "active",
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    savedAt: null,
    angleUnit: "deg",
    budget: null,
    roundsToCents: false,
    ...overrides,
  };
}

export function buildSavedSession(id: string, overrides: Partial<Session> = {}): Session {
  return buildActiveSession(id, { status: "saved", savedAt: TIMESTAMP, ...overrides });
}

export function buildItem(id: string, overrides: Partial<TapeItem> = {}): TapeItem {
  return {
    id,
    expression: "1.25*2",
    result: "2.5",
    note: null,
    excluded: false,
    angleUnit: "deg",
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** Returns items with the ids `${idPrefix}0`, `${idPrefix}1` and so on. */
export function buildItems(
  idPrefix: string,
  itemCount: number,
  overrides: Partial<TapeItem> = {},
): TapeItem[] {
  return Array.from({ length: itemCount }, (_, index) => buildItem(idPrefix + index, overrides));
}

/** Returns the change that stores a new session with its items. */
export function buildTapeChange(session: Session, items: readonly TapeItem[]): StoreChange {
  return {
    sessions: [session],
    itemSplice: { sessionId: session.id, index: 0, removed: [], inserted: items },
  };
}

export function buildArchiveQuery(overrides: Partial<ArchiveQuery> = {}): ArchiveQuery {
  return { searchText: "", defaultTitleLabel: "Untitled", after: null, limit: 20, ...overrides };
}
