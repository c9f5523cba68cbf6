import type { Connection } from "./connection";
import { StoreError } from "./getStoreFailure";
import MIGRATIONS from "./migrations/meta/statements.json";
import { runTransaction } from "./transaction";

/** `PRAGMA user_version` holds the count of applied migrations. */
export const SCHEMA_VERSION = MIGRATIONS.length;

const BUSY_TIMEOUT_MS = 1000;

const DURABILITY_PRAGMAS = [
  // The journal file keeps its disk space between transactions, so a delete can still run on a
  // full disk. Unlike WAL mode, opening and reading the database write nothing.
  "PRAGMA journal_mode = PERSIST",
  // COMMIT returns only after the data is on the storage device.
  "PRAGMA synchronous = FULL",
  // On iOS, a plain fsync leaves the data in the device's volatile cache.
  "PRAGMA fullfsync = ON",
];

async function readSchemaVersion(connection: Connection): Promise<number> {
  const [row] = await connection.execute("PRAGMA user_version");
  return Number(row?.[0]);
}

/** SQLite reports a damaged page only when it is read, and this check reads every page. */
async function checkIntegrity(connection: Connection): Promise<void> {
  const [row] = await connection.execute("PRAGMA quick_check(1)");
  if (row?.[0] !== "ok") throw new StoreError("corrupt", `quick_check failed: ${row?.[0]}`);
}

async function applyMigrations(connection: Connection, storedVersion: number): Promise<void> {
  for (const [index, statements] of MIGRATIONS.entries()) {
    const version = index + 1;
    if (version <= storedVersion) continue;
    await runTransaction(connection, async () => {
      for (const statement of statements) await connection.execute(statement);
      await connection.execute(`PRAGMA user_version = ${version}`);
    });
  }
}

/** Configures, checks and migrates the database. A newer or corrupt file is left unchanged. */
export async function prepareDatabase(connection: Connection): Promise<void> {
  await connection.execute(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  const storedVersion = await readSchemaVersion(connection);
  if (storedVersion > SCHEMA_VERSION) {
    throw new StoreError(
      "newerSchema",
      `user_version ${storedVersion} exceeds the supported version ${SCHEMA_VERSION}`,
    );
  }
  await checkIntegrity(connection);
  for (const pragma of DURABILITY_PRAGMAS) await connection.execute(pragma);

  // A migration that rebuilds `sessions` drops the old table, which would cascade to `items`.
  await connection.execute("PRAGMA foreign_keys = OFF");
  await applyMigrations(connection, storedVersion);
  await connection.execute("PRAGMA foreign_keys = ON");
}
