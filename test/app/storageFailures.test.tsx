import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { hide } from "expo-splash-screen";
import { AppState } from "react-native";

import { StoreError } from "@/lib/db/getStoreFailure";
import { en } from "@/lib/i18n/translations/en";
import { device } from "@/test/support/device";
import {
  launchFromSource,
  openTab,
  pressButton,
  pressKeys,
  renderApp,
  saveSessionAs,
  swipeLine,
} from "@/test/support/driver";
import { createMemoryStoreSource } from "@/test/support/MemoryStore";
import {
  getButton,
  getHeadings,
  getLabel,
  getRowLabels,
  getScope,
  getSessionRow,
  queryButton,
} from "@/test/support/screenQueries";
import { blockStoreMethod, loadStoredResults, seedStore } from "@/test/support/seedStore";

const BANNER = "Couldn't save — try again";
const DISK_FULL_ERROR = new Error("database or disk is full");

/** Returns the store of an app whose line "5" is in memory only. */
async function renderWithUnsavedLine(seed) {
  const store = await renderApp(seed);
  store.writeError = DISK_FULL_ERROR;
  await pressKeys("5=");
  return store;
}

async function emitAppStateChange(state) {
  const subscriptions = AppState.addEventListener.mock.calls.filter(([type]) => type === "change");
  await act(async () => subscriptions.forEach(([, listener]) => listener(state)));
}

describe("a failed write", () => {
  test("it shows the banner and keeps the line", async () => {
    await renderWithUnsavedLine();
    expect(getButton(BANNER)).toBeOnTheScreen();
    expect(getRowLabels()).toEqual(["5"]);
  });

  test.each([
    ["the next change", () => swipeLine(1)],
    ["a tap on the banner", () => pressButton(BANNER)],
    ["an app state change", () => emitAppStateChange("background")],
  ])("%s retries it and hides the banner", async (_name, retry) => {
    const store = await renderWithUnsavedLine();
    store.writeError = null;
    await retry();
    expect(queryButton(BANNER)).toBeNull();
    expect(await loadStoredResults(store)).toEqual(["5"]);
  });

  test("the banner stays after a failed retry", async () => {
    await renderWithUnsavedLine();
    await pressButton(BANNER);
    expect(getButton(BANNER)).toBeOnTheScreen();
  });

  test("later lines are written once and in order", async () => {
    const store = await renderWithUnsavedLine();
    await pressKeys("6=");
    store.writeError = null;
    await pressKeys("7=");
    expect(await loadStoredResults(store)).toEqual(["5", "6", "7"]);
  });

  test("the banner shows on the other tabs", async () => {
    await renderWithUnsavedLine();
    await openTab("Settings");
    expect(getButton(BANNER)).toBeOnTheScreen();
  });

  test("the banner copies the unsaved lines as a table", async () => {
    await renderWithUnsavedLine();
    await pressButton("Copy as table");
    expect(device.getState().clipboardText).toMatch(/^Note\t.*\n.*\t5\t/s);
  });

  test("Save reports it in the sheet and keeps the typed title", async () => {
    await renderWithUnsavedLine();
    await saveSessionAs("Quotes");
    expect(getScope().getByRole("alert")).toHaveTextContent(BANNER);
    expect(getScope().getByLabelText("Title")).toHaveDisplayValue("Quotes");
  });

  test("New session keeps the current tape open", async () => {
    await renderWithUnsavedLine();
    await pressButton("New session");
    expect(getRowLabels()).toEqual(["5"]);
  });
});

describe("a failed launch", () => {
  async function launchWithFailure(failure) {
    const store = await seedStore({ lines: ["5"] });
    store.readError = new StoreError(failure, `Injected failure: ${failure}`);
    const deleteStore = jest.fn(async () => {
      store.deleteAllData();
      store.readError = null;
    });
    await launchFromSource({ openStore: async () => store, deleteStore });
    return { store, deleteStore };
  }

  test.each(["diskFull", "locked", "newerSchema", "unknown"])(
    "%s explains itself and offers no reset",
    async (failure) => {
      await launchWithFailure(failure);
      expect(screen.getByText(en.failure[failure])).toBeOnTheScreen();
      expect(screen.getAllByRole("button").map(getLabel)).toEqual(["Try again"]);
    },
  );

  test("corrupt offers a reset beside Try again", async () => {
    await launchWithFailure("corrupt");
    expect(screen.getByText(en.failure.corrupt)).toBeOnTheScreen();
    expect(screen.getAllByRole("button").map(getLabel)).toEqual(["Try again", "Reset data"]);
  });

  test("a canceled reset deletes nothing", async () => {
    const { deleteStore } = await launchWithFailure("corrupt");
    await pressButton("Reset data");
    await pressButton("Cancel");
    expect(deleteStore).not.toHaveBeenCalled();
  });

  test("a confirmed reset opens an empty tape", async () => {
    await launchWithFailure("corrupt");
    await pressButton("Reset data");
    await pressButton("Delete");
    expect(getButton("Total 0, 0 items")).toBeOnTheScreen();
  });

  test("Try again opens the stored tape once the cause is gone", async () => {
    const { store } = await launchWithFailure("locked");
    store.readError = null;
    await pressButton("Try again");
    expect(getRowLabels()).toEqual(["5"]);
  });

  test("it hides the splash screen", async () => {
    await launchWithFailure("corrupt");
    expect(hide).toHaveBeenCalled();
  });
});

test("the splash screen stays until the database is open", async () => {
  const store = await seedStore();
  const unblock = blockStoreMethod(store, "loadLaunchData");
  await launchFromSource(createMemoryStoreSource(store));
  expect(hide).not.toHaveBeenCalled();
  await act(async () => unblock());
  expect(hide).toHaveBeenCalled();
});

describe("a render error", () => {
  /** Opens a saved session whose `note` is not a valid React child, so that its row throws. */
  async function causeRenderError(store) {
    const tape = await store.loadTape("Quotes");
    const items = tape.items.map((item) => ({ ...item, note: { isInvalid: true } }));
    jest.spyOn(store, "loadTape").mockResolvedValueOnce({ ...tape, items });
    await openTab("Archive");
    // React logs the error that the boundary catches.
    await console.error.withImplementation(
      () => {},
      () => fireEvent.press(getSessionRow("Quotes")),
    );
  }

  test("it reaches the error boundary", async () => {
    await causeRenderError(await renderApp({ savedTapes: [{ title: "Quotes" }] }));
    expect(getHeadings()).toEqual(["Something went wrong"]);
  });

  test("Try again restores the app with its unsaved line", async () => {
    await causeRenderError(await renderWithUnsavedLine({ savedTapes: [{ title: "Quotes" }] }));
    await pressButton("Try again");
    await act(() => router.dismissTo("/"));
    expect(getRowLabels()).toEqual(["5"]);
    expect(getButton(BANNER)).toBeOnTheScreen();
  });
});
