import { readFileSync, statSync, truncateSync, writeFileSync } from "node:fs";

import { createSqliteStoreSource } from "@/lib/db/createSqliteStoreSource";
import { getStoreFailure } from "@/lib/db/getStoreFailure";
import { SCHEMA_VERSION } from "@/lib/db/prepareDatabase";
import { DEFAULT_SETTINGS } from "@/lib/settings/settings";
import {
  buildActiveSession,
  buildItems,
  buildSavedSession,
  buildTapeChange,
} from "@/test/support/buildRecords";
import { createFileDriver } from "@/test/support/createFileStoreSource";
import { FaultInjectingDriver } from "@/test/support/FaultInjectingDriver";
import { dumpTables, executeScript } from "@/test/support/inspectDatabase";
import { setUpDatabasePaths } from "@/test/support/temporaryDatabase";

const PAGE_SIZE = 4096;
const createDatabasePath = setUpDatabasePaths();
const activeTape = { session: buildActiveSession("active"), items: buildItems("active", 3) };
const settings = { ...DEFAULT_SETTINGS, theme: "dark", precision: 4 };
let databasePath;
let driver;
let source;

function overwriteBytes(start, end) {
  writeFileSync(databasePath, readFileSync(databasePath).fill(0xff, start, end));
}

function getOpenFailure() {
  return source.openStore().then(() => null, getStoreFailure);
}

async function loadLaunchData() {
  return (await source.openStore()).loadLaunchData();
}

beforeEach(async () => {
  databasePath = createDatabasePath();
  driver = new FaultInjectingDriver(databasePath);
  source = createSqliteStoreSource(driver);
  const store = await source.openStore();
  await store.applyChange({ ...buildTapeChange(activeTape.session, activeTape.items), settings });
  await store.applyChange(buildTapeChange(buildSavedSession("saved"), buildItems("saved", 500)));
  await store.close();
});

describe.each([
  ["a bad header", "corrupt", () => overwriteBytes(0, 16)],
  ["a damaged schema page", "corrupt", () => overwriteBytes(100, PAGE_SIZE)],
  ["a file truncated inside its header", "corrupt", () => truncateSync(databasePath, 50)],
  ["a file truncated between pages", "corrupt", () => truncateSync(databasePath, 5 * PAGE_SIZE)],
  [
    "a file truncated inside its last page",
    "corrupt",
    () => truncateSync(databasePath, statSync(databasePath).size - PAGE_SIZE / 2),
  ],
  [
    "a newer schema version",
    "newerSchema",
    () => executeScript(databasePath, `PRAGMA user_version = ${SCHEMA_VERSION + 1}`),
  ],
])("%s", (_name, expectedFailure, modifyFile) => {
  beforeEach(() => void modifyFile());

  it(`fails to open as ${expectedFailure}`, async () => {
    expect(await getOpenFailure()).toBe(expectedFailure);
  });

  it("leaves the file unchanged and closed", async () => {
    const originalBytes = readFileSync(databasePath);
    await getOpenFailure();
    expect(readFileSync(databasePath).equals(originalBytes)).toBe(true);
    expect(driver.openConnectionCount).toBe(0);
  });

  it("opens empty after deleteStore", async () => {
    await source.deleteStore();
    expect((await loadLaunchData()).activeTape).toBeNull();
  });
});

it("detects damage to any page at open", async () => {
  const originalBytes = readFileSync(databasePath);
  const failures = new Set();
  for (let start = PAGE_SIZE; start < originalBytes.length; start += PAGE_SIZE) {
    writeFileSync(databasePath, originalBytes);
    overwriteBytes(start, start + PAGE_SIZE);
    failures.add(await getOpenFailure());
  }
  expect([...failures]).toEqual(["corrupt"]);
});

describe("a full disk", () => {
  const largeChange = buildTapeChange(buildSavedSession("large"), buildItems("large", 200));

  beforeEach(() => driver.preventGrowth());

  it("still opens an existing database", async () => {
    expect((await loadLaunchData()).activeTape).toEqual(activeTape);
  });

  it("fails to create a database as diskFull", async () => {
    await source.deleteStore();
    expect(await getOpenFailure()).toBe("diskFull");
  });

  it("rejects a write as diskFull and stores none of it", async () => {
    const originalTables = dumpTables(databasePath);
    const store = await source.openStore();
    expect(await store.applyChange(largeChange).catch(getStoreFailure)).toBe("diskFull");
    expect(dumpTables(databasePath)).toEqual(originalTables);
  });

  it("accepts the rejected write after a session is deleted", async () => {
    const store = await source.openStore();
    await expect(store.applyChange(largeChange)).rejects.toThrow();
    await store.applyChange({ deletedSessionId: "saved" });
    await store.applyChange(largeChange);
    expect((await store.loadTape("large")).items).toHaveLength(200);
  });
});

describe("a locked file", () => {
  async function lockDatabase() {
    const connection = await createFileDriver(databasePath).openConnection();
    await connection.execute("BEGIN EXCLUSIVE");
    return () => connection.close();
  }

  it("fails to open as locked until the lock is released", async () => {
    const releaseLock = await lockDatabase();
    expect(await getOpenFailure()).toBe("locked");
    await releaseLock();
    expect((await loadLaunchData()).activeTape).toEqual(activeTape);
  });

  it("rejects a write as locked until the lock is released", async () => {
    const store = await source.openStore();
    const releaseLock = await lockDatabase();
    expect(await store.applyChange({ draftExpression: "1" }).catch(getStoreFailure)).toBe("locked");
    await releaseLock();
    await store.applyChange({ draftExpression: "1" });
    expect((await store.loadLaunchData()).draftExpression).toBe("1");
  });
});

describe("an invalid settings value", () => {
  it.each([
    ["theme = 'sepia'", "theme"],
    ["theme = NULL", "theme"],
    ["theme = x'00ff'", "theme"],
    ["precision = 13", "precision"],
    ["precision = 4.5", "precision"],
    ["haptics = 7", "haptics"],
    ["language = 'constructor'", "language"],
  ])("%s is read as the default and affects nothing else", async (assignment, name) => {
    executeScript(databasePath, `UPDATE settings SET ${assignment}`);
    expect(await loadLaunchData()).toEqual({
      settings: { ...settings, [name]: DEFAULT_SETTINGS[name] },
      draftExpression: "",
      activeTape,
    });
  });
});
