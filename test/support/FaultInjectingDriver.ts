import type { Connection, Driver, SqlValue } from "@/lib/db/connection";

import { createFileDriver } from "./createFileStoreSource";

export interface Fault {
  /** The count of statements that succeed before the fault. */
  statementIndex: number;
  /** Whether the statement takes effect before it reports the error, as a COMMIT can. */
  isExecuted: boolean;
  /** Whether every later statement fails too, including ROLLBACK. */
  isPersistent: boolean;
}

/** Returns each kind of fault at each of `statementCount` statements. */
export function listFaults(statementCount: number): Fault[] {
  if (statementCount < 1) throw new Error("statementCount must be positive");
  return Array.from({ length: statementCount }).flatMap((_, statementIndex) =>
    [false, true].flatMap((isExecuted) =>
      [false, true].map((isPersistent) => ({ statementIndex, isExecuted, isPersistent })),
    ),
  );
}

/** A driver for a libsql file that records its statements and can fail at any of them. */
export class FaultInjectingDriver implements Driver {
  /** The statements since the last call of `setFault`. */
  statements: string[] = [];
  openConnectionCount = 0;

  private fault: Fault | null = null;
  private isDiskFull = false;
  private readonly fileDriver: Driver;

  constructor(databasePath: string) {
    this.fileDriver = createFileDriver(databasePath);
  }

  setFault(fault: Fault | null): void {
    this.fault = fault;
    this.statements = [];
  }

  /** Simulates a full disk: from now on, the file cannot grow. */
  preventGrowth(): void {
    this.isDiskFull = true;
  }

  async openConnection(): Promise<Connection> {
    const connection = await this.fileDriver.openConnection();
    this.openConnectionCount += 1;
    return {
      ...connection,
      execute: (statement, parameters) => this.execute(connection, statement, parameters),
      close: () => {
        this.openConnectionCount -= 1;
        return connection.close();
      },
    };
  }

  deleteDatabase(): Promise<void> {
    return this.fileDriver.deleteDatabase();
  }

  private async execute(
    connection: Connection,
    statement: string,
    parameters?: SqlValue[],
  ): Promise<SqlValue[][]> {
    // SQLite raises a smaller limit to the current page count.
    if (this.isDiskFull) await connection.execute("PRAGMA max_page_count = 1");
    const { fault } = this;
    const statementIndex = this.statements.push(statement) - 1;
    if (statementIndex === fault?.statementIndex) {
      if (fault.isExecuted) await connection.execute(statement, parameters);
      throw new Error("Injected fault: database or disk is full");
    }
    if (fault?.isPersistent && statementIndex > fault.statementIndex) {
      throw new Error("Injected fault: disk I/O error");
    }
    return connection.execute(statement, parameters);
  }
}
