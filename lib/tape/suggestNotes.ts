import { foldSearchText } from "./text";
import type { NoteUsage } from "./types";

const RECENT_NOTE_COUNT = 3;
const MAX_SUGGESTION_COUNT = 10;

/** Returns the notes that contain `typedText`: the most recent first, then the most frequent. */
export function suggestNotes(usage: readonly NoteUsage[], typedText: string): string[] {
  const searchText = foldSearchText(typedText);
  const byRecency = usage
    .filter(({ note }) => note !== typedText.trim() && foldSearchText(note).includes(searchText))
    .sort((left, right) => Date.parse(right.lastUsedAt) - Date.parse(left.lastUsedAt));
  const byFrequency = byRecency
    .slice(RECENT_NOTE_COUNT)
    .sort((left, right) => right.useCount - left.useCount);
  return [...byRecency.slice(0, RECENT_NOTE_COUNT), ...byFrequency]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ note }) => note);
}
