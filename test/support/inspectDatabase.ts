import Database from "libsql";

export type Row = Record<string, unknown>;

function withDatabase<Result>(
  databasePath: string,
  operation: (database: Database.Database) => Result,
): Result {
  const database = new Database(databasePath);
  try {
    return operation(database);
  } finally {
    database.close();
  }
}

/** Runs `script` on a connection of its own, bypassing the Store. */
export function executeScript(databasePath: string, script: string): void {
  withDatabase(databasePath, (database) => database.exec(script));
}

/** Runs `query` on a connection of its own, so that it sees only committed data. */
export function selectRows(databasePath: string, query: string): Row[] {
  return withDatabase(databasePath, (database) => database.prepare(query).all() as Row[]);
}

export function dumpTables(databasePath: string): Record<"sessions" | "items" | "settings", Row[]> {
  return {
    sessions: selectRows(databasePath, "SELECT * FROM sessions ORDER BY id"),
    items: selectRows(databasePath, "SELECT * FROM items ORDER BY session_id, position"),
    settings: selectRows(databasePath, "SELECT * FROM settings"),
  };
}

/** Each query returns a row only if its invariant is violated. */
const VIOLATION_QUERIES = {
  "integrity_check passes": "SELECT 1 FROM pragma_integrity_check WHERE integrity_check <> 'ok'",
  "exactly one session is active":
    "SELECT 1 WHERE (SELECT count(*) FROM sessions WHERE status = 'active') <> 1",
  "every other session has a saved_at":
    "SELECT 1 FROM sessions WHERE status <> 'active' AND saved_at IS NULL",
  "every item has a session":
    "SELECT 1 FROM items WHERE session_id NOT IN (SELECT id FROM sessions)",
  "positions are contiguous from 0": `
    SELECT 1 FROM (
      SELECT position, row_number() OVER (PARTITION BY session_id ORDER BY position) AS row_number
      FROM items
    ) WHERE position <> row_number - 1`,
};

export function findViolatedInvariants(databasePath: string): string[] {
  return Object.entries(VIOLATION_QUERIES)
    .filter(([, query]) => selectRows(databasePath, query).length > 0)
    .map(([invariant]) => invariant);
}
