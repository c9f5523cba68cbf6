import { clearTape } from "@/lib/state/itemActions";
import {
  continueSession,
  duplicateSession,
  saveSession,
  startNewSession,
} from "@/lib/state/lifecycle";
import { deleteSession, renameSession } from "@/lib/state/savedSessionActions";
import { buildItem } from "@/test/support/buildRecords";
import { listFaults } from "@/test/support/FaultInjectingDriver";
import { dumpTables, findViolatedInvariants, selectRows } from "@/test/support/inspectDatabase";
import { getMemoryLaunchData, submitExpression } from "@/test/support/openFileApp";
import { seedFileApp } from "@/test/support/seedFileApp";
import { setUpDatabasePaths } from "@/test/support/temporaryDatabase";

const createDatabasePath = setUpDatabasePaths();

const continueSavedSession = ({ app, savedSessionId }) => continueSession(app, savedSessionId);

const SWITCHES = {
  Save: { run: ({ app }) => saveSession(app, "Trip") },
  "Save and start new": { run: ({ app }) => saveSession(app, "Trip", buildItem("pending")) },
  "New session": { run: ({ app }) => startNewSession(app) },
  Continue: { run: continueSavedSession },
  "Continue from an empty tape": { setUp: ({ app }) => clearTape(app), run: continueSavedSession },
  Duplicate: { run: ({ app, savedSessionId }) => duplicateSession(app, savedSessionId) },
  "delete the continued session": {
    setUp: continueSavedSession,
    run: ({ app, savedSessionId }) => deleteSession(app, savedSessionId),
  },
};

const DIRECT_WRITES = {
  "rename a saved session": {
    run: ({ app, savedSessionId }) => renameSession(app, savedSessionId, "Trip"),
  },
  "delete a saved session": {
    run: ({ app, savedSessionId }) => deleteSession(app, savedSessionId),
  },
};

/** Omits ids and timestamps, which differ between a first attempt and a retry. */
function selectContent(databasePath) {
  return selectRows(
    databasePath,
    `SELECT title, status, position, expression FROM sessions
     LEFT JOIN items ON session_id = sessions.id ORDER BY 1, 2, 3`,
  );
}

async function runOperation({ setUp, run }, fault) {
  const fileApp = await seedFileApp(createDatabasePath());
  const { app, driver, databasePath } = fileApp;
  await setUp?.(fileApp);
  await app.writeQueue.flush();
  const getSnapshot = () => ({ memory: getMemoryLaunchData(app), ...dumpTables(databasePath) });
  const snapshotBefore = getSnapshot();

  driver.setFault(fault);
  const outcome = await run(fileApp);
  // The statements after the COMMIT reload the Archive, and their failure is not a failed write.
  const statementCount = driver.statements.lastIndexOf("COMMIT") + 1;
  const { message } = app.snackbar.getState();
  await app.writeQueue.flush();
  driver.setFault(null);
  await app.writeQueue.flush();
  const snapshotAfter = getSnapshot();
  return { ...fileApp, fault, outcome, message, statementCount, snapshotBefore, snapshotAfter };
}

describe.each(Object.entries({ ...SWITCHES, ...DIRECT_WRITES }))(
  "a fault at each statement of: %s",
  (name, operation) => {
    let reference;
    const runs = [];

    beforeAll(async () => {
      reference = await runOperation(operation, null);
      for (const fault of listFaults(reference.statementCount)) {
        const run = await runOperation(operation, fault);
        runs.push({ ...run, retryOutcome: await operation.run(run) });
      }
    }, 120_000);

    it("reports the failure", () => {
      expect(runs).not.toHaveLength(0);
      for (const { fault, outcome, message } of runs) {
        expect([fault, outcome, message]).toEqual([fault, "failed", { type: "saveFailed" }]);
      }
    });

    if (name in SWITCHES) {
      it("leaves memory and the database as they were, even if the COMMIT succeeded", () => {
        for (const { fault, snapshotBefore, snapshotAfter } of runs) {
          expect([fault, snapshotAfter]).toEqual([fault, snapshotBefore]);
        }
      });
    } else {
      it("stores all of the change or none of it", () => {
        for (const { snapshotAfter } of runs) {
          expect([reference.snapshotBefore, reference.snapshotAfter]).toContainEqual(snapshotAfter);
        }
      });
    }

    it("takes effect exactly once on a retry", () => {
      const expectedContent = selectContent(reference.databasePath);
      for (const { fault, retryOutcome, databasePath } of runs) {
        expect([fault, retryOutcome]).toEqual([fault, "done"]);
        expect([fault, selectContent(databasePath)]).toEqual([fault, expectedContent]);
        expect(findViolatedInvariants(databasePath)).toEqual([]);
      }
    });

    it("leaves the database equal to memory after the retry", async () => {
      for (const { fault, app } of runs) {
        const launchData = await app.store.loadLaunchData();
        expect([fault, launchData]).toEqual([fault, getMemoryLaunchData(app)]);
      }
    });
  },
);

it.each(Object.entries(SWITCHES))(
  "%s keeps an unsaved line and sets hasFailed during an outage",
  async (_name, { setUp, run }) => {
    const fileApp = await seedFileApp(createDatabasePath());
    const { app, driver } = fileApp;
    await setUp?.(fileApp);
    driver.setFault({ statementIndex: 0, isExecuted: false, isPersistent: true });
    submitExpression(app, "5");
    const expectedMemory = getMemoryLaunchData(app);

    await run(fileApp);

    expect(getMemoryLaunchData(app)).toEqual(expectedMemory);
    expect(app.writeQueue.status.getState().hasFailed).toBe(true);
  },
);
