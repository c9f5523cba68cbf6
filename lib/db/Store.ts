import type { Settings } from "@/lib/settings/settings";
import type { TapeTotals } from "@/lib/tape/totals";
import type { ItemSplice, NoteUsage, Session, Tape } from "@/lib/tape/types";

/**
 * One transaction. Its parts apply in the order of the fields. Applying a change twice in a row
 * has the effect of applying it once, because a committed write can still report an error.
 */
export interface StoreChange {
  /** Deletes this session with its items. */
  deletedSessionId?: string;
  /** Upserted in order. An active one demotes any other active session to `saved`. */
  sessions?: readonly Session[];
  /** Later items are renumbered, so positions stay contiguous from 0. */
  itemSplice?: ItemSplice & { sessionId: string };
  settings?: Settings;
  /** The serialized unfinished input. */
  draftExpression?: string;
}

export interface LaunchData {
  /** A missing or invalid stored value is replaced by its default. */
  settings: Settings;
  draftExpression: string;
  /** Null in a new database. */
  activeTape: Tape | null;
}

export interface ArchiveQuery {
  /** Matched against titles and notes. An empty string matches every saved session. */
  searchText: string;
  /** The translation of DEFAULT_TITLE, which is what the search matches in its place. */
  defaultTitleLabel: string;
  /** The last session of the previous page. */
  after: Pick<Session, "id" | "updatedAt"> | null;
  limit: number;
}

export interface ArchiveEntry {
  session: Session;
  totals: TapeTotals;
  /** The first item whose note matches `searchText`. */
  match: { itemId: string; note: string } | null;
}

export interface ArchivePage {
  /** Sessions with a `savedAt`, by `updatedAt` and then `id`, descending. */
  entries: ArchiveEntry[];
  hasMore: boolean;
  /** The count of all sessions with a `savedAt`, regardless of `searchText`. */
  savedSessionCount: number;
}

/** The app's persistent storage. Calls run one at a time, in call order. */
export interface Store {
  loadLaunchData(): Promise<LaunchData>;
  loadTape(sessionId: string): Promise<Tape | null>;
  loadArchivePage(query: ArchiveQuery): Promise<ArchivePage>;
  /** The distinct notes of the most recently written items, in no particular order. */
  loadNoteUsage(): Promise<NoteUsage[]>;
  applyChange(change: StoreChange): Promise<void>;
  close(): Promise<void>;
}

export interface StoreSource {
  /** Checks and migrates the database. It closes the connection before it rejects. */
  openStore(): Promise<Store>;
  /** Deletes all data. No Store may be open. */
  deleteStore(): Promise<void>;
}
