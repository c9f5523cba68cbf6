import type { NoteUsage, Session, Tape } from "@/lib/tape/types";

import { selectArchivePage } from "./archive";
import { createDatabase, type Connection, type Database } from "./connection";
import { selectItems, selectNoteUsage, spliceItems } from "./items";
import { deleteSession, selectActiveSession, selectSession, upsertSession } from "./sessions";
import { selectSettings, upsertDraftExpression, upsertSettings } from "./settings";
import type { ArchivePage, ArchiveQuery, LaunchData, Store, StoreChange } from "./Store";
import { rollBackOpenTransaction, runTransaction } from "./transaction";

/** The Store on a connection that `prepareDatabase` has accepted. */
export class SqliteStore implements Store {
  private readonly connection: Connection;
  private readonly database: Database;
  /** Resolves when the most recently queued operation has settled. It never rejects. */
  private queueTail: Promise<unknown> = Promise.resolve();
  private closeResult: Promise<void> | null = null;

  constructor(connection: Connection) {
    this.connection = connection;
    this.database = createDatabase(connection);
  }

  loadLaunchData(): Promise<LaunchData> {
    return this.enqueueOperation(async () => ({
      ...(await selectSettings(this.database)),
      activeTape: await this.selectTape(await selectActiveSession(this.database)),
    }));
  }

  loadTape(sessionId: string): Promise<Tape | null> {
    return this.enqueueOperation(async () =>
      this.selectTape(await selectSession(this.database, sessionId)),
    );
  }

  loadArchivePage(query: ArchiveQuery): Promise<ArchivePage> {
    return this.enqueueOperation(() => selectArchivePage(this.database, query));
  }

  loadNoteUsage(): Promise<NoteUsage[]> {
    return this.enqueueOperation(() => selectNoteUsage(this.database));
  }

  applyChange(change: StoreChange): Promise<void> {
    return this.enqueueOperation(() =>
      runTransaction(this.connection, () => this.writeChange(change)),
    );
  }

  close(): Promise<void> {
    this.closeResult ??= this.queueTail.then(() => this.connection.close());
    return this.closeResult;
  }

  /** Operations share one connection, so an overlapping one would join another's transaction. */
  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.closeResult) return Promise.reject(new Error("The Store is closed"));
    const result = this.queueTail.then(async () => {
      // A transaction is still open here only if the previous operation's ROLLBACK failed.
      await rollBackOpenTransaction(this.connection);
      return operation();
    });
    this.queueTail = result.catch(() => {});
    return result;
  }

  private async selectTape(session: Session | undefined): Promise<Tape | null> {
    return session ? { session, items: await selectItems(this.database, session.id) } : null;
  }

  private async writeChange(change: StoreChange): Promise<void> {
    const { database } = this;
    const { deletedSessionId, sessions = [], itemSplice, settings, draftExpression } = change;
    if (deletedSessionId !== undefined) await deleteSession(database, deletedSessionId);
    for (const session of sessions) await upsertSession(database, session);
    if (itemSplice) await spliceItems(database, itemSplice);
    if (settings) await upsertSettings(database, settings);
    if (draftExpression !== undefined) await upsertDraftExpression(database, draftExpression);
  }
}
