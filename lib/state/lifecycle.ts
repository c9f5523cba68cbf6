import { serializeInput } from "@/lib/calculator/input/serializeInput";
import { EMPTY_INPUT } from "@/lib/calculator/input/types";
import type { Session, Tape, TapeLine } from "@/lib/tape/types";

import { createSession } from "./createSession";
import { retitleSession } from "./sessionActions";
import { showSnackbar } from "./snackbar";
import { type SwitchPlan, type WriteOutcome, switchSession } from "./switchSession";
import type { AppState } from "./types";

/** Returns the saved form of the current session, or null if it is empty and is to be deleted. */
function demoteSession(app: AppState, { session, items }: Tape): Session | null {
  return items.length > 0 ? { ...session, status: "saved", savedAt: app.getTimestamp() } : null;
}

function planNewTape(
  app: AppState,
  outgoing: Session | null,
  lines: readonly TapeLine[] = [],
  sessionFields: Partial<Session> = {},
): SwitchPlan {
  const session = { ...createSession(app, app.settings.getState().defaultAngle), ...sessionFields };
  const items = lines.map((line) => ({ ...line, id: app.createId() }));
  return { outgoing, incoming: { session, items }, isIncomingNew: true };
}

/** Runs a switch and confirms where the current tape went, if it was archived. */
async function switchAndConfirm(
  app: AppState,
  createPlan: (current: Tape) => Promise<SwitchPlan | null> | SwitchPlan | null,
): Promise<WriteOutcome> {
  let archivedTitle: string | undefined;
  const outcome = await switchSession(app, async (current) => {
    const plan = await createPlan(current);
    archivedTitle = plan?.outgoing?.title;
    return plan;
  });
  if (outcome === "done" && archivedTitle !== undefined) {
    showSnackbar(app, { type: "sessionSaved", title: archivedTitle });
  }
  return outcome;
}

export function startNewSession(app: AppState): Promise<WriteOutcome> {
  return switchAndConfirm(app, (current) => planNewTape(app, demoteSession(app, current)));
}

/**
 * Saves the current tape as `title` and opens a new one. At the item limit, `pendingLine` is the
 * calculation in the input, which moves to the new tape.
 */
export async function saveSession(
  app: AppState,
  title: string,
  pendingLine?: TapeLine,
): Promise<WriteOutcome> {
  const outcome = await switchAndConfirm(app, (current) => {
    const demoted = demoteSession(app, current);
    if (!demoted) return null;
    const outgoing = retitleSession(app, demoted, title);
    if (!pendingLine) return planNewTape(app, outgoing);
    const plan = planNewTape(app, outgoing, [pendingLine], { angleUnit: pendingLine.angleUnit });
    return { ...plan, draftExpression: serializeInput(EMPTY_INPUT) };
  });
  if (outcome === "done" && pendingLine)
    app.inputLine.setState({ input: EMPTY_INPUT, error: null });
  return outcome;
}

export function continueSession(app: AppState, sessionId: string): Promise<WriteOutcome> {
  return switchAndConfirm(app, async (current) => {
    if (current.session.id === sessionId) return null;
    const saved = await app.store.loadTape(sessionId);
    if (!saved) return null;
    return {
      outgoing: demoteSession(app, current),
      incoming: { session: { ...saved.session, status: "active" }, items: saved.items },
      isIncomingNew: false,
    };
  });
}

/** Opens a copy of a saved session as the active one, with every line dated today. */
export async function duplicateSession(app: AppState, sessionId: string): Promise<WriteOutcome> {
  const outcome = await switchSession(app, async (current) => {
    const source = await app.store.loadTape(sessionId);
    if (!source) return null;
    const { title, angleUnit, budget, roundsToCents } = source.session;
    const createdAt = app.getTimestamp();
    const lines = source.items.map((item) => ({ ...item, createdAt }));
    const sessionFields = { title, angleUnit, budget, roundsToCents };
    return planNewTape(app, demoteSession(app, current), lines, sessionFields);
  });
  if (outcome === "done") showSnackbar(app, { type: "sessionDuplicated" });
  return outcome;
}

/** Deletes the active session with its items and opens a new empty one. */
export function discardActiveSession(app: AppState): Promise<WriteOutcome> {
  return switchSession(app, () => planNewTape(app, null));
}
