import { createSqliteStoreSource } from "@/lib/db/createSqliteStoreSource";
import { getStoreFailure } from "@/lib/db/getStoreFailure";
import { DEFAULT_SETTINGS } from "@/lib/settings/settings";
import {
  buildActiveSession,
  buildItem,
  buildItems,
  buildSavedSession,
  buildTapeChange,
} from "@/test/support/buildRecords";
import { FaultInjectingDriver, listFaults } from "@/test/support/FaultInjectingDriver";
import { dumpTables, findViolatedInvariants } from "@/test/support/inspectDatabase";
import { setUpDatabasePaths } from "@/test/support/temporaryDatabase";

const createDatabasePath = setUpDatabasePaths();
const items = buildItems("item", 3);

function buildSpliceChange(index, removed, inserted) {
  return {
    sessions: [buildActiveSession("active", { updatedAt: "2026-01-01T00:00:00.000Z" })],
    itemSplice: { sessionId: "active", index, removed, inserted },
  };
}

const CHANGES = {
  append: { ...buildSpliceChange(3, [], [buildItem("new")]), draftExpression: "" },
  update: buildSpliceChange(1, [items[1]], [{ ...items[1], note: "milk" }]),
  "delete with renumbering": buildSpliceChange(0, [items[0]], []),
  "insert with renumbering": buildSpliceChange(1, [], [buildItem("new")]),
  "insert in several batches": buildSpliceChange(3, [], buildItems("new", 251)),
  clear: buildSpliceChange(0, items, []),
  "session switch": {
    sessions: [buildSavedSession("active"), buildSavedSession("saved", { status: "active" })],
  },
  "session deletion": { deletedSessionId: "saved" },
  "session replacement": {
    deletedSessionId: "active",
    ...buildTapeChange(buildActiveSession("new"), buildItems("new", 2)),
  },
  settings: { settings: { ...DEFAULT_SETTINGS, theme: "dark" }, draftExpression: "2*" },
};

async function openSeededStore() {
  const databasePath = createDatabasePath();
  const driver = new FaultInjectingDriver(databasePath);
  const store = await createSqliteStoreSource(driver).openStore();
  await store.applyChange(buildTapeChange(buildSavedSession("saved"), buildItems("saved", 2)));
  await store.applyChange(buildTapeChange(buildActiveSession("active"), items));
  driver.setFault(null);
  return { databasePath, driver, store };
}

describe.each(Object.entries(CHANGES))("a fault at each statement of: %s", (_name, change) => {
  let tablesBefore;
  let tablesAfter;
  const outcomes = [];

  beforeAll(async () => {
    const reference = await openSeededStore();
    tablesBefore = dumpTables(reference.databasePath);
    await reference.store.applyChange(change);
    tablesAfter = dumpTables(reference.databasePath);
    await reference.store.close();

    const { statements } = reference.driver;
    for (const fault of listFaults(statements.length)) {
      const { databasePath, driver, store } = await openSeededStore();
      driver.setFault(fault);
      const failure = await store.applyChange(change).catch(getStoreFailure);
      const tablesAfterFault = dumpTables(databasePath);
      driver.setFault(null);
      await store.applyChange(change);
      await store.close();
      const isCommitted = fault.isExecuted && statements[fault.statementIndex] === "COMMIT";
      outcomes.push({ fault, isCommitted, failure, tablesAfterFault, databasePath });
    }
  }, 120_000);

  it("rejects with the first error", () => {
    expect(outcomes.filter(({ failure }) => failure !== "diskFull")).toEqual([]);
  });

  it("stores all of the change or none of it", () => {
    expect(tablesAfter).not.toEqual(tablesBefore);
    for (const { fault, isCommitted, tablesAfterFault } of outcomes) {
      expect([fault, tablesAfterFault]).toEqual([fault, isCommitted ? tablesAfter : tablesBefore]);
    }
  });

  it("stores the change exactly once after a retry", () => {
    for (const { fault, databasePath } of outcomes) {
      expect([fault, dumpTables(databasePath)]).toEqual([fault, tablesAfter]);
      expect(findViolatedInvariants(databasePath)).toEqual([]);
    }
  });
});

it("does not read uncommitted rows after a failed ROLLBACK", async () => {
  const { driver, store } = await openSeededStore();
  driver.setFault({ statementIndex: 1, isExecuted: true, isPersistent: true });
  await expect(store.applyChange({ deletedSessionId: "active" })).rejects.toThrow();
  driver.setFault(null);
  expect((await store.loadTape("active")).items).toEqual(items);
});

it("finishes queued writes before it closes", async () => {
  const { databasePath, store } = await openSeededStore();
  await Promise.all([store.applyChange({ draftExpression: "1+" }), store.close()]);
  expect(dumpTables(databasePath).settings).toMatchObject([{ draft_expression: "1+" }]);
});

it("rejects a call after close", async () => {
  const { store } = await openSeededStore();
  await store.close();
  await expect(store.loadLaunchData()).rejects.toThrow("closed");
});
