import { createFailure } from "@/lib/numbers/paste/createFailure";
import type { Lexeme } from "@/lib/numbers/paste/scanText";
import type { NumberLocale } from "@/lib/numbers/types";

import type { Span } from "./findCalculations";
import { hasYear } from "./parseDate";
import { hasNoteText, hasNumber, scanListText } from "./scanListText";
import { selectAmount } from "./selectAmount";
import type { EntryDraft } from "./types";

const BULLET_PATTERN =
  /^(?:[•◦▪‣●○・☐☑✓✔]\s*|[*·>]\s+|[-–—](?=\s*[^-\s\d.,($€£¥₹])\s*)?(?:\[[ xX]?\]\s*)?/;
const ORDINAL_PATTERN = /^(?:\(?\d{1,3}\)|\d{1,3}[.、．](?![\d０-９]))\s*(?=[^-+*/×÷−\s])/;
/** A dash that may be a bullet or a minus, because a number follows it after a space. */
const DASH_BEFORE_NUMBER_PATTERN = /^[-–—]\s+(?=[\d.,($€£¥₹])/;
const NOTE_EDGE_PATTERN = /^(?:\s+|[-–—:=≈,;|_…·>→]|\.\.+)$/;

export interface TextLineOptions {
  numberLocale: NumberLocale;
  hasDashBullets: boolean;
}

/** Whether dashes are bullets in this list: one precedes a word, or every item starts with one. */
export function detectDashBullets(itemTexts: readonly string[]): boolean {
  return (
    itemTexts.some((text) => /^[-–—]\s+[^\s\d.,($€£¥₹]/.test(text)) ||
    (itemTexts.length > 1 && itemTexts.every((text) => /^[-–—]\s/.test(text)))
  );
}

/** Removes spaces, separators and dot leaders from both ends of a part of the note. */
function trimSeparators(lexemes: readonly Lexeme[]): Lexeme[] {
  const isEdge = (index: number): boolean => {
    const text = lexemes[index]?.text ?? "";
    return NOTE_EDGE_PATTERN.test(text) || (text === "." && lexemes[index - 1]?.type !== "word");
  };
  let start = 0;
  let end = lexemes.length;
  while (start < end && isEdge(start)) start++;
  while (start < end && isEdge(end - 1)) end--;
  return lexemes.slice(start, end);
}

function getNote(source: string, lexemes: readonly Lexeme[], amountSpan?: Span): string {
  const parts = amountSpan
    ? [lexemes.slice(0, amountSpan.start), lexemes.slice(amountSpan.end)]
    : [lexemes];
  return parts
    .map((part) => {
      const words = trimSeparators(part);
      const last = words.at(-1);
      return last ? source.slice(words[0]?.index, last.index + last.text.length) : "";
    })
    .join(" ")
    .trim();
}

/** Takes a date from the start or the end of a line. One in the middle belongs to the note. */
function extractDate(lexemes: Lexeme[]): { dateText?: string; rest: Lexeme[] } {
  const isDate = (lexeme?: Lexeme): lexeme is Lexeme =>
    lexeme?.type === "date" && hasYear(lexeme.text);
  const [first] = lexemes;
  const last = lexemes.at(-1);
  // The space after the date stays, so that a dash that follows it is judged as a separator.
  if (isDate(first)) return { dateText: first.text, rest: lexemes.slice(1) };
  return isDate(last) ? { dateText: last.text, rest: lexemes.slice(0, -1) } : { rest: lexemes };
}

/** Whether the line is one calculation without a note, in which every dash is a minus. */
function isBareCalculation(lexemes: readonly Lexeme[]): boolean {
  const symbols = lexemes.filter(({ type }) => type !== "space" && type !== "currency");
  const hasAdjacentNumbers = symbols.some(
    ({ type }, index) => type === "number" && symbols[index - 1]?.type === "number",
  );
  return hasNumber(lexemes) && !hasNoteText(lexemes) && !hasAdjacentNumbers;
}

/** Reads a free-text line such as "milk 3.20" or "2 x 1,89 pasta". */
export function readTextLine(
  text: string,
  { numberLocale, hasDashBullets }: TextLineOptions,
): EntryDraft {
  const unbulletedText = text.trim().replace(BULLET_PATTERN, "").replace(ORDINAL_PATTERN, "");
  const hasUnclearDash = !hasDashBullets && DASH_BEFORE_NUMBER_PATTERN.test(unbulletedText);
  const { source, lexemes } = scanListText(
    hasDashBullets ? unbulletedText.replace(DASH_BEFORE_NUMBER_PATTERN, "") : unbulletedText,
  );

  if (isBareCalculation(lexemes))
    return { kind: "entry", note: "", amount: { ok: true, calculation: lexemes } };
  if (hasUnclearDash)
    return { kind: "entry", note: source, amount: createFailure("unreadable", source) };

  const { dateText, rest } = extractDate(lexemes);
  const { amount, span } = selectAmount(rest, numberLocale);
  return { kind: "entry", note: getNote(source, rest, span), amount, dateText };
}
