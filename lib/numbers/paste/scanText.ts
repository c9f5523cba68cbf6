import { CURRENCY_ABBREVIATION_PATTERN, CURRENCY_SIGN_PATTERN, isCurrencyWord } from "./currencies";
import { DATE_PATTERN } from "./datePattern";

export type LexemeType =
  | "space"
  | "date"
  | "time"
  | "number"
  | "currency"
  | "operator"
  | "postfix"
  | "constant"
  | "function"
  | "radical"
  | "superscript"
  | "openParenthesis"
  | "closeParenthesis"
  | "word"
  | "other";

export interface Lexeme {
  type: LexemeType;
  text: string;
  /** The offset of `text` in the scanned text. */
  index: number;
}

/** A space joins only a group of exactly three digits. */
const SPACE_GROUPED_DIGITS = /\d{1,3}(?:[ \u00a0\u2007\u2009\u202f]\d{3}(?!\d))+/;
/** The mark in ".5" starts a number; the one in "milk,5" does not. */
const LEADING_MARK = /(?<=^|[-+*/^(=:×÷−√$€£\s]|\dx)[.,٫]/;
/** Every mark between digits is included, valid or not, so that "1,2,3" is refused as a whole. */
const MARKED_DIGITS = /(?:[.,٫٬'’ʼ]\d+)*/;
/** A whole price such as "12,-", an unfinished "12." or a literal that is displayed rounded. */
const ENDING = /(?:[.,][-–—]{1,2}(?!\s*[\d(])|[.,٫](?![.,])|…(?!…|\s*\d))?/;
const EXPONENT = /(?:[Ee][-+−]?\d+…?)?/;
const NUMBER_PATTERN = new RegExp(
  `(?:${SPACE_GROUPED_DIGITS.source}|(?:${LEADING_MARK.source})?\\d+)` +
    MARKED_DIGITS.source +
    ENDING.source +
    EXPONENT.source,
  "y",
);

/** The first rule that matches at an offset wins. */
const RULES: readonly { type: LexemeType; pattern: RegExp }[] = [
  { type: "space", pattern: /\s+/y },
  { type: "date", pattern: DATE_PATTERN },
  { type: "time", pattern: /\d\d?:\d\d(?::\d\d)?(?![.,]?\d)/y },
  { type: "number", pattern: NUMBER_PATTERN },
  { type: "operator", pattern: /\*\*|[-+*/^−–—‐‑‒﹣×✕✖⨯∗·⋅∙÷∕⁄]|(?<=\d ):(?= \d)/y },
  { type: "postfix", pattern: /[%٪!]/y },
  { type: "openParenthesis", pattern: /\(/y },
  { type: "closeParenthesis", pattern: /\)/y },
  {
    type: "function",
    pattern: /(?:(?:arc|a)?(?:sin|cos|tan)|(?:sin|cos|tan)⁻¹|ln|log|sqrt|root) ?\(/iy,
  },
  // On its own, "pie" is a word and not π·e.
  { type: "word", pattern: /(?<![^\s:])pie(?![^\s:])/y },
  {
    type: "constant",
    pattern:
      /π|(?:pi|e)(?=(?:pi|e){0,8}(?:(?:a?(?:sin|cos|tan)|ln|log|sqrt|root)\(|[-\s\d+*/^%!()=−×÷π√²³¹⁰-⁻]|$))/y,
  },
  { type: "radical", pattern: /[√∛∜]/y },
  { type: "superscript", pattern: /⁻?[⁰¹²³⁴-⁹]+/y },
  { type: "currency", pattern: CURRENCY_ABBREVIATION_PATTERN },
  { type: "currency", pattern: CURRENCY_SIGN_PATTERN },
  { type: "word", pattern: /(?:(?!π)[\p{L}\p{M}])+/uy },
  { type: "other", pattern: /\.{2,}|[\ud800-\udbff][\udc00-\udfff]/y },
];
/** The Latin and Cyrillic letters that are typed for a multiplication sign. */
const TIMES_LETTER_PATTERN = /^[xXхХ]$/;

function classifyWord(word: string): LexemeType {
  if (TIMES_LETTER_PATTERN.test(word)) return "operator";
  return isCurrencyWord(word) ? "currency" : "word";
}

function scanLexeme(text: string, index: number): Lexeme {
  for (const { type, pattern } of RULES) {
    pattern.lastIndex = index;
    if (!pattern.test(text)) continue;
    const match = text.slice(index, pattern.lastIndex);
    return { type: type === "word" ? classifyWord(match) : type, text: match, index };
  }
  return { type: "other", text: text.charAt(index), index };
}

/** Splits the output of `normalizeCharacters` into lexemes that concatenate to `text`. */
export function scanText(text: string): Lexeme[] {
  const lexemes: Lexeme[] = [];
  for (let index = 0; index < text.length;) {
    const lexeme = scanLexeme(text, index);
    lexemes.push(lexeme);
    index += lexeme.text.length;
  }
  return lexemes;
}

export function joinLexemes(lexemes: readonly Lexeme[]): string {
  return lexemes.map((lexeme) => lexeme.text).join("");
}
