import type { NumberLocale } from "@/lib/numbers/types";

import { createFailure } from "./createFailure";
import type { PasteFailure } from "./types";

export type DecimalMark = "." | ",";

/** How the numbers of one pasted text are read. */
export interface NumberConvention {
  decimalMark: DecimalMark;
  /** Whether the text has both a number that needs a decimal point and one that needs a comma. */
  isMixed: boolean;
}

const LITERAL_PATTERNS: Record<DecimalMark, RegExp> = {
  ".": /^([^.٫e]*)(?:[.٫](\d*))?(?:e([-+]?\d+))?$/i,
  ",": /^([^,٫e]*)(?:[,٫](\d*))?(?:e([-+]?\d+))?$/i,
};
/** Ungrouped digits, groups of three with one mark, or the Indian "12,34,567". */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}(\D)\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})$/;

/** Returns the canonical literal for a `number` lexeme, or null if it is invalid with `decimalMark`. */
function convertLiteral(text: string, decimalMark: DecimalMark): string | null {
  const literal = text
    .replace(/…|[-–—]+$/g, "")
    .replace("−", "-")
    .replace(/\s/g, " ");
  const [, integer, fraction, exponent] = LITERAL_PATTERNS[decimalMark].exec(literal) ?? [];
  if (integer === undefined || !INTEGER_PATTERN.test(integer)) return null;
  // A mantissa has no grouping, so "6.022e23" is not 6022e23 in a comma locale.
  if (exponent && /[.,]/.test(integer)) return null;
  const digits = integer.replace(/^0+|\D/g, "") || "0";
  return digits + (fraction ? `.${fraction}` : "") + (exponent ? `E${exponent}` : "");
}

function getOtherMark(decimalMark: DecimalMark): DecimalMark {
  return decimalMark === "." ? "," : ".";
}

/** Keeps the convention of `numberLocale` unless more of `numberTexts` are valid only in the other. */
export function detectConvention(
  numberTexts: readonly string[],
  numberLocale: NumberLocale,
): NumberConvention {
  const localMark = numberLocale.decimalSeparator === "," ? "," : ".";
  const otherMark = getOtherMark(localMark);
  let localCount = 0;
  let otherCount = 0;
  for (const text of numberTexts) {
    const isLocal = convertLiteral(text, localMark) !== null;
    const isOther = convertLiteral(text, otherMark) !== null;
    if (isLocal && !isOther) localCount++;
    if (isOther && !isLocal) otherCount++;
  }
  return {
    decimalMark: otherCount > localCount ? otherMark : localMark,
    isMixed: localCount > 0 && otherCount > 0,
  };
}

/** Reads a `number` lexeme. In a mixed text, a number with two readings ("1.234") is refused. */
export function readNumber(
  text: string,
  { decimalMark, isMixed }: NumberConvention,
): { ok: true; literal: string } | PasteFailure {
  const literal = convertLiteral(text, decimalMark);
  if (literal !== null && !isMixed) return { ok: true, literal };
  const otherLiteral = convertLiteral(text, getOtherMark(decimalMark));
  if (literal === null) {
    return createFailure(otherLiteral === null ? "invalidNumber" : "mixedFormats", text);
  }
  return otherLiteral === null || otherLiteral === literal
    ? { ok: true, literal }
    : createFailure("mixedFormats", text);
}
