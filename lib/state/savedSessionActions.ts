import type { StoreChange } from "@/lib/db/Store";

import { refreshArchive } from "./archiveActions";
import { discardActiveSession } from "./lifecycle";
import { renameActiveSession, retitleSession } from "./sessionActions";
import { showSnackbar } from "./snackbar";
import { type WriteOutcome, runLockedWrite } from "./switchSession";
import type { AppState } from "./types";

/** Writes a change to a session that is not active. It does not wait for the write queue. */
function writeDirectly(
  app: AppState,
  createChange: () => Promise<StoreChange> | StoreChange,
): Promise<WriteOutcome> {
  return runLockedWrite(app, async () => {
    await app.store.applyChange(await createChange());
    return "done";
  });
}

export async function renameSession(
  app: AppState,
  sessionId: string,
  title: string,
): Promise<WriteOutcome> {
  if (app.tape.getState().isLocked) return "ignored";
  let outcome: WriteOutcome = "done";
  if (sessionId === app.tape.getState().session.id) {
    renameActiveSession(app, title);
  } else {
    outcome = await writeDirectly(app, async () => {
      const saved = await app.store.loadTape(sessionId);
      return { sessions: saved ? [retitleSession(app, saved.session, title)] : [] };
    });
  }
  await refreshArchive(app);
  return outcome;
}

/** Deletes a session with its items. Deleting the active one opens a new empty session. */
export async function deleteSession(app: AppState, sessionId: string): Promise<WriteOutcome> {
  const outcome =
    sessionId === app.tape.getState().session.id
      ? await discardActiveSession(app)
      : await writeDirectly(app, () => ({ deletedSessionId: sessionId }));
  if (outcome === "done") showSnackbar(app, { type: "sessionDeleted" });
  // This also retries the write queue, for which the deletion may have freed space.
  await refreshArchive(app);
  return outcome;
}
