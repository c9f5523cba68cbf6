import { expect } from "@playwright/test";

/** expo-sqlite's web file system puts this many bytes of metadata before a file's content. */
const FILE_METADATA_SIZE = 4096;

/** Keeps the IDs of the unanswered requests to expo-sqlite's worker in `window.pendingQueryIds`. */
export async function trackQueries(page) {
  await page.addInitScript(() => {
    window.pendingQueryIds = new Set();
    window.Worker = class extends Worker {
      constructor(...parameters) {
        super(...parameters);
        this.addEventListener("message", ({ data }) => window.pendingQueryIds.delete(data.id));
      }

      postMessage(message, ...parameters) {
        if (message.id !== undefined) window.pendingQueryIds.add(message.id);
        super.postMessage(message, ...parameters);
      }
    };
  });
}

/**
 * Waits until the write queue is drained. The app sends each query in a microtask of the previous
 * reply, so no other task can find the worker idle while a write remains.
 */
export async function waitForWrites(page) {
  await page.waitForFunction(() => window.pendingQueryIds.size === 0);
}

/** Runs in the page. */
async function overwriteDatabaseFile(position) {
  const root = await navigator.storage.getDirectory();
  for await (const handle of (await root.getDirectoryHandle("expo-sqlite")).values()) {
    const metadata = await (await handle.getFile()).slice(0, 512).text();
    if (!metadata.includes("tallyroll.db\0")) continue;
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.write({ type: "write", position, data: new Uint8Array(4096).fill(0xa5) });
    return stream.close();
  }
  throw new Error("The origin private file system has no tallyroll.db");
}

/** Closes the app and overwrites 4,096 bytes of its database file, starting at `offset`. */
export async function damageDatabase(page, offset) {
  await waitForWrites(page);
  // This page has the app's origin and storage, but does not open the database.
  await page.goto("/metadata.json");
  // The file stays locked until the app's worker has terminated.
  await expect(() => page.evaluate(overwriteDatabaseFile, FILE_METADATA_SIZE + offset)).toPass();
}
