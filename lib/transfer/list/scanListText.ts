import {
  normalizeCharacters,
  removeInvisibleCharacters,
} from "@/lib/numbers/paste/normalizeCharacters";
import { type Lexeme, scanText } from "@/lib/numbers/paste/scanText";

/** Currency codes that an uppercase shopping list more likely uses as words. */
const WORD_LIKE_CODES = new Set("ALL AMD BAM BOB COP CUP GEL MAD MOP PEN PHP SOS TOP".split(" "));
const PRICE_PATTERN = /\d[.,٫](?:\d\d|[-–—]+)$/;

export interface ScannedText {
  /** The text that lexeme offsets refer to, in the characters that the user wrote. */
  source: string;
  lexemes: Lexeme[];
}

/** Scans a line or a cell of a list, where words and punctuation surround the numbers. */
export function scanListText(text: string): ScannedText {
  const visibleText = removeInvisibleCharacters(text).trim();
  const normalizedText = normalizeCharacters(visibleText);
  const lexemes = scanText(normalizedText).flatMap((lexeme): Lexeme | Lexeme[] => {
    if (WORD_LIKE_CODES.has(lexeme.text)) return { ...lexeme, type: "word" };
    if (lexeme.text === "@") return { ...lexeme, type: "operator" };
    if (lexeme.type !== "number" || !/[.,]$/.test(lexeme.text)) return lexeme;
    // The last mark in "milk 3.20, organic" is punctuation.
    const number = { ...lexeme, text: lexeme.text.slice(0, -1) };
    return [
      number,
      { type: "other", text: lexeme.text.slice(-1), index: lexeme.index + number.text.length },
    ];
  });
  // Only digits outside the Basic Multilingual Plane change the length when normalized.
  return {
    source: normalizedText.length === visibleText.length ? visibleText : normalizedText,
    lexemes,
  };
}

/** Whether `lexemes` hold anything that cannot be part of a calculation. */
export function hasNoteText(lexemes: readonly Lexeme[]): boolean {
  return lexemes.some(
    ({ type }) => type === "word" || type === "other" || type === "date" || type === "time",
  );
}

export function hasNumber(lexemes: readonly Lexeme[]): boolean {
  return lexemes.some(({ type }) => type === "number");
}

/** Whether `lexemes` hold a currency or a number with cents. */
export function isPrice(lexemes: readonly Lexeme[]): boolean {
  return lexemes.some(
    ({ type, text }) => type === "currency" || (type === "number" && PRICE_PATTERN.test(text)),
  );
}
