import { serializeInput } from "@/lib/calculator/input/serializeInput";
import { createSqliteStoreSource } from "@/lib/db/createSqliteStoreSource";
import type { LaunchData } from "@/lib/db/Store";
import { createAppState } from "@/lib/state/createAppState";
import { dispatchInput } from "@/lib/state/inputActions";
import { submitInput, type SubmitOutcome } from "@/lib/state/submitInput";
import type { AppEnvironment, AppState } from "@/lib/state/types";

import { FaultInjectingDriver } from "./FaultInjectingDriver";

const START_TIME = Date.UTC(2025, 2, 1);

export interface FileApp {
  app: AppState;
  driver: FaultInjectingDriver;
  databasePath: string;
}

/** Two runs of the same actions get the same ids and timestamps. */
export function createSequentialEnvironment(): AppEnvironment {
  let idCount = 0;
  let secondCount = 0;
  return {
    createId: () => `id${idCount++}`,
    getTimestamp: () => new Date(START_TIME + 1000 * secondCount++).toISOString(),
  };
}

/** Launches the app's state on a real database file. */
export async function openFileApp(
  databasePath: string,
  environment = createSequentialEnvironment(),
): Promise<FileApp> {
  const driver = new FaultInjectingDriver(databasePath);
  const app = await createAppState(await createSqliteStoreSource(driver).openStore(), environment);
  await app.writeQueue.flush();
  return { app, driver, databasePath };
}

/** Returns what `loadLaunchData` gives when the database equals memory. */
export function getMemoryLaunchData(app: AppState): LaunchData {
  const { session, items } = app.tape.getState();
  const { input, edit } = app.inputLine.getState();
  return {
    settings: app.settings.getState(),
    draftExpression: serializeInput(edit?.suspendedInput ?? input),
    activeTape: { session, items },
  };
}

/** Inserts `expression` at the cursor and presses =. */
export function submitExpression(app: AppState, expression: string): SubmitOutcome {
  dispatchInput(app, { type: "insertExpression", expression });
  return submitInput(app);
}
