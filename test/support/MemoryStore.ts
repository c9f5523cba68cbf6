import { RECENT_NOTE_COUNT } from "@/lib/db/items";
import type {
  ArchiveEntry,
  ArchivePage,
  ArchiveQuery,
  LaunchData,
  Store,
  StoreChange,
  StoreSource,
} from "@/lib/db/Store";
import { DEFAULT_SETTINGS, type Settings } from "@/lib/settings/settings";
import { foldSearchText } from "@/lib/tape/text";
import { computeTotals } from "@/lib/tape/totals";
import {
  DEFAULT_TITLE,
  type NoteUsage,
  type Session,
  type Tape,
  type TapeItem,
} from "@/lib/tape/types";

type Tapes = Map<string, Tape>;
type ArchiveCursor = Pick<Session, "id" | "updatedAt">;

function isListedBefore(first: ArchiveCursor, second: ArchiveCursor): boolean {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt > second.updatedAt;
  return first.id > second.id;
}

function findMatch(tape: Tape, foldedText: string): ArchiveEntry["match"] {
  if (foldedText === "") return null;
  const item = tape.items.find(({ note }) => foldSearchText(note ?? "").includes(foldedText));
  return item?.note ? { itemId: item.id, note: item.note } : null;
}

function upsertSession(tapes: Tapes, session: Session): void {
  for (const { session: other, items } of tapes.values()) {
    if (session.status === "active" && other.status === "active") {
      const savedAt = other.savedAt ?? other.updatedAt;
      tapes.set(other.id, { session: { ...other, status: "saved", savedAt }, items });
    }
  }
  tapes.set(session.id, { session, items: tapes.get(session.id)?.items ?? [] });
}

function spliceItems(tapes: Tapes, splice: NonNullable<StoreChange["itemSplice"]>): void {
  const { sessionId, index, removed, inserted } = splice;
  const tape = tapes.get(sessionId);
  if (!tape) {
    if (inserted.length > 0) throw new Error("FOREIGN KEY constraint failed");
    return;
  }
  const ids = new Set([...removed, ...inserted].map((item) => item.id));
  const remaining = tape.items.filter((item) => !ids.has(item.id));
  const items = [...remaining.slice(0, index), ...inserted, ...remaining.slice(index)];
  tapes.set(sessionId, { ...tape, items });
}

/** An in-memory Store. Its data outlives `close`, so reusing an instance simulates a restart. */
export class MemoryStore implements Store {
  /** While this is set, `applyChange` rejects with it and changes nothing. */
  writeError: Error | null = null;
  /** While this is set, every load method rejects with it. */
  readError: Error | null = null;

  private tapes: Tapes = new Map();
  private settings: Settings = DEFAULT_SETTINGS;
  private draftExpression = "";
  private writeIndexByItem = new WeakMap<TapeItem, number>();
  private writtenItemCount = 0;

  async loadLaunchData(): Promise<LaunchData> {
    const activeTape = this.readTapes().find((tape) => tape.session.status === "active") ?? null;
    return { settings: this.settings, draftExpression: this.draftExpression, activeTape };
  }

  async loadTape(sessionId: string): Promise<Tape | null> {
    return this.readTapes().find((tape) => tape.session.id === sessionId) ?? null;
  }

  async loadArchivePage(query: ArchiveQuery): Promise<ArchivePage> {
    const { searchText, defaultTitleLabel, after, limit } = query;
    const foldedText = foldSearchText(searchText);
    const savedTapes = this.readTapes().filter((tape) => tape.session.savedAt !== null);
    const matchingTapes = savedTapes
      .filter((tape) => after === null || isListedBefore(after, tape.session))
      .filter((tape) => {
        const { title } = tape.session;
        const label = title === DEFAULT_TITLE ? defaultTitleLabel : title;
        return foldSearchText(label).includes(foldedText) || findMatch(tape, foldedText) !== null;
      })
      .sort((first, second) => (isListedBefore(first.session, second.session) ? -1 : 1));
    return {
      entries: matchingTapes.slice(0, limit).map((tape) => ({
        session: tape.session,
        totals: computeTotals(tape.items, tape.session.roundsToCents),
        match: findMatch(tape, foldedText),
      })),
      hasMore: matchingTapes.length > limit,
      savedSessionCount: savedTapes.length,
    };
  }

  async loadNoteUsage(): Promise<NoteUsage[]> {
    const getWriteIndex = (item: TapeItem): number => this.writeIndexByItem.get(item) ?? 0;
    const recentItems = this.readTapes()
      .flatMap((tape) => tape.items)
      .filter((item): item is TapeItem & { note: string } => item.note !== null)
      .sort((first, second) => getWriteIndex(second) - getWriteIndex(first))
      .slice(0, RECENT_NOTE_COUNT);
    const usageByNote = new Map<string, NoteUsage>();
    for (const { note, createdAt } of recentItems) {
      const usage = usageByNote.get(note) ?? { note, useCount: 0, lastUsedAt: createdAt };
      usage.useCount += 1;
      if (createdAt > usage.lastUsedAt) usage.lastUsedAt = createdAt;
      usageByNote.set(note, usage);
    }
    return [...usageByNote.values()];
  }

  async applyChange(change: StoreChange): Promise<void> {
    if (this.writeError) throw this.writeError;
    // The change is applied to a copy, so that a rejected one leaves no trace.
    const tapes = new Map(this.tapes);
    if (change.deletedSessionId !== undefined) tapes.delete(change.deletedSessionId);
    for (const session of change.sessions ?? []) upsertSession(tapes, session);
    if (change.itemSplice) spliceItems(tapes, change.itemSplice);

    this.tapes = tapes;
    this.settings = change.settings ?? this.settings;
    this.draftExpression = change.draftExpression ?? this.draftExpression;
    for (const item of change.itemSplice?.inserted ?? []) {
      this.writeIndexByItem.set(item, this.writtenItemCount++);
    }
  }

  async close(): Promise<void> {}

  deleteAllData(): void {
    this.tapes = new Map();
    this.settings = DEFAULT_SETTINGS;
    this.draftExpression = "";
  }

  private readTapes(): Tape[] {
    if (this.readError) throw this.readError;
    return [...this.tapes.values()];
  }
}

export function createMemoryStoreSource(store = new MemoryStore()): StoreSource {
  return {
    openStore: async () => store,
    deleteStore: async () => store.deleteAllData(),
  };
}
