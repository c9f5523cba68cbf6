import { isMinus } from "@/lib/numbers/paste/buildExpression";
import { createFailure } from "@/lib/numbers/paste/createFailure";
import { joinLexemes, type Lexeme } from "@/lib/numbers/paste/scanText";
import type { NumberLocale } from "@/lib/numbers/types";

import { findCalculations, getNeighbor, isCasedWord, type Span } from "./findCalculations";
import { hasNumber, isPrice } from "./scanListText";
import type { AmountSource, RowFailure } from "./types";
import { isUnitWord } from "./vocabulary";

interface Candidate extends Span {
  lexemes: Lexeme[];
}

const TIMES_PATTERN = /^[xх×*@]$/;
const MAGNITUDE_PATTERN = /^[万萬千億亿만천억]$/;
/** "#4" is an ordinal, and "▲50" is negative in Japan but a rise elsewhere. */
const NUMBER_PREFIX_PATTERN = /^[#▲△▼▽]$/;
/** A dash is not one of them here, because "rent 100 - 20" may be a subtraction. */
const SEPARATOR_PATTERN = /^(?:[:=…]|\.\.+)$/;

/** Whether the number belongs to the note, as in "7up", "B12", "#4", "0.25 kg" or "2% milk". */
function isPartOfNote(
  lexemes: readonly Lexeme[],
  { start, end, lexemes: own }: Candidate,
): boolean {
  const before = lexemes[start - 1];
  const after = lexemes[end];
  const nextWord = getNeighbor(lexemes, end - 1, 1);
  if (nextWord?.type === "word" && own.at(-1)?.type === "number" && isUnitWord(nextWord.text))
    return true;
  if (NUMBER_PREFIX_PATTERN.test(before?.text ?? "") || MAGNITUDE_PATTERN.test(before?.text ?? ""))
    return true;
  // In "taxi 12e" the letter may be the euro or the constant.
  if (after?.text === "¢" || (own.length === 2 && own[1]?.text === "e")) return true;
  if (own.at(-1)?.type === "postfix" && own.filter(({ type }) => type === "number").length === 1)
    return true;
  if (isPrice(own)) return false;
  return (
    isCasedWord(before) ||
    after?.type === "word" ||
    (isMinus(after) && lexemes[end + 1]?.type === "word")
  );
}

/** "2x milk 3.20" does not say whether 3.20 is the price of one or of both. */
function isDetachedQuantity(lexemes: readonly Lexeme[], { start, end }: Candidate): boolean {
  return (
    TIMES_PATTERN.test(getNeighbor(lexemes, start, -1)?.text ?? "") ||
    TIMES_PATTERN.test(getNeighbor(lexemes, end - 1, 1)?.text ?? "")
  );
}

/** "iPhone 15 999" is one number only where the user's locale groups digits with spaces. */
function hasAmbiguousSpace(
  lexemes: readonly Lexeme[],
  amount: Candidate,
  numberLocale: NumberLocale,
): boolean {
  return (
    /^\d+ \d/.test(amount.lexemes[0]?.text ?? "") &&
    getNeighbor(lexemes, amount.start, -1)?.type === "word" &&
    numberLocale.groupSeparator.trim() !== ""
  );
}

/** "1100-1300" and "555-1234" are a range or a code more often than a negative difference. */
function isRange({ lexemes }: Candidate): boolean {
  const [low, dash, high, ...rest] = lexemes.filter(({ type }) => type !== "currency");
  if (low?.type !== "number" || !isMinus(dash) || high?.type !== "number" || rest.length > 0)
    return false;
  const readDigits = ({ text }: Lexeme): number => Number(text.replace(/\D/g, ""));
  return isPrice([low]) === isPrice([high]) && readDigits(low) < readDigits(high);
}

/** Whether `result` follows `calculation` as in "2 x 1.89 = 3.78" or "2 x 1.89  3.78". */
function isStatedResult(
  lexemes: readonly Lexeme[],
  calculation: Candidate,
  result: Candidate,
): boolean {
  const isCalculated = calculation.lexemes
    .slice(1)
    .some(({ type }) => type !== "number" && type !== "currency" && type !== "space");
  const gap = joinLexemes(lexemes.slice(calculation.end, result.start)).trim();
  return (
    isCalculated && (gap === "=" || gap === "≈" || (gap === "" && isPrice(calculation.lexemes)))
  );
}

/** In "3 € 50" and "eggs 12 EUR 3", the currency may belong to either number or to both. */
function isCurrencyShared(lexemes: readonly Lexeme[], price: Candidate): boolean {
  return (
    price.lexemes.at(-1)?.type === "currency" &&
    !isPrice(price.lexemes.slice(0, -1)) &&
    getNeighbor(lexemes, price.end - 1, 1)?.type === "number"
  );
}

/** Among several numbers, the amount is the only price, or else the one after a separator. */
function chooseCandidate(
  lexemes: readonly Lexeme[],
  candidates: readonly Candidate[],
): Candidate | undefined {
  const last = candidates.at(-1);
  if (candidates.length === 1 || !last) return last;
  const [price, otherPrice] = candidates.filter((candidate) => isPrice(candidate.lexemes));
  if (otherPrice) return undefined;
  if (price) {
    if (price !== last && isCurrencyShared(lexemes, price)) return undefined;
    const hasCurrency = price.lexemes.some(({ type }) => type === "currency");
    return price === last || price.start === 0 || hasCurrency ? price : undefined;
  }
  const separated = candidates.filter(({ start }) =>
    SEPARATOR_PATTERN.test(getNeighbor(lexemes, start, -1)?.text ?? ""),
  );
  return separated[0] === last && last.end === lexemes.length ? last : undefined;
}

/** Finds the one amount among the words of a line, and the span that it takes from the note. */
export function selectAmount(
  lexemes: readonly Lexeme[],
  numberLocale: NumberLocale,
): { amount: AmountSource | RowFailure; span?: Span } {
  const numbers = findCalculations(lexemes)
    .map((span): Candidate => ({ ...span, lexemes: lexemes.slice(span.start, span.end) }))
    .filter((candidate) => hasNumber(candidate.lexemes));
  const candidates = numbers.filter((candidate) => !isPartOfNote(lexemes, candidate));
  const [first] = candidates;
  const hasDetachedQuantity = numbers.some((number) => isDetachedQuantity(lexemes, number));
  if (!first || (hasDetachedQuantity && numbers.length === 1)) {
    return { amount: createFailure("noAmount", joinLexemes(lexemes)) };
  }

  const [calculation, result] = candidates.slice(-2);
  const hasEarlierPrice = candidates.slice(0, -2).some((candidate) => isPrice(candidate.lexemes));
  if (calculation && result && !hasEarlierPrice && isStatedResult(lexemes, calculation, result)) {
    return {
      amount: { ok: true, calculation: calculation.lexemes, statedResult: result.lexemes },
      span: { start: calculation.start, end: result.end },
    };
  }

  const chosen = hasDetachedQuantity ? undefined : chooseCandidate(lexemes, candidates);
  if (!chosen || isRange(chosen) || hasAmbiguousSpace(lexemes, chosen, numberLocale)) {
    return { amount: createFailure("severalAmounts", joinLexemes(lexemes.slice(first.start))) };
  }
  // A trailing minus stays with its number, so that "1.00-" is refused and not read as positive.
  const hasTrailingMinus = isMinus(lexemes[chosen.end]) && lexemes[chosen.end + 1]?.type !== "word";
  const end = chosen.end + (hasTrailingMinus ? 1 : 0);
  return {
    amount: { ok: true, calculation: lexemes.slice(chosen.start, end) },
    span: { start: chosen.start, end },
  };
}
