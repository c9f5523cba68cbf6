import { type StoreFailure, getStoreFailure } from "@/lib/db/getStoreFailure";
import type { Store, StoreSource } from "@/lib/db/Store";

import { createAppState } from "./createAppState";
import type { AppEnvironment, AppState } from "./types";

export type { StoreFailure };

export type LaunchOutcome = { ok: true; app: AppState } | { ok: false; failure: StoreFailure };

/** Opens the database and loads the app's state. After a failure no connection stays open. */
export async function launchApp(
  source: StoreSource,
  environment: AppEnvironment,
): Promise<LaunchOutcome> {
  let store: Store | undefined;
  try {
    store = await source.openStore();
    return { ok: true, app: await createAppState(store, environment) };
  } catch (error) {
    // An error from closing must not replace the first one.
    await store?.close().catch(() => undefined);
    return { ok: false, failure: getStoreFailure(error) };
  }
}

/** Deletes all stored data, then launches. */
export async function resetApp(
  source: StoreSource,
  environment: AppEnvironment,
): Promise<LaunchOutcome> {
  try {
    await source.deleteStore();
  } catch (error) {
    return { ok: false, failure: getStoreFailure(error) };
  }
  return launchApp(source, environment);
}
