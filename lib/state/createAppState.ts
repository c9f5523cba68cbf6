import { createStore } from "zustand/vanilla";

import { deserializeInput } from "@/lib/calculator/input/serializeInput";
import type { Store } from "@/lib/db/Store";
import { createTotaledTape } from "@/lib/tape/totaledTape";
import { DEFAULT_TITLE } from "@/lib/tape/types";

import { createSession } from "./createSession";
import type {
  ActiveTapeState,
  AppEnvironment,
  AppState,
  ArchiveState,
  InputLineState,
  SnackbarMessage,
} from "./types";
import { createWriteQueue } from "./writeQueue";

/** Loads the settings and the active tape. A new database gets an empty active session. */
export async function createAppState(store: Store, environment: AppEnvironment): Promise<AppState> {
  const { settings, draftExpression, activeTape } = await store.loadLaunchData();
  const writeQueue = createWriteQueue(store);
  const tape = activeTape ?? {
    session: createSession(environment, settings.defaultAngle),
    items: [],
  };
  if (!activeTape) writeQueue.enqueue({ sessions: [tape.session] });

  return {
    ...environment,
    store,
    writeQueue,
    settings: createStore(() => settings),
    tape: createStore<ActiveTapeState>(() => ({
      ...createTotaledTape(tape),
      undoStack: [],
      redoStack: [],
      isLocked: false,
    })),
    inputLine: createStore<InputLineState>(() => ({
      input: deserializeInput(draftExpression),
      error: null,
      edit: null,
    })),
    archive: createStore<ArchiveState>(() => ({
      searchText: "",
      defaultTitleLabel: DEFAULT_TITLE,
      entries: [],
      hasMore: false,
      savedSessionCount: 0,
      status: "loading",
      requestId: 0,
    })),
    snackbar: createStore<{ message: SnackbarMessage | null }>(() => ({ message: null })),
  };
}
