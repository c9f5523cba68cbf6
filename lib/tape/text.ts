const COMBINING_ACCENT_PATTERN = /([a-z])[\u0300-\u036f]+/g;
/** Letters that Unicode normalization does not reduce to their search form. */
const LETTER_FOLDS: Record<string, string> = {
  ı: "i",
  ß: "ss",
  ł: "l",
  ø: "o",
  đ: "d",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  "’": "'",
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join("")}]`, "g");

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("");
}

/** Returns a title or note as it is stored: one trimmed line without control characters. */
export function normalizeLabel(text: string): string {
  return text.replace(/[\u0000-\u001f\u007f\u0085\u2028\u2029]+/g, " ").trim();
}

/** Returns the stored form of `text`, cut to `maxLength` code points. */
export function limitLabel(text: string, maxLength: number): string {
  return truncateCodePoints(normalizeLabel(text), maxLength).trimEnd();
}

/**
 * Removes differences of case, character width, spacing and Latin accents. The database stores
 * this form in its search columns, so a change here requires a migration.
 */
export function foldSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, "$1")
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim()
    .normalize("NFC");
}
