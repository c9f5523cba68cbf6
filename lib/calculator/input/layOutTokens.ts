import {
  findLiteralEnd,
  findOpener,
  findOperandStart,
  findPowerStart,
  getRole,
  hasOperandBefore,
  isOperandSuffix,
} from "./scanTokens";
import type { InputToken } from "./types";

/**
 * A token with the marks that its neighbors make necessary, in reading order. The marks are derived
 * instead of stored, so no edit can leave them stale, and both the drawn text and the canonical
 * expression are built from them.
 */
export interface TokenLayout {
  /** Whether "×" precedes the token. */
  startsFactor: boolean;
  /** Whether ")" precedes the token, closing the power that it applies to. */
  closesPower: boolean;
  /** The count of "(" that precede the token. */
  openerCount: number;
  token: InputToken;
  /** Whether ")" follows the token, closing a negative literal. */
  closesNegation: boolean;
}

/** Returns whether the token at `index` is the first one of a number. */
export function isNumberStart(tokens: readonly InputToken[], index: number): boolean {
  const role = getRole(tokens, index);
  if (role === "literal") return getRole(tokens, index - 1) !== "literal";
  return role === "result" || role === "negation" || tokens[index] === "10^(";
}

/** As on the tape, "×" is omitted only where a digit or ")" precedes something other than a number. */
function isFactorStart(tokens: readonly InputToken[], index: number): boolean {
  if (!hasOperandBefore(tokens, index)) return false;
  if (isNumberStart(tokens, index)) return true;

  const role = getRole(tokens, index);
  const isProduct = role === "constant" || (role === "opener" && tokens[index] !== "root(");
  const previousRole = getRole(tokens, index - 1);
  return isProduct && previousRole !== "literal" && previousRole !== "closer";
}

/** Returns whether a power made by x², 1/x, eˣ or 10ˣ ends at `endIndex`. */
function isKeyPowerEnd(tokens: readonly InputToken[], endIndex: number): boolean {
  const role = getRole(tokens, endIndex - 1);
  if (role !== "closer") return role === "superscript";
  const opener = tokens[findOpener(tokens, endIndex - 1)];
  return opener === "e^(" || opener === "10^(";
}

/**
 * Returns the start of the power that the token at `index` applies to as a whole, or -1. Without
 * parentheses around that power, the token would bind to its exponent.
 */
function findEnclosedPowerStart(tokens: readonly InputToken[], index: number): number {
  if (!isOperandSuffix(tokens[index])) return -1;
  const followsKeyPower = isKeyPowerEnd(tokens, index);
  if (getRole(tokens, index) !== "superscript") {
    return followsKeyPower ? findOperandStart(tokens, index) : -1;
  }
  const powerStart = findPowerStart(tokens, index);
  return followsKeyPower || powerStart < findOperandStart(tokens, index) ? powerStart : -1;
}

/** Returns one layout per token. */
export function layOutTokens(tokens: readonly InputToken[]): TokenLayout[] {
  const layouts = tokens.map((token, index): TokenLayout => ({
    startsFactor: isFactorStart(tokens, index),
    closesPower: false,
    openerCount: 0,
    token,
    closesNegation: false,
  }));

  layouts.forEach((layout, index) => {
    const powerLayout = layouts[findEnclosedPowerStart(tokens, index)];
    if (powerLayout) {
      powerLayout.openerCount += 1;
      layout.closesPower = true;
    }

    if (layout.token !== "±") return;
    const lastLayout = layouts[findLiteralEnd(tokens, index + 1) - 1];
    if (lastLayout && lastLayout !== layout) {
      layout.openerCount += 1;
      lastLayout.closesNegation = true;
    }
  });
  return layouts;
}

/** Returns `tokenText` inside the derived parentheses of `layout`. */
export function addParentheses(tokenText: string, layout: TokenLayout): string {
  return (
    (layout.closesPower ? ")" : "") +
    "(".repeat(layout.openerCount) +
    tokenText +
    (layout.closesNegation ? ")" : "")
  );
}
