import type { InputState, InputToken } from "./types";

/**
 * Replaces the tokens from `startIndex` up to `endIndex` with `insertedTokens`. A cursor in that
 * range or at its edge ends up after the inserted tokens; any other keeps its logical position.
 */
export function spliceTokens(
  { tokens, cursorIndex }: InputState,
  startIndex: number,
  endIndex: number,
  insertedTokens: readonly InputToken[] = [],
): InputState {
  return {
    tokens: [...tokens.slice(0, startIndex), ...insertedTokens, ...tokens.slice(endIndex)],
    cursorIndex:
      cursorIndex < startIndex
        ? cursorIndex
        : startIndex + insertedTokens.length + Math.max(cursorIndex - endIndex, 0),
  };
}

/** Inserts `insertedTokens` before the cursor. */
export function insertTokens(input: InputState, insertedTokens: readonly InputToken[]): InputState {
  return spliceTokens(input, input.cursorIndex, input.cursorIndex, insertedTokens);
}
