import type { PasteFailure } from "./types";

const MAX_EXCERPT_LENGTH = 24;

/** Returns a failure whose excerpt is the start of `offendingText`, on one line. */
export function createFailure<ErrorCode extends string>(
  errorCode: ErrorCode,
  offendingText: string,
): PasteFailure<ErrorCode> {
  // A code point has at most two UTF-16 units.
  const start = offendingText.trim().slice(0, 2 * MAX_EXCERPT_LENGTH + 1);
  const codePoints = Array.from(start);
  const ellipsis = codePoints.length > MAX_EXCERPT_LENGTH ? "…" : "";
  const excerpt = codePoints.slice(0, MAX_EXCERPT_LENGTH).join("").replace(/\s+/g, " ") + ellipsis;
  return { ok: false, errorCode, excerpt };
}
