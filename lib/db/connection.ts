import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

export type SqlValue = string | number | null;

/** One open SQLite connection. The caller awaits each call before it makes the next. */
export interface Connection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  execute(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}

/** A SQLite library bound to one database file. */
export interface Driver {
  openConnection(): Promise<Connection>;
  deleteDatabase(): Promise<void>;
}

export type Database = SqliteRemoteDatabase;

export function createDatabase(connection: Connection): Database {
  return drizzle(async (statement, parameters, method) => {
    const rows = await connection.execute(statement, parameters);
    // For "get", Drizzle expects the first row itself, or undefined, although its type omits that.
    return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
  });
}
