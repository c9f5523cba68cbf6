import { isMinus } from "@/lib/numbers/paste/buildExpression";
import { joinLexemes, type Lexeme } from "@/lib/numbers/paste/scanText";

/** The lexemes from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

const TRUE_MINUS = "−";
const PERCENTAGE_PATTERN = /^\s*[\d.,٫]+\s*[%٪]$/;
const IMPLICIT_FACTOR_TYPES = new Set(["openParenthesis", "function", "constant", "radical"]);

/** Returns the nearest lexeme after (`step` 1) or before (`step` -1) `index` that is not a space. */
export function getNeighbor(
  lexemes: readonly Lexeme[],
  index: number,
  step: 1 | -1,
): Lexeme | undefined {
  const adjacent = lexemes[index + step];
  return adjacent?.type === "space" ? lexemes[index + 2 * step] : adjacent;
}

/** Scripts without letter case, such as Japanese, put no space between a word and an amount. */
export function isCasedWord(lexeme: Lexeme | undefined): boolean {
  return lexeme?.type === "word" && lexeme.text.toLowerCase() !== lexeme.text.toUpperCase();
}

/** "Coupon -1.00" and "Coupon: - 1.00" have a sign; "Milk - 3.20" and "Milk-3.20" do not. */
function isLeadingSign(lexemes: readonly Lexeme[], index: number): boolean {
  const lexeme = lexemes[index];
  if (!isMinus(lexeme) && lexeme?.text !== "+") return false;
  const previous = getNeighbor(lexemes, index, -1);
  if (index === 0 || lexeme?.text === TRUE_MINUS || /^[:=≈]$/.test(previous?.text ?? ""))
    return true;
  const before = lexemes[index - 1];
  const isAttachedToWord =
    isCasedWord(before) || before?.type === "operator" || before?.type === "number";
  return !isAttachedToWord && lexemes[index + 1]?.type !== "space";
}

/**
 * Beside a note, the dash in "Route 66 - 12.50" and the colon in "Room 4 : 80" are separators. The
 * dash before a final percentage, as in "shirt 20 - 10%", is a minus.
 */
function isSeparator(lexemes: readonly Lexeme[], index: number): boolean {
  const lexeme = lexemes[index];
  const isSpaced = lexemes[index - 1]?.type === "space" || lexemes[index + 1]?.type === "space";
  if (lexeme?.text === ":") return true;
  if (!isMinus(lexeme) || lexeme?.text === TRUE_MINUS || !isSpaced) return false;
  return !PERCENTAGE_PATTERN.test(joinLexemes(lexemes.slice(index + 1)));
}

/** Returns where the longest complete calculation from `start` ends and where scanning stopped. */
function scanCalculation(lexemes: readonly Lexeme[], start: number): { end: number; stop: number } {
  let expectsOperand = true;
  let depth = 0;
  let end = start;
  let index = start;
  for (let lexeme = lexemes[index]; lexeme; lexeme = lexemes[++index]) {
    const { type } = lexeme;
    if (type === "space") continue;
    const followsSpace = lexemes[index - 1]?.type === "space";
    if (!followsSpace && IMPLICIT_FACTOR_TYPES.has(type)) expectsOperand = true;

    if (expectsOperand) {
      if (type === "number" || type === "constant") expectsOperand = false;
      else if (type === "openParenthesis" || type === "function") depth++;
      else if (type === "operator") {
        if (index === start ? !isLeadingSign(lexemes, index) : !isMinus(lexeme)) break;
        // In "EUR - 3.20" the dash follows a word like any other.
        if (depth === 0 && index > start && lexemes[index + 1]?.type === "space") break;
      } else if (type !== "currency" && type !== "radical") break;
    } else if (type === "operator") {
      if (depth === 0 && isSeparator(lexemes, index)) break;
      expectsOperand = true;
    } else if (type === "closeParenthesis" && depth > 0) {
      depth--;
    } else if (type === "currency") {
      // In "eggs 12 $3.49" the sign belongs to the next number; "3€50" stays whole, to be refused.
      expectsOperand = lexemes[index + 1]?.type === "number";
      if (expectsOperand && followsSpace) break;
    } else if (type !== "postfix" && type !== "superscript") {
      break;
    }
    if (!expectsOperand && depth === 0) end = index + 1;
  }
  return { end, stop: index };
}

/** Returns the complete calculations among the words of a line, in one pass. */
export function findCalculations(lexemes: readonly Lexeme[]): Span[] {
  const spans: Span[] = [];
  for (let start = 0; start < lexemes.length;) {
    if (lexemes[start]?.type === "space") {
      start++;
      continue;
    }
    const { end, stop } = scanCalculation(lexemes, start);
    if (end > start) spans.push({ start, end });
    start = Math.max(stop, start + 1);
  }
  return spans;
}
