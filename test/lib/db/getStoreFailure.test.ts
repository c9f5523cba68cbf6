import { getStoreFailure } from "@/lib/db/getStoreFailure";
import { buildItem } from "@/test/support/buildRecords";
import { createFileStoreSource } from "@/test/support/createFileStoreSource";
import { setUpDatabasePaths } from "@/test/support/temporaryDatabase";

const createDatabasePath = setUpDatabasePaths();

it.each([
  ["Error code 26: file is not a database", "corrupt"],
  ["Call rejected.\n→ Caused by: Error code 11: database disk image is malformed", "corrupt"],
  ["Error code 11: malformed database schema (items)", "corrupt"],
  ["Error code 13: database or disk is full", "diskFull"],
  ["Error code 5: database is locked", "locked"],
  ["Error code 6: database table is locked", "locked"],
  ["Error code 10: disk I/O error", "unknown"],
  ["Error code 14: unable to open database file", "unknown"],
])("classifies %j as %s", (message, expectedFailure) => {
  expect(getStoreFailure(new Error(message))).toBe(expectedFailure);
});

it("follows the cause chain", () => {
  const cause = new Error("inner", { cause: new Error("database is locked") });
  expect(getStoreFailure(new Error("outer", { cause }))).toBe("locked");
});

it("terminates on a circular cause chain", () => {
  const error = new Error("circular");
  error.cause = error;
  expect(getStoreFailure(error)).toBe("unknown");
});

it.each([undefined, null, 11, {}])("classifies the non-error %j as unknown", (value) => {
  expect(getStoreFailure(value)).toBe("unknown");
});

it("ignores SQLite's wording in the parameters of a failed query", async () => {
  const store = await createFileStoreSource(createDatabasePath()).openStore();
  const inserted = [buildItem("x", { note: "database disk image is malformed" })];
  const error = await store
    .applyChange({ itemSplice: { sessionId: "unknown", index: 0, removed: [], inserted } })
    .catch((error) => error);
  expect(error.message).toContain(inserted[0].note);
  expect(getStoreFailure(error)).toBe("unknown");
});
