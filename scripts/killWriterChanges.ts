import type { StoreChange } from "@/lib/db/Store";
import {
  buildActiveSession,
  buildItem,
  buildItems,
  buildTapeChange,
} from "@/test/support/buildRecords";

const STEPS_PER_SESSION = 5;
const RETAINED_SESSION_COUNT = 3;

function createTapeChange(sessionIndex: number, stepIndex: number): StoreChange {
  const sessionId = `session${sessionIndex}`;
  const first = buildItem(`${sessionId}-first`);
  const second = buildItem(`${sessionId}-second`);
  switch (stepIndex) {
    case 0:
      return buildTapeChange(buildActiveSession(sessionId), [first, second]);
    case 1: {
      const inserted = buildItems(`${sessionId}-pasted`, 20, { note: "pasted line" });
      return { itemSplice: { sessionId, index: 2, removed: [], inserted } };
    }
    case 2: {
      const inserted = [{ ...second, excluded: true }];
      return { itemSplice: { sessionId, index: 1, removed: [second], inserted } };
    }
    case 3:
      return { itemSplice: { sessionId, index: 0, removed: [first], inserted: [] } };
    default:
      return { deletedSessionId: `session${sessionIndex - RETAINED_SESSION_COUNT}` };
  }
}

/** Returns one change of a fixed, endless sequence. Its draft is the count of applied changes. */
export function createChange(changeIndex: number): StoreChange {
  const sessionIndex = Math.floor(changeIndex / STEPS_PER_SESSION);
  return {
    ...createTapeChange(sessionIndex, changeIndex % STEPS_PER_SESSION),
    draftExpression: String(changeIndex + 1),
  };
}
