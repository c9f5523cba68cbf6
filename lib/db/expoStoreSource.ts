import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { Connection, SqlValue } from "./connection";
import { createSqliteStoreSource } from "./createSqliteStoreSource";
import type { StoreSource } from "./Store";

const DATABASE_NAME = "tallyroll.db";

async function executeStatement(
  database: SQLiteDatabase,
  source: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(source);
  let rows: SqlValue[][];
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    rows = await result.getAllAsync();
  } catch (error) {
    // Finalizing a failed statement fails too, and that error would mask this one.
    await statement.finalizeAsync().catch(() => {});
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}

async function openConnection(databaseName: string): Promise<Connection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    execute: (source, parameters = []) => executeStatement(database, source, parameters),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}

export function createExpoStoreSource(databaseName: string): StoreSource {
  return createSqliteStoreSource({
    openConnection: () => openConnection(databaseName),
    async deleteDatabase() {
      // On iOS and Android, deleting a missing file is an error. Opening creates the file.
      const database = await openDatabaseAsync(databaseName);
      await database.closeAsync();
      await deleteDatabaseAsync(databaseName);
    },
  });
}

export const expoStoreSource: StoreSource = createExpoStoreSource(DATABASE_NAME);
