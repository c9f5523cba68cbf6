import { dispatchInput } from "@/lib/state/inputActions";
import { launchApp, resetApp } from "@/lib/state/launchApp";
import { createMemoryStoreSource, MemoryStore } from "@/test/support/MemoryStore";
import { createSequentialEnvironment } from "@/test/support/openFileApp";
import {
  getPendingExpression,
  getTapeExpressions,
  openMemoryApp,
} from "@/test/support/openMemoryApp";

function launchStore(store) {
  return launchApp(createMemoryStoreSource(store), createSequentialEnvironment());
}

function createCorruptStore() {
  const store = new MemoryStore();
  store.readError = new Error("database disk image is malformed");
  return store;
}

test("the first launch stores an empty active session", async () => {
  const { app } = await launchStore(new MemoryStore());
  await app.writeQueue.flush();

  expect((await app.store.loadLaunchData()).activeTape).toMatchObject({
    session: { title: "Untitled", status: "active", savedAt: null },
    items: [],
  });
});

test("a later launch restores the tape and the unfinished input", async () => {
  const previousApp = await openMemoryApp(["12.50"]);
  dispatchInput(previousApp, { type: "insertExpression", expression: "3*4" });
  await previousApp.writeQueue.flush();

  const { app } = await launchStore(previousApp.store);

  expect(getTapeExpressions(app)).toEqual(["12.50"]);
  expect(getPendingExpression(app)).toBe("3*4");
});

test("a failed read closes the store", async () => {
  const store = createCorruptStore();
  jest.spyOn(store, "close");

  await launchStore(store);

  expect(store.close).toHaveBeenCalledTimes(1);
});

test("an error from closing does not replace the first failure", async () => {
  const store = createCorruptStore();
  jest.spyOn(store, "close").mockRejectedValue(new Error("database is locked"));

  expect(await launchStore(store)).toEqual({ ok: false, failure: "corrupt" });
});

test("a failed launch deletes nothing", async () => {
  const source = {
    openStore: jest.fn().mockRejectedValue(new Error("file is not a database")),
    deleteStore: jest.fn(),
  };

  await launchApp(source, createSequentialEnvironment());

  expect(source.deleteStore).not.toHaveBeenCalled();
});

test("a reset launches with an empty tape", async () => {
  const { store } = await openMemoryApp(["12.50"]);

  const { app } = await resetApp(createMemoryStoreSource(store), createSequentialEnvironment());

  expect(getTapeExpressions(app)).toEqual([]);
});

test("a reset that cannot delete reports the failure", async () => {
  const source = { deleteStore: jest.fn().mockRejectedValue(new Error("database is locked")) };

  expect(await resetApp(source, createSequentialEnvironment())).toEqual({
    ok: false,
    failure: "locked",
  });
});
