import * as fc from "fast-check";

import { redoChange, undoChange } from "@/lib/state/history";
import { dispatchInput } from "@/lib/state/inputActions";
import {
  appendPastedLines,
  clearTape,
  deleteItem,
  setItemExcluded,
  setItemNote,
} from "@/lib/state/itemActions";
import { startEdit } from "@/lib/state/itemEdit";
import { computeTotals, getGrandTotal } from "@/lib/tape/totals";
import { buildItems } from "@/test/support/buildRecords";
import { dumpTables } from "@/test/support/inspectDatabase";
import { submitExpression } from "@/test/support/openFileApp";
import { seedFileApp } from "@/test/support/seedFileApp";
import { setUpDatabasePaths } from "@/test/support/temporaryDatabase";

const MAX_UNDO_COUNT = 50;
const createDatabasePath = setUpDatabasePaths();

function replaceInput(app, expression) {
  dispatchInput(app, { type: "key", key: "clear" });
  submitExpression(app, expression);
}

/** `item` is undefined on an empty tape, where the changes to an item do nothing. */
const CHANGES = {
  add: ({ app, expression }) => replaceInput(app, expression),
  edit: ({ app, item, expression }) => {
    if (!item) return;
    startEdit(app, item.id);
    replaceInput(app, expression);
  },
  note: ({ app, item, note }) => setItemNote(app, item?.id, note),
  toggle: ({ app, item }) => setItemExcluded(app, item?.id, !item?.excluded),
  delete: ({ app, item }) => deleteItem(app, item?.id),
  clear: ({ app }) => clearTape(app),
  paste: ({ app }) => appendPastedLines(app, buildItems("pasted", 4, { note: "pasta" })),
};

const stepsArbitrary = fc.array(
  fc.record({
    changeName: fc.constantFrom(...Object.keys(CHANGES)),
    itemIndex: fc.nat(),
    expression: fc.constantFrom("12.50", "1/3", "-7", "2E30", "sin(30)"),
    note: fc.constantFrom("", "milk", "Äpfel 🍎"),
  }),
  { maxLength: MAX_UNDO_COUNT, size: "max" },
);

/** Returns the count of steps that changed the tape. */
function applySteps(app, steps) {
  let changeCount = 0;
  for (const step of steps) {
    const { items } = app.tape.getState();
    CHANGES[step.changeName]({ ...step, app, item: items[step.itemIndex % items.length] });
    if (app.tape.getState().items !== items) changeCount += 1;
  }
  return changeCount;
}

async function getSnapshot({ app, databasePath }) {
  await app.writeQueue.flush();
  const { items, totals } = app.tape.getState();
  return { items, total: getGrandTotal(totals), rows: dumpTables(databasePath).items };
}

async function assertProperty(checkSteps) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const fileApp = await seedFileApp(createDatabasePath());
    await checkSteps(fileApp, steps);
    await fileApp.app.store.close();
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
}

it("stores any sequence of changes as memory holds it", async () => {
  await assertProperty(async (fileApp, steps) => {
    applySteps(fileApp.app, steps);
    const { items, total } = await getSnapshot(fileApp);
    const { activeTape } = await fileApp.app.store.loadLaunchData();
    expect(activeTape.items).toEqual(items);
    expect(getGrandTotal(computeTotals(activeTape.items, false))).toEqual(total);
  });
}, 120_000);

it("restores the tape in memory and in SQLite after as many undos as changes", async () => {
  await assertProperty(async (fileApp, steps) => {
    const expectedSnapshot = await getSnapshot(fileApp);
    const changeCount = applySteps(fileApp.app, steps);
    for (let i = 0; i < changeCount; i++) undoChange(fileApp.app);
    expect(await getSnapshot(fileApp)).toEqual(expectedSnapshot);
  });
}, 120_000);

it("restores the changed tape after as many redos as undos", async () => {
  await assertProperty(async (fileApp, steps) => {
    const changeCount = applySteps(fileApp.app, steps);
    const expectedSnapshot = await getSnapshot(fileApp);
    for (let i = 0; i < changeCount; i++) undoChange(fileApp.app);
    for (let i = 0; i < changeCount; i++) redoChange(fileApp.app);
    expect(await getSnapshot(fileApp)).toEqual(expectedSnapshot);
  });
}, 120_000);
