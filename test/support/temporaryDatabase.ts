import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/**
 * Registers Jest hooks that create and delete a temporary directory. The returned function gives a
 * new database path in it on each call.
 */
export function setUpDatabasePaths(): () => string {
  let directory: string;
  let pathCount = 0;
  beforeAll(() => {
    directory = mkdtempSync(join(tmpdir(), "tallyroll-"));
  });
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return () => join(directory, `${pathCount++}.db`);
}
