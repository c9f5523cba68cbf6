import { createWriteQueue } from "@/lib/state/writeQueue";

const FIRST = { deletedSessionId: "first" };
const SECOND = { deletedSessionId: "second" };

function createQueue() {
  const store = {
    isFailing: false,
    written: [],
    applyChange: jest.fn(async (change) => {
      if (store.isFailing) throw new Error("disk I/O error");
      store.written.push(change);
    }),
  };
  return { store, queue: createWriteQueue(store) };
}

async function createFailedQueue() {
  const { store, queue } = createQueue();
  store.isFailing = true;
  queue.enqueue(FIRST);
  await queue.flush();
  return { store, queue };
}

async function writeChanges(changes) {
  const { store, queue } = createQueue();
  changes.forEach(queue.enqueue);
  await queue.flush();
  return store.written;
}

function waitForMicrotasks() {
  return new Promise(setImmediate);
}

test("entries are written once each, in order", async () => {
  expect(await writeChanges([FIRST, SECOND])).toEqual([FIRST, SECOND]);
});

test("an entry waits for the write in flight", async () => {
  const { store, queue } = createQueue();
  store.applyChange.mockReturnValueOnce(new Promise(() => {}));

  queue.enqueue(FIRST);
  await waitForMicrotasks();
  queue.enqueue(SECOND);
  await waitForMicrotasks();

  expect(store.applyChange.mock.calls).toEqual([[FIRST]]);
});

describe("drafts", () => {
  test("a newer draft replaces a waiting one", async () => {
    const changes = [FIRST, { draftExpression: "1" }, { draftExpression: "12" }];

    expect(await writeChanges(changes)).toEqual([FIRST, { draftExpression: "12" }]);
  });

  test("the draft at the head is not replaced", async () => {
    const changes = [{ draftExpression: "1" }, { draftExpression: "12" }];

    expect(await writeChanges(changes)).toEqual(changes);
  });

  test("an entry with more than a draft is not replaced", async () => {
    const changes = [FIRST, { ...SECOND, draftExpression: "" }, { draftExpression: "1" }];

    expect(await writeChanges(changes)).toEqual(changes);
  });

  test("an entry without a draft replaces none", async () => {
    const changes = [FIRST, { draftExpression: "1" }, SECOND];

    expect(await writeChanges(changes)).toEqual(changes);
  });
});

describe("after a failed write", () => {
  test("the status reports the failure", async () => {
    const { queue } = await createFailedQueue();

    expect(queue.status.getState().hasFailed).toBe(true);
  });

  test("no later entry is attempted", async () => {
    const { store, queue } = await createFailedQueue();

    queue.enqueue(SECOND);

    expect(await queue.flush()).toBe(false);
    expect(store.applyChange).not.toHaveBeenCalledWith(SECOND);
  });

  test("the next change retries the failed entry first", async () => {
    const { store, queue } = await createFailedQueue();
    store.isFailing = false;

    queue.enqueue(SECOND);
    await waitForMicrotasks();

    expect(store.written).toEqual([FIRST, SECOND]);
  });

  test("a successful flush clears the status", async () => {
    const { store, queue } = await createFailedQueue();
    store.isFailing = false;

    expect(await queue.flush()).toBe(true);
    expect(queue.status.getState().hasFailed).toBe(false);
  });
});
