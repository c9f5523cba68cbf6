import { serializeInput } from "@/lib/calculator/input/serializeInput";
import type { StoreChange } from "@/lib/db/Store";
import { createTotaledTape } from "@/lib/tape/totaledTape";
import type { Session, Tape } from "@/lib/tape/types";

import { endEdit } from "./itemEdit";
import { hideSnackbar, showSnackbar } from "./snackbar";
import type { AppState } from "./types";

/** "ignored" means that there was nothing to do, as on the second tap of a double tap. */
export type WriteOutcome = "done" | "ignored" | "failed";

export interface SwitchPlan {
  /** The current session in its saved form, or null to delete it with its items. */
  outgoing: Session | null;
  incoming: Tape;
  /** Whether `incoming` is absent from the database. */
  isIncomingNew: boolean;
  draftExpression?: string;
}

function createItemInsertion({ session, items }: Tape): StoreChange["itemSplice"] {
  return { sessionId: session.id, index: 0, removed: [], inserted: items };
}

async function writeSwitch(app: AppState, current: Tape, plan: SwitchPlan): Promise<void> {
  const { outgoing, incoming, isIncomingNew, draftExpression } = plan;
  try {
    await app.store.applyChange({
      deletedSessionId: outgoing ? undefined : current.session.id,
      sessions: outgoing ? [outgoing, incoming.session] : [incoming.session],
      itemSplice: isIncomingNew ? createItemInsertion(incoming) : undefined,
      draftExpression,
    });
  } catch (error) {
    // The transaction may have committed despite the error. This entry restores the current tape
    // in that case, and changes nothing otherwise.
    const { input, edit } = app.inputLine.getState();
    app.writeQueue.enqueue({
      deletedSessionId: isIncomingNew ? incoming.session.id : undefined,
      sessions: [current.session],
      itemSplice: outgoing ? undefined : createItemInsertion(current),
      draftExpression: serializeInput(edit?.suspendedInput ?? input),
    });
    throw error;
  }
}

/** Runs one lifecycle step while the tape is locked, and reports its failure in a snackbar. */
export async function runLockedWrite(
  app: AppState,
  write: () => Promise<WriteOutcome>,
): Promise<WriteOutcome> {
  if (app.tape.getState().isLocked) return "ignored";
  app.tape.setState({ isLocked: true });
  try {
    return await write();
  } catch {
    showSnackbar(app, { type: "saveFailed" });
    return "failed";
  } finally {
    app.tape.setState({ isLocked: false });
  }
}

/**
 * Drains the write queue, then replaces the active session in one transaction. `createPlan`
 * returns null to cancel. After any failure the current tape stays open.
 */
export function switchSession(
  app: AppState,
  createPlan: (current: Tape) => Promise<SwitchPlan | null> | SwitchPlan | null,
): Promise<WriteOutcome> {
  return runLockedWrite(app, async () => {
    if (!(await app.writeQueue.flush())) throw new Error("The write queue has a failed entry");
    const current = app.tape.getState();
    const plan = await createPlan(current);
    if (!plan) return "ignored";
    await writeSwitch(app, current, plan);
    endEdit(app);
    hideSnackbar(app);
    app.tape.setState({ ...createTotaledTape(plan.incoming), undoStack: [], redoStack: [] });
    return "done";
  });
}
