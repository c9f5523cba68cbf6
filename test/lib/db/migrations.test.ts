import { readMigrationFiles } from "drizzle-orm/migrator";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { createSqliteStoreSource } from "@/lib/db/createSqliteStoreSource";
import MIGRATIONS from "@/lib/db/migrations/meta/statements.json";
import { prepareDatabase, SCHEMA_VERSION } from "@/lib/db/prepareDatabase";
import { buildArchiveQuery } from "@/test/support/buildRecords";
import { createFileDriver, createFileStoreSource } from "@/test/support/createFileStoreSource";
import { FaultInjectingDriver, listFaults } from "@/test/support/FaultInjectingDriver";
import { dumpTables, executeScript, selectRows } from "@/test/support/inspectDatabase";
import { setUpDatabasePaths } from "@/test/support/temporaryDatabase";

const ROOT_DIRECTORY = join(__dirname, "../../..");
const VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);
const createDatabasePath = setUpDatabasePaths();

/** Version 0 is an empty database. */
function createFixtureDatabase(version) {
  const databasePath = createDatabasePath();
  const fixturePath = join(ROOT_DIRECTORY, `test/fixtures/schemaVersion${version}.sql`);
  if (version > 0) executeScript(databasePath, readFileSync(fixturePath, "utf8"));
  return databasePath;
}

function readSchema(databasePath) {
  const [{ user_version: version }] = selectRows(databasePath, "PRAGMA user_version");
  return { version, objects: selectRows(databasePath, "SELECT sql FROM sqlite_schema ORDER BY 1") };
}

const openStore = (databasePath) => createFileStoreSource(databasePath).openStore();

it("bundles exactly the statements of the .sql files", () => {
  const files = readMigrationFiles({ migrationsFolder: join(ROOT_DIRECTORY, "lib/db/migrations") });
  expect(MIGRATIONS).toEqual(files.map(({ sql }) => sql.map((statement) => statement.trim())));
});

describe.each(VERSIONS)("a version %i database", (version) => {
  it("migrates to the schema of a new database", async () => {
    const [fixturePath, newPath] = [createFixtureDatabase(version), createDatabasePath()];
    await Promise.all([openStore(fixturePath), openStore(newPath)]);
    expect(readSchema(fixturePath)).toEqual({ ...readSchema(newPath), version: SCHEMA_VERSION });
  });

  it("keeps every stored value", async () => {
    const databasePath = createFixtureDatabase(version);
    const originalTables = dumpTables(databasePath);
    await openStore(databasePath);
    expect(dumpTables(databasePath)).toMatchObject(originalTables);
  });

  it("loads its settings, draft and active tape", async () => {
    const store = await openStore(createFixtureDatabase(version));
    const { settings, draftExpression, activeTape } = await store.loadLaunchData();
    expect(settings).toEqual({
      theme: "dark",
      accent: version >= 2 ? "teal" : "orange",
      language: "de",
      numberFormat: "comma",
      defaultAngle: "rad",
      precision: 4,
      haptics: false,
      keypadMode: "scientific",
    });
    expect(draftExpression).toBe("12+");
    expect(activeTape).toMatchObject({
      session: {
        title: "Äpfel",
        budget: version >= 2 ? "50.25" : null,
        roundsToCents: version >= 2,
      },
      items: [
        { expression: "12.50", note: "Milk", excluded: false },
        { result: "0.3333333333333333333333333333", note: null, excluded: true },
      ],
    });
  });

  it("finds its saved session by note", async () => {
    const store = await openStore(createFixtureDatabase(version));
    const { entries } = await store.loadArchivePage(buildArchiveQuery({ searchText: "ОПОРА" }));
    expect(entries).toMatchObject([{ session: { id: "saved" }, match: { itemId: "cosine" } }]);
  });
});

it.each(VERSIONS.map((version) => version - 1))(
  "recovers from a fault at each statement of opening version %i",
  async (version) => {
    const referencePath = createFixtureDatabase(version);
    const referenceDriver = new FaultInjectingDriver(referencePath);
    await createSqliteStoreSource(referenceDriver).openStore();
    const schemas = [0, ...VERSIONS].map(createFixtureDatabase).map(readSchema);

    for (const fault of listFaults(referenceDriver.statements.length)) {
      const databasePath = createFixtureDatabase(version);
      const driver = new FaultInjectingDriver(databasePath);
      driver.setFault(fault);
      await expect(createSqliteStoreSource(driver).openStore()).rejects.toThrow("disk is full");
      expect(schemas).toContainEqual(readSchema(databasePath));
      await (await openStore(databasePath)).close();
      expect(dumpTables(databasePath)).toEqual(dumpTables(referencePath));
    }
  },
  120_000,
);

describe("the prepared database", () => {
  let connection;

  beforeEach(async () => {
    connection = await createFileDriver(createFixtureDatabase(1)).openConnection();
    await prepareDatabase(connection);
  });
  afterEach(() => connection.close());

  it.each([
    ["a second active session", "UPDATE sessions SET status = 'active'", "UNIQUE"],
    ["a second settings row", "INSERT INTO settings (id) VALUES (2)", "CHECK"],
    ["an orphan item", "UPDATE items SET session_id = 'unknown'", "FOREIGN KEY"],
  ])("rejects %s", async (_name, statement, constraint) => {
    await expect(connection.execute(statement)).rejects.toMatchObject({
      message: expect.stringContaining(`${constraint} constraint failed`),
    });
  });

  // SQLite silently ignores a pragma with a misspelled name.
  it.each([
    ["journal_mode", "persist"],
    ["synchronous", 2],
    ["fullfsync", 1],
  ])("has %s = %s", async (name, expectedValue) => {
    expect(await connection.execute(`PRAGMA ${name}`)).toEqual([[expectedValue]]);
  });
});
