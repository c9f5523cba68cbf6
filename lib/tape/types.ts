import type { AngleUnit } from "@/lib/calculator/types";

export const MAX_ITEM_COUNT = 5000;
/** Title and note lengths count code points. */
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 120;
/** The stored title of a session that the user has not named. It is translated for display. */
export const DEFAULT_TITLE = "Untitled";

export interface Session {
  id: string;
  title: string;
  status: "active" | "saved";
  createdAt: string;
  updatedAt: string;
  /** Null until the first transition to `saved`. The Archive lists every session that has one. */
  savedAt: string | null;
  angleUnit: AngleUnit;
  /** The spending limit as a canonical decimal string. */
  budget: string | null;
  /** Whether each result is rounded to two decimals before it is summed. */
  roundsToCents: boolean;
}

/** The content of one line, independent of any session. */
export interface TapeLine {
  expression: string;
  result: string;
  note: string | null;
  excluded: boolean;
  angleUnit: AngleUnit;
  createdAt: string;
}

/** An item's position is its index in `Tape.items`; the database stores it as a column. */
export interface TapeItem extends TapeLine {
  id: string;
}

export interface Tape {
  session: Session;
  items: readonly TapeItem[];
}

/**
 * Replaces the consecutive items `removed`, which start at `index`, with `inserted`. Every item
 * change has this form: an update removes and inserts items with the same id.
 */
export interface ItemSplice {
  index: number;
  removed: readonly TapeItem[];
  inserted: readonly TapeItem[];
}

export interface NoteUsage {
  note: string;
  useCount: number;
  lastUsedAt: string;
}
