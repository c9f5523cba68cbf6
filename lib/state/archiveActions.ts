import type { ArchiveEntry, AppState } from "./types";

const PAGE_SIZE = 20;

/** Loads `limit` entries that follow `retainedEntries`, and shows both. */
async function loadEntries(
  app: AppState,
  retainedEntries: readonly ArchiveEntry[],
  limit: number,
): Promise<void> {
  const { searchText, defaultTitleLabel, requestId: previousRequestId } = app.archive.getState();
  const requestId = previousRequestId + 1;
  const isLatestRequest = (): boolean => app.archive.getState().requestId === requestId;
  app.archive.setState({ requestId, status: "loading" });
  await app.writeQueue.flush();
  if (!isLatestRequest()) return;
  try {
    const after = retainedEntries.at(-1)?.session ?? null;
    const page = await app.store.loadArchivePage({ searchText, defaultTitleLabel, after, limit });
    if (!isLatestRequest()) return;
    const entries = [...retainedEntries, ...page.entries];
    app.archive.setState({ ...page, entries, status: "ready" });
  } catch {
    if (isLatestRequest()) app.archive.setState({ status: "failed" });
  }
}

/** Reloads as many entries as are shown, so that the list keeps its scroll position. */
export function refreshArchive(app: AppState): Promise<void> {
  const limit = Math.max(PAGE_SIZE, app.archive.getState().entries.length);
  return loadEntries(app, [], limit);
}

export function searchArchive(
  app: AppState,
  searchText: string,
  defaultTitleLabel: string,
): Promise<void> {
  app.archive.setState({ searchText, defaultTitleLabel });
  return loadEntries(app, [], PAGE_SIZE);
}

export async function loadNextArchivePage(app: AppState): Promise<void> {
  const { entries, hasMore, status } = app.archive.getState();
  if (hasMore && status === "ready") await loadEntries(app, entries, PAGE_SIZE);
}
