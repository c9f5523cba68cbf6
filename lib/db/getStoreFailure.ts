import { DrizzleQueryError } from "drizzle-orm/errors";

export type StoreFailure = "corrupt" | "diskFull" | "locked" | "newerSchema" | "unknown";

/** A failure that this app's own checks detect, as opposed to one that SQLite raises. */
export class StoreError extends Error {
  readonly failure: StoreFailure;

  constructor(failure: StoreFailure, message: string) {
    super(message);
    this.name = "StoreError";
    this.failure = failure;
  }
}

/** SQLite's message is the only part of an error that expo-sqlite passes on on every platform. */
const MESSAGE_PATTERNS: readonly [RegExp, StoreFailure][] = [
  [/file is not a database|unsupported file format/, "corrupt"],
  [/database disk image is malformed|malformed database schema/, "corrupt"],
  [/database or disk is full/, "diskFull"],
  [/database (table |schema )?is locked/, "locked"],
];

function getCauseChain(error: unknown): Error[] {
  const chain: Error[] = [];
  let current = error;
  while (isErrorLike(current) && !chain.includes(current)) {
    chain.push(current);
    current = current.cause;
  }
  return chain;
}

/** `instanceof Error` is false for an error from another realm, such as a native module's. */
function isErrorLike(value: unknown): value is Error {
  return typeof value === "object" && value !== null && "message" in value;
}

export function getStoreFailure(error: unknown): StoreFailure {
  for (const cause of getCauseChain(error)) {
    if (cause instanceof StoreError) return cause.failure;
    // This message lists the bound parameters, which include the user's titles and notes.
    if (cause instanceof DrizzleQueryError) continue;
    const match = MESSAGE_PATTERNS.find(([pattern]) => pattern.test(cause.message));
    if (match) return match[1];
  }
  return "unknown";
}
