import { applySplice, invertSplice } from "@/lib/tape/totaledTape";
import type { ItemSplice } from "@/lib/tape/types";

import { endEdit } from "./itemEdit";
import { hideSnackbar, showSnackbar } from "./snackbar";
import type { ActiveTapeState, AppState, TapeChange } from "./types";

const MAX_UNDO_COUNT = 50;

type History = Pick<ActiveTapeState, "undoStack" | "redoStack">;

/** Applies `splice` to memory at once and queues it. Returns false while the tape is locked. */
function commitSplice(
  app: AppState,
  splice: ItemSplice,
  history: History,
  draftExpression?: string,
): boolean {
  const tape = app.tape.getState();
  if (tape.isLocked) return false;
  const session = { ...tape.session, updatedAt: app.getTimestamp() };
  app.tape.setState({ ...applySplice(tape, splice), session, ...history });
  app.writeQueue.enqueue({
    sessions: [session],
    itemSplice: { ...splice, sessionId: session.id },
    draftExpression,
  });
  return true;
}

/**
 * Makes an undoable change and returns whether it was accepted. `draftExpression` is written in
 * the same transaction, so that a restart never finds both a new line and the input it came from.
 */
export function commitChange(app: AppState, change: TapeChange, draftExpression?: string): boolean {
  const undoStack = [...app.tape.getState().undoStack, change].slice(-MAX_UNDO_COUNT);
  if (!commitSplice(app, change.splice, { undoStack, redoStack: [] }, draftExpression))
    return false;
  // A snackbar's action refers to the previous change. The offer to exclude a reused result
  // outlasts a note, because the note key adds a line and labels it in one step.
  const keepsMessage =
    change.kind === "note" && app.snackbar.getState().message?.type === "resultReused";
  if (!keepsMessage) hideSnackbar(app);
  return true;
}

export function undoChange(app: AppState): void {
  const { undoStack, redoStack } = app.tape.getState();
  const change = undoStack.at(-1);
  if (!change) return;
  const history = { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, change] };
  if (!commitSplice(app, invertSplice(change.splice), history)) return;
  endEdit(app);
  showSnackbar(app, { type: "undone", kind: change.kind });
}

export function redoChange(app: AppState): void {
  const { undoStack, redoStack } = app.tape.getState();
  const change = redoStack.at(-1);
  if (!change) return;
  const history = { undoStack: [...undoStack, change], redoStack: redoStack.slice(0, -1) };
  if (!commitSplice(app, change.splice, history)) return;
  endEdit(app);
  hideSnackbar(app);
}
