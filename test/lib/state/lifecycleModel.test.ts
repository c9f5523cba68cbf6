import * as fc from "fast-check";

import { clearTape, deleteItem } from "@/lib/state/itemActions";
import {
  continueSession,
  duplicateSession,
  saveSession,
  startNewSession,
} from "@/lib/state/lifecycle";
import { deleteSession, renameSession } from "@/lib/state/savedSessionActions";
import { DEFAULT_TITLE } from "@/lib/tape/types";
import { buildArchiveQuery, buildItem } from "@/test/support/buildRecords";
import { findViolatedInvariants, selectRows } from "@/test/support/inspectDatabase";
import { getMemoryLaunchData, openFileApp, submitExpression } from "@/test/support/openFileApp";
import { setUpDatabasePaths } from "@/test/support/temporaryDatabase";

const MAX_STEP_COUNT = 30;
const createDatabasePath = setUpDatabasePaths();

/** A model tape gets its `id` from the app once it has become active. */
function createModelTape(title = DEFAULT_TITLE, results = []) {
  return { id: null, title, results: [...results], isArchived: false };
}

function removeTape(model, tape) {
  model.tapes = model.tapes.filter((other) => other !== tape);
}

function activateTape(model, tape) {
  if (model.active.results.length > 0) model.active.isArchived = true;
  else removeTape(model, model.active);
  if (!model.tapes.includes(tape)) model.tapes.push(tape);
  model.active = tape;
}

function saveActiveTape(model, title, nextResults) {
  if (model.active.results.length === 0) return;
  model.active.title = title;
  activateTape(model, createModelTape(DEFAULT_TITLE, nextResults));
}

/** `run` acts on the app and `update` on the model. `target` is one of the model's tapes. */
const COMMANDS = {
  append: {
    run: ({ app, digit }) => submitExpression(app, digit),
    update: ({ model, digit }) => model.active.results.push(digit),
  },
  deleteFirstItem: {
    run: ({ app }) => deleteItem(app, app.tape.getState().items[0]?.id),
    update: ({ model }) => model.active.results.shift(),
  },
  clear: {
    run: ({ app }) => clearTape(app),
    update: ({ model }) => (model.active.results = []),
  },
  startNew: {
    run: ({ app }) => startNewSession(app),
    update: ({ model }) => activateTape(model, createModelTape()),
  },
  save: {
    run: ({ app, title }) => saveSession(app, title),
    update: ({ model, title }) => saveActiveTape(model, title, []),
  },
  saveWithPendingLine: {
    run: ({ app, title, digit }) => saveSession(app, title, buildItem("", { result: digit })),
    update: ({ model, title, digit }) => saveActiveTape(model, title, [digit]),
  },
  continue: {
    run: ({ app, target }) => continueSession(app, target.id),
    update: ({ model, target }) => target !== model.active && activateTape(model, target),
  },
  duplicate: {
    run: ({ app, target }) => duplicateSession(app, target.id),
    update: ({ model, target }) =>
      activateTape(model, createModelTape(target.title, target.results)),
  },
  rename: {
    run: ({ app, target, title }) => renameSession(app, target.id, title),
    update: ({ target, title }) => (target.title = title),
  },
  delete: {
    run: ({ app, target }) => deleteSession(app, target.id),
    update: ({ model, target }) => {
      removeTape(model, target);
      if (target === model.active) activateTape(model, createModelTape());
    },
  },
  restart: {
    run: async ({ app, fileApp }) => {
      await app.store.close();
      const { createId, getTimestamp } = app;
      Object.assign(fileApp, await openFileApp(fileApp.databasePath, { createId, getTimestamp }));
    },
    update: () => {},
  },
};

const faultArbitrary = fc.record({
  statementIndex: fc.nat(8),
  isExecuted: fc.boolean(),
  isPersistent: fc.boolean(),
});

function createStepsArbitrary(fault) {
  const step = fc.record({
    commandName: fc.oneof(
      { arbitrary: fc.constant("append"), weight: 1 },
      { arbitrary: fc.constantFrom(...Object.keys(COMMANDS)), weight: 2 },
    ),
    targetIndex: fc.nat(),
    title: fc.constantFrom("Quotes", "Trip", "Äpfel"),
    digit: fc.constantFrom(..."123456789"),
    fault,
  });
  return fc.array(step, { maxLength: MAX_STEP_COUNT, size: "max" });
}

/** Runs one command with its fault. If the command fails, it is repeated after recovery. */
async function runStep(fileApp, model, step) {
  const { app, driver } = fileApp;
  const { run, update } = COMMANDS[step.commandName];
  const target = model.tapes[step.targetIndex % model.tapes.length];
  const context = { ...step, fileApp, app, model, target };
  driver.setFault(step.fault);
  const outcome = await run(context);
  await app.writeQueue.flush();
  driver.setFault(null);
  if (outcome === "failed") await run(context);
  await fileApp.app.writeQueue.flush();
  update(context);
  model.active.id ??= fileApp.app.tape.getState().session.id;
}

async function assertMatchesModel({ app, databasePath }, model) {
  expect(findViolatedInvariants(databasePath)).toEqual([]);
  expect(await app.store.loadLaunchData()).toEqual(getMemoryLaunchData(app));
  expect(app.tape.getState().session.id).toBe(model.active.id);
  expect(selectRows(databasePath, "SELECT id FROM sessions")).toHaveLength(model.tapes.length);

  const { entries } = await app.store.loadArchivePage(buildArchiveQuery({ limit: MAX_STEP_COUNT }));
  for (const tape of model.tapes) {
    const { session, items } = await app.store.loadTape(tape.id);
    expect({
      id: session.id,
      title: session.title,
      results: items.map((item) => item.result),
      isArchived: entries.some((entry) => entry.session.id === tape.id),
    }).toEqual(tape);
  }
}

it.each([
  ["without faults", fc.constant(null)],
  ["with injected faults", faultArbitrary],
])(
  "matches the model after every random lifecycle operation %s",
  async (_name, fault) => {
    const property = fc.asyncProperty(createStepsArbitrary(fault), async (steps) => {
      const fileApp = await openFileApp(createDatabasePath());
      const active = { ...createModelTape(), id: fileApp.app.tape.getState().session.id };
      const model = { active, tapes: [active] };
      for (const step of steps) {
        await runStep(fileApp, model, step);
        await assertMatchesModel(fileApp, model);
      }
      await fileApp.app.store.close();
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  },
  180_000,
);
