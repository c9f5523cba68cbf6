import { createFileStoreSource } from "./createFileStoreSource";
import { createMemoryStoreSource } from "./MemoryStore";
import { setUpDatabasePaths } from "./temporaryDatabase";

/** Defines the same tests for each Store. `context` holds a new `source` and `store` per test. */
export function describeEachStore(defineTests) {
  const createDatabasePath = setUpDatabasePaths();

  describe.each([
    ["SqliteStore", () => createFileStoreSource(createDatabasePath())],
    ["MemoryStore", () => createMemoryStoreSource()],
  ])("%s", (_name, createSource) => {
    const context = {};
    beforeEach(async () => {
      context.source = createSource();
      context.store = await context.source.openStore();
    });
    afterEach(() => context.store.close());
    defineTests(context);
  });
}
