import type { AngleUnit } from "@/lib/calculator/types";
import { limitLabel } from "@/lib/tape/text";
import { createTotaledTape } from "@/lib/tape/totaledTape";
import { DEFAULT_TITLE, MAX_TITLE_LENGTH, type Session } from "@/lib/tape/types";

import type { AppState } from "./types";

/** Returns `session` with the trimmed `text` as title. An empty text gives the default title. */
export function retitleSession(app: AppState, session: Session, text: string): Session {
  const title = limitLabel(text, MAX_TITLE_LENGTH) || DEFAULT_TITLE;
  return title === session.title ? session : { ...session, title, updatedAt: app.getTimestamp() };
}

function updateSession(app: AppState, patch: Partial<Session>): void {
  const tape = app.tape.getState();
  if (tape.isLocked) return;
  const session = { ...tape.session, ...patch };
  const changesTotals = session.roundsToCents !== tape.session.roundsToCents;
  app.tape.setState(
    changesTotals ? createTotaledTape({ session, items: tape.items }) : { session },
  );
  app.writeQueue.enqueue({ sessions: [session] });
}

export function renameActiveSession(app: AppState, text: string): void {
  updateSession(app, retitleSession(app, app.tape.getState().session, text));
}

export function setSessionAngleUnit(app: AppState, angleUnit: AngleUnit): void {
  updateSession(app, { angleUnit });
}

/** `budget` is a positive canonical decimal string, or null for no limit. */
export function setBudget(app: AppState, budget: string | null): void {
  updateSession(app, { budget });
}

export function setRoundsToCents(app: AppState, roundsToCents: boolean): void {
  updateSession(app, { roundsToCents });
}
