/*
 * The stored form of an unfinished input is the JSON array [version, cursorIndex, ...tokens]. A
 * token is an `InputSymbol`, or [itemId, value, minFractionDigits] for a reused result:
 *
 *   [1,3,["a1","12.5",2],"*","3"]   is 12.50 × 3 with the cursor at the end
 *
 * An empty input is the empty string.
 */
import { MAX_EXPRESSION_LENGTH } from "@/lib/calculator/types";

import { getInputExpression } from "./getInputExpression";
import { EMPTY_INPUT, type InputState, type InputToken, isInputSymbol } from "./types";

const FORMAT_VERSION = 1;
const RESULT_PATTERN = /^-?\d+(?:\.\d+)?(?:E[+-]?\d{1,3})?$/;

export function serializeInput({ tokens, cursorIndex }: InputState): string {
  if (tokens.length === 0) return "";
  const storedTokens = tokens.map((token) =>
    typeof token === "string" ? token : [token.itemId, token.value, token.minFractionDigits],
  );
  return JSON.stringify([FORMAT_VERSION, cursorIndex, ...storedTokens]);
}

function parseArray(text: string): unknown[] {
  try {
    const value: unknown = JSON.parse(text);
    return Array.isArray(value) ? value : [];
  } catch {
    return [];
  }
}

function isIntegerUpTo(value: unknown, maximum: number): value is number {
  return typeof value === "number" && Number.isInteger(value) && value >= 0 && value <= maximum;
}

function parseToken(storedToken: unknown): InputToken | undefined {
  if (isInputSymbol(storedToken)) return storedToken;
  if (!Array.isArray(storedToken)) return undefined;

  const [itemId, value, minFractionDigits]: unknown[] = storedToken;
  const isValid =
    typeof itemId === "string" &&
    typeof value === "string" &&
    RESULT_PATTERN.test(value) &&
    isIntegerUpTo(minFractionDigits, MAX_EXPRESSION_LENGTH);
  return isValid ? { itemId, value, minFractionDigits } : undefined;
}

/** Restores the input that `serializeInput` wrote. Any other `text` gives an empty input. */
export function deserializeInput(text: string): InputState {
  const [version, cursorIndex, ...storedTokens] = parseArray(text);
  if (version !== FORMAT_VERSION || storedTokens.length > MAX_EXPRESSION_LENGTH) return EMPTY_INPUT;
  if (!isIntegerUpTo(cursorIndex, storedTokens.length)) return EMPTY_INPUT;

  const tokens = storedTokens.map(parseToken);
  if (!tokens.every((token) => token !== undefined)) return EMPTY_INPUT;
  const input = { tokens, cursorIndex };
  return getInputExpression(input).length > MAX_EXPRESSION_LENGTH ? EMPTY_INPUT : input;
}
