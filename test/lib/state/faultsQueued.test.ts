import { redoChange, undoChange } from "@/lib/state/history";
import { dispatchInput, setAngleUnit } from "@/lib/state/inputActions";
import {
  appendPastedLines,
  clearTape,
  deleteItem,
  setItemExcluded,
  setItemNote,
} from "@/lib/state/itemActions";
import { startEdit } from "@/lib/state/itemEdit";
import { deleteSession } from "@/lib/state/savedSessionActions";
import { renameActiveSession, setBudget, setRoundsToCents } from "@/lib/state/sessionActions";
import { updateSettings } from "@/lib/state/settingsActions";
import { submitInput } from "@/lib/state/submitInput";
import { buildItems, buildSavedSession, buildTapeChange } from "@/test/support/buildRecords";
import { listFaults } from "@/test/support/FaultInjectingDriver";
import { dumpTables, findViolatedInvariants } from "@/test/support/inspectDatabase";
import { getMemoryLaunchData, submitExpression } from "@/test/support/openFileApp";
import { seedFileApp } from "@/test/support/seedFileApp";
import { setUpDatabasePaths } from "@/test/support/temporaryDatabase";

const createDatabasePath = setUpDatabasePaths();

const ACTIONS = {
  "key press": ({ app }) => dispatchInput(app, { type: "key", key: "8" }),
  append: ({ app }) => submitInput(app),
  edit: ({ app, itemId }) => {
    startEdit(app, itemId);
    submitExpression(app, "4");
  },
  note: ({ app, itemId }) => setItemNote(app, itemId, "milk"),
  exclude: ({ app, itemId }) => setItemExcluded(app, itemId, true),
  delete: ({ app, itemId }) => deleteItem(app, itemId),
  clear: ({ app }) => clearTape(app),
  "pasted list": ({ app }) => appendPastedLines(app, buildItems("pasted", 3, { note: "pasta" })),
  undo: ({ app }) => undoChange(app),
  "delete, undo and redo": ({ app, itemId }) => {
    deleteItem(app, itemId);
    undoChange(app);
    redoChange(app);
  },
  rename: ({ app }) => renameActiveSession(app, "Trip"),
  budget: ({ app }) => setBudget(app, "50"),
  rounding: ({ app }) => setRoundsToCents(app, true),
  "angle unit": ({ app }) => setAngleUnit(app, "rad"),
  settings: ({ app }) => updateSettings(app, { theme: "dark" }),
};

async function runAction(action, fault) {
  const fileApp = await seedFileApp(createDatabasePath());
  fileApp.driver.setFault(fault);
  action(fileApp);
  await fileApp.app.writeQueue.flush();
  return fileApp;
}

describe.each(Object.entries(ACTIONS))("a fault at each statement of: %s", (_name, action) => {
  let reference;
  const outcomes = [];

  beforeAll(async () => {
    reference = await runAction(action, null);
    for (const fault of listFaults(reference.driver.statements.length)) {
      const { app, driver, databasePath } = await runAction(action, fault);
      const statusAfterFault = app.writeQueue.status.getState();
      driver.setFault(null);
      await app.writeQueue.flush();
      outcomes.push({ fault, app, databasePath, statusAfterFault });
    }
  }, 120_000);

  it("sets hasFailed until the retry succeeds", () => {
    for (const { fault, app, statusAfterFault } of outcomes) {
      const flags = [statusAfterFault.hasFailed, app.writeQueue.status.getState().hasFailed];
      expect([fault, flags]).toEqual([fault, [true, false]]);
    }
  });

  it("leaves the database equal to memory after the retry", async () => {
    for (const { fault, app } of outcomes) {
      expect([fault, await app.store.loadLaunchData()]).toEqual([fault, getMemoryLaunchData(app)]);
    }
  });

  it("stores the same rows as a run without the fault", () => {
    const expectedTables = dumpTables(reference.databasePath);
    for (const { fault, databasePath } of outcomes) {
      expect([fault, dumpTables(databasePath)]).toEqual([fault, expectedTables]);
    }
  });
});

it("stores every change made during an outage, in order, on the next change", async () => {
  const fileApp = await seedFileApp(createDatabasePath());
  const { app, driver, databasePath } = fileApp;
  driver.setFault({ statementIndex: 1, isExecuted: true, isPersistent: true });
  for (const action of Object.values(ACTIONS)) {
    action(fileApp);
    await app.writeQueue.flush();
  }
  driver.setFault(null);

  const recovery = new Promise((resolve) => app.writeQueue.status.subscribe(resolve));
  submitExpression(app, "5");

  expect(await recovery).toEqual({ hasFailed: false });
  expect(await app.store.loadLaunchData()).toEqual(getMemoryLaunchData(app));
  expect(findViolatedInvariants(databasePath)).toEqual([]);
});

it("recovers from a full disk when a saved session is deleted", async () => {
  const { app, driver } = await seedFileApp(createDatabasePath());
  await app.store.applyChange(buildTapeChange(buildSavedSession("old"), buildItems("old", 500)));
  driver.preventGrowth();
  appendPastedLines(app, buildItems("pasted", 200));
  expect(await app.writeQueue.flush()).toBe(false);

  expect(await deleteSession(app, "old")).toBe("done");

  expect(await app.writeQueue.flush()).toBe(true);
  expect(await app.store.loadLaunchData()).toEqual(getMemoryLaunchData(app));
});
