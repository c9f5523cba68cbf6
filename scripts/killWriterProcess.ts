// Writes changes until it is killed, and prints the count of stored changes after each commit.
import { writeSync } from "node:fs";

import { createFileStoreSource } from "@/test/support/createFileStoreSource";

import { createChange } from "./killWriterChanges";

async function writeChanges(databasePath: string): Promise<never> {
  const store = await createFileStoreSource(databasePath).openStore();
  let changeCount = Number((await store.loadLaunchData()).draftExpression);
  while (true) {
    await store.applyChange(createChange(changeCount));
    changeCount += 1;
    // A buffered write would never be flushed, because this loop does not yield to the event loop.
    writeSync(process.stdout.fd, `${changeCount}\n`);
  }
}

const databasePath = process.argv[2];
if (!databasePath) throw new Error("The first argument must be a database path");
void writeChanges(databasePath);
