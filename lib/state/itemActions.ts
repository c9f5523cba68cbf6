import { normalizeLabel, truncateCodePoints } from "@/lib/tape/text";
import { MAX_ITEM_COUNT, MAX_NOTE_LENGTH, type TapeItem, type TapeLine } from "@/lib/tape/types";

import { commitChange } from "./history";
import { endEdit } from "./itemEdit";
import { showSnackbar } from "./snackbar";
import type { AppState, ChangeKind } from "./types";

export function findItem(app: AppState, itemId: string): { item: TapeItem; index: number } | null {
  const { items } = app.tape.getState();
  const index = items.findIndex(({ id }) => id === itemId);
  const item = items[index];
  return item ? { item, index } : null;
}

export function getFreeItemCount(app: AppState): number {
  return MAX_ITEM_COUNT - app.tape.getState().items.length;
}

/** Appends `lines` as one undoable change. Returns false if the tape cannot take them. */
export function appendLines(
  app: AppState,
  kind: "add" | "paste",
  lines: readonly TapeLine[],
  draftExpression?: string,
): boolean {
  if (lines.length === 0 || lines.length > getFreeItemCount(app)) return false;
  const inserted = lines.map((line) => ({ ...line, id: app.createId() }));
  const splice = { index: app.tape.getState().items.length, removed: [], inserted };
  return commitChange(app, { kind, splice }, draftExpression);
}

export function appendPastedLines(app: AppState, lines: readonly TapeLine[]): void {
  if (appendLines(app, "paste", lines))
    showSnackbar(app, { type: "listAdded", count: lines.length });
}

/** Changes fields of one item. A patch that changes nothing adds no undo step. */
export function updateItem(
  app: AppState,
  kind: ChangeKind,
  itemId: string,
  patch: Partial<TapeLine>,
): void {
  const found = findItem(app, itemId);
  if (!found) return;
  const { item, index } = found;
  const fieldNames = Object.keys(patch) as (keyof TapeLine)[];
  if (fieldNames.every((name) => patch[name] === item[name])) return;
  commitChange(app, {
    kind,
    splice: { index, removed: [item], inserted: [{ ...item, ...patch }] },
  });
}

export function setItemExcluded(app: AppState, itemId: string, excluded: boolean): void {
  updateItem(app, excluded ? "exclude" : "include", itemId, { excluded });
}

/** Sets the note to the trimmed `text`. An empty text removes the note. */
export function setItemNote(app: AppState, itemId: string, text: string): void {
  const note = truncateCodePoints(normalizeLabel(text), MAX_NOTE_LENGTH).trimEnd();
  updateItem(app, "note", itemId, { note: note === "" ? null : note });
}

export function deleteItem(app: AppState, itemId: string): void {
  const found = findItem(app, itemId);
  if (!found) return;
  const splice = { index: found.index, removed: [found.item], inserted: [] };
  if (!commitChange(app, { kind: "delete", splice })) return;
  endEdit(app);
  showSnackbar(app, { type: "itemDeleted" });
}

export function clearTape(app: AppState): void {
  const { items } = app.tape.getState();
  if (items.length === 0) return;
  const splice = { index: 0, removed: items, inserted: [] };
  if (!commitChange(app, { kind: "clear", splice })) return;
  endEdit(app);
  showSnackbar(app, { type: "tapeCleared" });
}
