import { StoreError } from "@/lib/db/getStoreFailure";
import type { Store, StoreSource } from "@/lib/db/Store";
import type { Settings } from "@/lib/settings/settings";
import { MAX_ITEM_COUNT, type Tape } from "@/lib/tape/types";
import { MemoryStore } from "@/test/support/MemoryStore";

import {
  ENGINEERING,
  EXPENSES,
  EXTREMES,
  GROCERIES,
  HUGE_NUMBERS,
  QUOTES,
  createLongTape,
} from "./sampleTapes";

interface Scenario {
  /** The first tape is the active one. The others are in the Archive. */
  getTapes?(): Tape[];
  /** Opening fails with this error until the data is reset. */
  openError?: Error;
  /** Breaks the store after it is filled. */
  injectFault?(store: MemoryStore): void;
}

const SAMPLES = [GROCERIES, QUOTES, EXPENSES, ENGINEERING];
const DISK_FULL_ERROR = new Error("database or disk is full");

function activateSample(tape: Tape): Scenario {
  const unsavedTape = { ...tape, session: { ...tape.session, savedAt: null } };
  return { getTapes: () => [unsavedTape, ...SAMPLES.filter((sample) => sample !== tape)] };
}

function replaceArchiveReads(store: Store, read: () => Promise<never>): void {
  store.loadArchivePage = read;
  store.loadTape = read;
}

export const SCENARIOS: Record<string, Scenario> = {
  empty: {},
  groceries: activateSample(GROCERIES),
  quotes: activateSample(QUOTES),
  expenses: activateSample(EXPENSES),
  engineering: activateSample(ENGINEERING),
  continued: { getTapes: () => SAMPLES },
  extremes: { getTapes: () => [EXTREMES, HUGE_NUMBERS, ...SAMPLES] },
  savedExtremes: { getTapes: () => [HUGE_NUMBERS, EXTREMES] },
  shortTape: { getTapes: () => [createLongTape(10)] },
  // Leaves room for the line that the benchmark appends.
  longTape: { getTapes: () => [createLongTape(MAX_ITEM_COUNT - 1)] },
  fullTape: { getTapes: () => [createLongTape(MAX_ITEM_COUNT)] },
  savedFullTape: { getTapes: () => [GROCERIES, createLongTape(MAX_ITEM_COUNT)] },
  failingWrites: {
    ...activateSample(GROCERIES),
    injectFault: (store) => {
      store.writeError = DISK_FULL_ERROR;
    },
  },
  failingReads: {
    injectFault: (store) =>
      replaceArchiveReads(store, () => Promise.reject(new Error("disk I/O error"))),
  },
  stalledReads: { injectFault: (store) => replaceArchiveReads(store, () => new Promise(() => {})) },
  renderError: {
    getTapes: () => [{ ...GROCERIES, session: { ...GROCERIES.session, budget: "not a number" } }],
  },
  corrupt: { openError: new Error("database disk image is malformed") },
  diskFull: { openError: DISK_FULL_ERROR },
  locked: { openError: new Error("database is locked") },
  newerSchema: {
    openError: new StoreError("newerSchema", "user_version is above the latest migration"),
  },
};

export function createScenarioSource(scenario: Scenario, settings: Settings): StoreSource {
  let { openError } = scenario;
  return {
    async openStore() {
      if (openError) throw openError;
      const store = new MemoryStore();
      await store.applyChange({ settings });
      for (const [index, { session, items }] of (scenario.getTapes?.() ?? []).entries()) {
        await store.applyChange({
          sessions: [{ ...session, status: index === 0 ? "active" : "saved" }],
          itemSplice: { sessionId: session.id, index: 0, removed: [], inserted: items },
        });
      }
      scenario.injectFault?.(store);
      return store;
    },
    async deleteStore() {
      openError = undefined;
    },
  };
}
