import type { Driver } from "./connection";
import { prepareDatabase } from "./prepareDatabase";
import { SqliteStore } from "./SqliteStore";
import type { StoreSource } from "./Store";

export function createSqliteStoreSource(driver: Driver): StoreSource {
  return {
    async openStore() {
      const connection = await driver.openConnection();
      try {
        await prepareDatabase(connection);
      } catch (error) {
        // The first error decides which failure screen is shown, so a close error is dropped.
        await connection.close().catch(() => {});
        throw error;
      }
      return new SqliteStore(connection);
    },
    deleteStore: () => driver.deleteDatabase(),
  };
}
