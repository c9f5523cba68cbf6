import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createExpoStoreSource } from "@/lib/db/expoStoreSource";
import { getStoreFailure } from "@/lib/db/getStoreFailure";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const source = createExpoStoreSource("test.db");
let statement;
let database;

beforeEach(() => {
  jest.resetAllMocks();
  statement = {
    executeForRawResultAsync: () =>
      Promise.reject(new Error("Error code 26: file is not a database")),
    finalizeAsync: jest.fn(async () => {}),
  };
  database = { prepareAsync: async () => statement, closeAsync: jest.fn(async () => {}) };
  openDatabaseAsync.mockResolvedValue(database);
});

it("finalizes a failed statement and closes the database", async () => {
  await expect(source.openStore()).rejects.toThrow();
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});

it("keeps the first error when finalizing and closing fail too", async () => {
  statement.finalizeAsync.mockRejectedValue(new Error("Error code 1"));
  database.closeAsync.mockRejectedValue(new Error("Error code 5: database is locked"));
  expect(await source.openStore().catch(getStoreFailure)).toBe("corrupt");
});

it("deletes the named database while no connection is open", async () => {
  deleteDatabaseAsync.mockImplementation(async () => {
    expect(database.closeAsync).toHaveBeenCalledTimes(openDatabaseAsync.mock.calls.length);
  });
  await source.deleteStore();
  expect(deleteDatabaseAsync).toHaveBeenCalledWith("test.db");
});
