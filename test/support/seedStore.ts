import { DEFAULT_SETTINGS } from "@/lib/settings/settings";

import { buildActiveSession, buildItem, buildSavedSession, buildTapeChange } from "./buildRecords";
import { MemoryStore } from "./MemoryStore";

/** Returns a timestamp in 2025, in local time. The clock of a screen test reads March 20, 12:00. */
export function getTimestamp(month, day, hour = 9) {
  return new Date(2025, month - 1, day, hour).toISOString();
}

/** A line is a canonical number, or an object with `result` and any other TapeItem fields. */
function buildTapeItems(sessionId, lines) {
  return lines.map((line, index) => {
    const fields = typeof line === "string" ? { result: line } : line;
    return buildItem(`${sessionId}-${index}`, {
      expression: fields.result,
      createdAt: getTimestamp(3, 20),
      ...fields,
      result: String(Number(fields.result)),
    });
  });
}

/**
 * Returns a MemoryStore. `lines` and `session` describe the active tape, whose id is "active".
 * Each of `savedTapes` has Session fields and `lines`, and its title as id.
 */
export async function seedStore({ lines, session, savedTapes = [], settings } = {}) {
  const store = new MemoryStore();
  for (const { lines: savedLines = ["1"], ...fields } of savedTapes) {
    const savedSession = buildSavedSession(fields.title, {
      updatedAt: getTimestamp(3, 10),
      ...fields,
    });
    await store.applyChange(
      buildTapeChange(savedSession, buildTapeItems(fields.title, savedLines)),
    );
  }
  if (lines || session) {
    const items = buildTapeItems("active", lines ?? []);
    await store.applyChange(buildTapeChange(buildActiveSession("active", session), items));
  }
  if (settings) await store.applyChange({ settings: { ...DEFAULT_SETTINGS, ...settings } });
  return store;
}

/** Delays every call of a Store method until the returned function is called. */
export function blockStoreMethod(store, methodName) {
  const method = store[methodName].bind(store);
  let unblock;
  const unblocked = new Promise((resolve) => (unblock = resolve));
  store[methodName] = (...parameters) => unblocked.then(() => method(...parameters));
  return unblock;
}

export async function loadStoredResults(store) {
  const { activeTape } = await store.loadLaunchData();
  return activeTape.items.map((item) => item.result);
}
