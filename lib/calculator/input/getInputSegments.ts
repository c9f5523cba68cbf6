import {
  formatSuperscript,
  getGlyph,
  SMALL_INTEGER_PATTERN,
} from "@/lib/calculator/display/glyphs";
import { formatResult } from "@/lib/numbers/formatResult";
import { isGroupStart } from "@/lib/numbers/groupDigits";
import type { DisplayOptions, NumberLocale } from "@/lib/numbers/types";

import { getSymbolText } from "./getInputExpression";
import { addParentheses, isNumberStart, layOutTokens } from "./layOutTokens";
import { findLiteralEnd, findLiteralStart, getRole, hasOperandBefore } from "./scanTokens";
import type { InputSegment, InputState, InputToken, ReusedResult } from "./types";

const NO_BREAK_SPACE = "\u00a0";
const PRODUCT_SIGN = NO_BREAK_SPACE + getGlyph("*") + NO_BREAK_SPACE;

/** Returns whether the "root(" at `index` follows a small unsigned integer, drawn as in ³√(8). */
function hasSuperscriptIndex(tokens: readonly InputToken[], index: number): boolean {
  if (tokens[index] !== "root(") return false;
  const startIndex = findLiteralStart(tokens, index);
  const literal = tokens.slice(startIndex, index).join("");
  return tokens[startIndex - 1] !== "±" && SMALL_INTEGER_PATTERN.test(literal);
}

/** Returns the text of each character of the literal that starts at `startIndex`. */
function formatLiteralCharacters(
  tokens: readonly InputToken[],
  startIndex: number,
  numberLocale: NumberLocale,
): string[] {
  const endIndex = findLiteralEnd(tokens, startIndex);
  const literal = tokens.slice(startIndex, endIndex).join("");
  if (hasSuperscriptIndex(tokens, endIndex)) return [...formatSuperscript(literal)];

  // Grouped, 0025 and 6022E3 would read as the decimals "0.025" and "6.022E3".
  const groupedDigitCount = /^0|E/.test(literal) ? 0 : literal.search(/\D|$/);
  return [...literal].map((character, index) => {
    if (character === ".") return numberLocale.decimalSeparator;
    return isGroupStart(index, groupedDigitCount, numberLocale)
      ? numberLocale.groupSeparator + character
      : getGlyph(character);
  });
}

function formatReusedResult(result: ReusedResult, options: DisplayOptions): string {
  const { value, minFractionDigits } = result;
  const text = formatResult(value, { ...options, minFractionDigits });
  return value.startsWith("-") ? `(${text})` : text;
}

/** Formats `token`, which is at `index` and is not part of a literal. */
function formatToken(
  token: InputToken,
  index: number,
  tokens: readonly InputToken[],
  options: DisplayOptions,
): string {
  if (typeof token !== "string") return formatReusedResult(token, options);
  if (hasSuperscriptIndex(tokens, index)) return getGlyph("sqrt(");

  const role = getRole(tokens, index);
  if (role === "superscript") return formatSuperscript(token.slice(1));
  const glyph = getGlyph(getSymbolText(token));
  if (role !== "operator" || token === "^") return glyph;
  if (hasOperandBefore(tokens, index)) return NO_BREAK_SPACE + glyph + NO_BREAK_SPACE;
  return token === "+" || token === "-" ? glyph : glyph + NO_BREAK_SPACE;
}

/** Returns the drawn text of `input` as one segment per token, between cursor positions. */
export function getInputSegments(input: InputState, options: DisplayOptions): InputSegment[] {
  const { tokens, cursorIndex } = input;
  let literalCharacters: string[] = [];

  return layOutTokens(tokens).map((layout, index) => {
    if (getRole(tokens, index) === "literal" && isNumberStart(tokens, index)) {
      literalCharacters = formatLiteralCharacters(tokens, index, options.numberLocale);
    }
    const tokenText =
      literalCharacters.shift() ?? formatToken(layout.token, index, tokens, options);
    return {
      text: (layout.startsFactor ? PRODUCT_SIGN : "") + addParentheses(tokenText, layout),
      startIndex: index,
      endIndex: index + 1,
      isSupplied: layout.token === "]" && index >= cursorIndex,
    };
  });
}
