import { MINUS_SIGN } from "@/lib/numbers/formatResult";

const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

const GLYPHS: Readonly<Record<string, string>> = {
  "-": MINUS_SIGN,
  "*": "×",
  "/": "÷",
  pi: "π",
  "sqrt(": "√(",
};

/** The exponents and root indexes that are short enough to read as superscripts. */
export const SMALL_INTEGER_PATTERN = /^\d{1,3}$/;

/** Returns how the canonical text of a token other than a number is drawn. */
export function getGlyph(tokenText: string): string {
  return GLYPHS[tokenText] ?? tokenText;
}

/** Returns `integerText`, which may start with "-", in superscript characters. */
export function formatSuperscript(integerText: string): string {
  return integerText
    .replace("-", "⁻")
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}
