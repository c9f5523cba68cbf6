import { deepStrictEqual, ok } from "node:assert";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { Store } from "@/lib/db/Store";
import { buildArchiveQuery } from "@/test/support/buildRecords";
import { createFileStoreSource } from "@/test/support/createFileStoreSource";
import { findViolatedInvariants } from "@/test/support/inspectDatabase";
import { MemoryStore } from "@/test/support/MemoryStore";

import { createChange } from "./killWriterChanges";

const MAX_KILL_DELAY_MS = 100;

export interface KillReport {
  changeCount: number;
  /** The count of kills during a COMMIT, which left a journal for SQLite to roll back. */
  hotJournalCount: number;
}

/** Starts a writer, kills it at a random time and returns its last acknowledged change count. */
async function runWriterUntilKilled(databasePath: string): Promise<number> {
  const writer = spawn(
    process.execPath,
    ["--import", "tsx", join(__dirname, "killWriterProcess.ts"), databasePath],
    { cwd: join(__dirname, ".."), stdio: ["ignore", "pipe", "inherit"] },
  );
  let output = "";
  writer.stdout.on("data", (chunk) => (output += chunk));
  writer.stdout.once("data", () => {
    setTimeout(() => writer.kill("SIGKILL"), Math.random() * MAX_KILL_DELAY_MS);
  });
  const [exitCode, signal] = await once(writer, "close");
  ok(signal === "SIGKILL", `The writer exited by itself with code ${exitCode}`);
  return Number(output.trimEnd().split("\n").at(-1));
}

/** A finished transaction zeroes the journal's header. */
function hasHotJournal(databasePath: string): boolean {
  return Boolean(readFileSync(`${databasePath}-journal`)[0]);
}

async function loadContent(store: Store): Promise<object> {
  const { entries } = await store.loadArchivePage(buildArchiveQuery());
  const savedTapes = await Promise.all(entries.map(({ session }) => store.loadTape(session.id)));
  return { ...(await store.loadLaunchData()), savedTapes };
}

/** Kills a writer `roundCount` times. Rejects if a reopened database is damaged or incomplete. */
export async function runKillRounds(databasePath: string, roundCount: number): Promise<KillReport> {
  const expectedStore = new MemoryStore();
  let changeCount = 0;
  let hotJournalCount = 0;
  for (let round = 1; round <= roundCount; round++) {
    const acknowledgedCount = await runWriterUntilKilled(databasePath);
    if (hasHotJournal(databasePath)) hotJournalCount += 1;

    const store = await createFileStoreSource(databasePath).openStore();
    const storedCount = Number((await store.loadLaunchData()).draftExpression);
    // The kill can come between a commit and its acknowledgement.
    ok(
      storedCount === acknowledgedCount || storedCount === acknowledgedCount + 1,
      `Round ${round}: ${acknowledgedCount} changes were acknowledged, ${storedCount} are stored`,
    );
    while (changeCount < storedCount) await expectedStore.applyChange(createChange(changeCount++));
    deepStrictEqual(await loadContent(store), await loadContent(expectedStore));
    deepStrictEqual(findViolatedInvariants(databasePath), []);
    await store.close();
  }
  return { changeCount, hotJournalCount };
}
