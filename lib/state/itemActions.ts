import { limitLabel } from "@/lib/tape/text";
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
  const itemEntry = findItem(app, itemId);
  if (!itemEntry) return;
  const { item, index } = itemEntry;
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

/** Excludes the items as one undoable change, which spans from the first of them to the last. */
export function excludeItems(app: AppState, itemIds: readonly string[]): void {
  const indexes = itemIds.flatMap((itemId) => findItem(app, itemId)?.index ?? []);
  if (indexes.length === 0) return;
  const index = Math.min(...indexes);
  const removed = app.tape.getState().items.slice(index, Math.max(...indexes) + 1);
  const inserted = removed.map((item) =>
    itemIds.includes(item.id) ? { ...item, excluded: true } : item,
  );
  commitChange(app, { kind: "exclude", splice: { index, removed, inserted } });
}

/** Sets the note to the trimmed `text`. An empty text removes the note. */
export function setItemNote(app: AppState, itemId: string, text: string): void {
  const note = limitLabel(text, MAX_NOTE_LENGTH);
  updateItem(app, "note", itemId, { note: note === "" ? null : note });
}

export function deleteItem(app: AppState, itemId: string): void {
  const itemEntry = findItem(app, itemId);
  if (!itemEntry) return;
  const splice = { index: itemEntry.index, removed: [itemEntry.item], inserted: [] };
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
