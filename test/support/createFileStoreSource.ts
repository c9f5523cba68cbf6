import Database from "libsql";
import { rmSync } from "node:fs";

import type { Connection, Driver, SqlValue } from "@/lib/db/connection";
import { createSqliteStoreSource } from "@/lib/db/createSqliteStoreSource";
import type { StoreSource } from "@/lib/db/Store";

function openFileConnection(databasePath: string): Connection {
  const database = new Database(databasePath);
  return {
    async execute(source, parameters = []) {
      const statement = database.prepare(source);
      if (statement.columns().length > 0) return statement.raw().all(parameters) as SqlValue[][];
      // Only `exec` finalizes a BEGIN or COMMIT that found the file locked. Left pending, it would
      // block every later COMMIT.
      if (parameters.length === 0) database.exec(source);
      else statement.run(parameters);
      return [];
    },
    isInTransaction: async () => database.inTransaction,
    async close() {
      // libsql keeps the file open, with its locks, until the statements are garbage-collected.
      if (database.inTransaction) database.exec("ROLLBACK");
      database.close();
    },
  };
}

export function createFileDriver(databasePath: string): Driver {
  return {
    openConnection: async () => openFileConnection(databasePath),
    async deleteDatabase() {
      rmSync(databasePath, { force: true });
      rmSync(`${databasePath}-journal`, { force: true });
    },
  };
}

/** Returns the production Store code on a libsql database file. */
export function createFileStoreSource(databasePath: string): StoreSource {
  return createSqliteStoreSource(createFileDriver(databasePath));
}
