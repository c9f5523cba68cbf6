import type { Connection } from "./connection";

/** SQLite rolls back by itself after some errors, and a second ROLLBACK would then fail. */
export async function rollBackOpenTransaction(connection: Connection): Promise<void> {
  if (await connection.isInTransaction()) await connection.execute("ROLLBACK");
}

/**
 * Runs `task` in a write transaction and rejects with the first error. Drizzle's own `transaction`
 * is not used because it replaces that error with the error of a failed ROLLBACK.
 */
export async function runTransaction(
  connection: Connection,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await connection.execute("BEGIN IMMEDIATE");
    await task();
    await connection.execute("COMMIT");
  } catch (error) {
    await rollBackOpenTransaction(connection).catch(() => {});
    throw error;
  }
}
