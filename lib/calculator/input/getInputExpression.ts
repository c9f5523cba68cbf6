import { addParentheses, isNumberStart, layOutTokens } from "./layOutTokens";
import { getRole } from "./scanTokens";
import type { InputState, InputSymbol, InputToken, ReusedResult } from "./types";

export function getSymbolText(symbol: InputSymbol): string {
  if (symbol === "±") return "-";
  return symbol === "]" ? ")" : symbol;
}

/** Pads the value to `minFractionDigits`, so that a reused price still counts as one. */
function getResultText({ value, minFractionDigits }: ReusedResult): string {
  const [integer, fraction = ""] = value.split(".");
  const needsPadding = fraction.length < minFractionDigits && !value.includes("E");
  const text = needsPadding ? `${integer}.${fraction.padEnd(minFractionDigits, "0")}` : value;
  return text.startsWith("-") ? `(${text})` : text;
}

/**
 * Returns whether the "×" drawn before the token at `index` is written as "*". It stays implicit
 * where a stored expression may have it implicit, as in "(5)2", so that loading one never makes it
 * longer. The tape draws that "×" again.
 */
function isProductWritten(tokens: readonly InputToken[], index: number): boolean {
  if (!isNumberStart(tokens, index)) return false;
  const previousRole = getRole(tokens, index - 1);
  return (
    getRole(tokens, index) !== "literal" ||
    previousRole === "result" ||
    previousRole === "superscript"
  );
}

/** Returns the canonical expression of `input`, which may be incomplete. */
export function getInputExpression({ tokens }: InputState): string {
  return layOutTokens(tokens)
    .map((layout, index) => {
      const { token, startsFactor } = layout;
      const productSign = startsFactor && isProductWritten(tokens, index) ? "*" : "";
      const tokenText = typeof token === "string" ? getSymbolText(token) : getResultText(token);
      return productSign + addParentheses(tokenText, layout);
    })
    .join("");
}
