import { type StoreApi, createStore } from "zustand/vanilla";

import type { Store, StoreChange } from "@/lib/db/Store";

export interface WriteQueue {
  /** `hasFailed` is true from a failed write until the queue is empty again. */
  status: StoreApi<{ hasFailed: boolean }>;
  /** Adds `change` at the end and starts writing, which also retries a failed entry. */
  enqueue(change: StoreChange): void;
  /** Writes the entries in order. Resolves to false if one fails; it stays at the head. */
  flush(): Promise<boolean>;
}

function isDraftOnly(change: StoreChange | undefined): boolean {
  return change?.draftExpression !== undefined && Object.keys(change).length === 1;
}

export function createWriteQueue(store: Store): WriteQueue {
  const entries: StoreChange[] = [];
  const status = createStore(() => ({ hasFailed: false }));
  let pendingFlush: Promise<boolean> | null = null;

  async function writeEntries(): Promise<boolean> {
    try {
      for (let head = entries[0]; head; head = entries[0]) {
        await store.applyChange(head);
        entries.shift();
      }
    } catch {
      // The banner reports the failure, and the entry remains for the next attempt.
    }
    pendingFlush = null;
    const hasFailed = entries.length > 0;
    status.setState({ hasFailed });
    return !hasFailed;
  }

  function flush(): Promise<boolean> {
    // Starting in a microtask keeps query building out of the caller's state update.
    pendingFlush ??= Promise.resolve().then(writeEntries);
    return pendingFlush;
  }

  function enqueue(change: StoreChange): void {
    // A newer draft supersedes a waiting one. The head may be in flight, so it is never replaced.
    if (entries.length > 1 && change.draftExpression !== undefined && isDraftOnly(entries.at(-1))) {
      entries.pop();
    }
    entries.push(change);
    void flush();
  }

  return { status, enqueue, flush };
}
