// Usage: tsx scripts/killWriter.ts [roundCount]
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { runKillRounds } from "./killWriterRounds";

const DEFAULT_ROUND_COUNT = 200;

async function runKillTest(roundCount: number): Promise<void> {
  const directory = mkdtempSync(join(tmpdir(), "tallyroll-"));
  console.log(`Writing to ${directory}, which is kept if a check fails`);
  const report = await runKillRounds(join(directory, "tallyroll.db"), roundCount);
  rmSync(directory, { recursive: true });
  console.log(
    `${roundCount} kills, ${report.hotJournalCount} of them during a commit: ` +
      `all ${report.changeCount} committed changes survived`,
  );
}

const roundCount = Number(process.argv[2] ?? DEFAULT_ROUND_COUNT);
if (!Number.isInteger(roundCount) || roundCount < 1) {
  throw new Error(`roundCount must be a positive integer, but is ${process.argv[2]}`);
}
void runKillTest(roundCount);
