import { type Token, tokenize } from "@/lib/calculator/tokenize";
import type { NumberLocale } from "@/lib/numbers/types";

import { formatLiteral } from "./formatLiteral";
import { formatSuperscript, getGlyph, SMALL_INTEGER_PATTERN } from "./glyphs";
import { isImplicitProduct, isOperandEnd } from "./tokenRoles";

const PARENTHESIZED_LITERAL_PATTERN = /^\(([\d.]+)\)$/;

/** The drawn text of `tokenCount` consecutive tokens. */
interface Fragment {
  text: string;
  tokenCount: number;
}

function isSmallInteger(token: Token | undefined): token is Token {
  return token !== undefined && SMALL_INTEGER_PATTERN.test(token.text);
}

/** Reads `^2`, `^-2`, `^(2)` or `^(-2)` at `index`, if that integer is the whole exponent. */
function readSuperscriptExponent(tokens: readonly Token[], index: number): Fragment | undefined {
  if (tokens[index]?.text !== "^") return undefined;

  let nextIndex = index + 1;
  const isParenthesized = tokens[nextIndex]?.text === "(";
  if (isParenthesized) nextIndex += 1;
  const sign = tokens[nextIndex]?.text === "-" ? "-" : "";
  if (sign) nextIndex += 1;
  const integer = tokens[nextIndex++];
  if (!isSmallInteger(integer)) return undefined;
  if (isParenthesized && tokens[nextIndex++]?.text !== ")") return undefined;

  // These bind to the integer: 2^3! is 2⁶, whereas 2³! would read as 8!.
  const nextToken = tokens[nextIndex];
  if (nextToken?.type === "postfix" || nextToken?.type === "root" || nextToken?.text === "^") {
    return undefined;
  }
  return { text: formatSuperscript(sign + integer.text), tokenCount: nextIndex - index };
}

/** Reads `3root(` at `index`. Any other root index stays on the baseline, before "root(". */
function readSuperscriptRoot(tokens: readonly Token[], index: number): Fragment | undefined {
  const rootIndex = tokens[index];
  if (tokens[index + 1]?.type !== "root" || !isSmallInteger(rootIndex)) return undefined;
  return { text: formatSuperscript(rootIndex.text) + getGlyph("sqrt("), tokenCount: 2 };
}

function formatToken(
  token: Token,
  previousToken: Token | undefined,
  numberLocale: NumberLocale,
): string {
  if (token.type === "number") return formatLiteral(token.text, numberLocale);
  const isSpaced = token.type === "operator" && token.text !== "^" && isOperandEnd(previousToken);
  return isSpaced ? ` ${getGlyph(token.text)} ` : getGlyph(token.text);
}

/**
 * A product is drawn without "×" only after a baseline digit or ")", as in 2π and (1 + 2)(3), and
 * never before a number. Otherwise 2³ × √(8) would read as a cube root and 2e × 3 as 2000.
 */
function needsProductSign(precedingText: string, token: Token): boolean {
  return token.type === "number" || !/[\d)]/.test(precedingText.slice(-1));
}

/** Returns the text of a tape row for a canonical `expression`. Invalid parts stay as they are. */
export function formatExpression(expression: string, numberLocale: NumberLocale): string {
  // "(12.50)" would read as an accounting-style negative number.
  const tokens = tokenize(expression.replace(PARENTHESIZED_LITERAL_PATTERN, "$1"));
  let text = "";
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const previousToken = tokens[index - 1];
    if (isImplicitProduct(previousToken, token) && needsProductSign(text, token)) {
      text += ` ${getGlyph("*")} `;
    }
    const fragment = readSuperscriptExponent(tokens, index) ?? readSuperscriptRoot(tokens, index);
    text += fragment?.text ?? formatToken(token, previousToken, numberLocale);
    index += fragment?.tokenCount ?? 1;
  }
  return text;
}
