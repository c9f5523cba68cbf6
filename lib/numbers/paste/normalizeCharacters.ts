/** Bidi controls, the soft hyphen, the zero-width space, the word joiner and the byte-order mark. */
const INVISIBLE_PATTERN = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const NON_ASCII_PATTERN = /[^\u0000-\u007f]/;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const DIGIT_PATTERN = /\p{Nd}/gu;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, "");
}

/** Unicode encodes decimal digits in contiguous runs of whole sets, each ascending from zero. */
function convertDigit(digit: string): string {
  if (digit <= "9") return digit;
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (String.fromCodePoint(runStart - 1).search(DIGIT_PATTERN) === 0) runStart--;
  return String((codePoint - runStart) % 10);
}

/**
 * Converts full-width forms and every script's decimal digits to ASCII. Each code point maps to
 * one code point. NFKC is unsuitable because it turns "2²" into "22".
 */
export function normalizeCharacters(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text;
  return text
    .replace(FULL_WIDTH_PATTERN, (form) =>
      String.fromCharCode(form.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(DIGIT_PATTERN, convertDigit);
}
