import { evaluateExpression } from "@/lib/calculator/evaluateExpression";

import { buildExpression, getNumberTexts } from "./paste/buildExpression";
import { createFailure } from "./paste/createFailure";
import { normalizeCharacters, removeInvisibleCharacters } from "./paste/normalizeCharacters";
import { detectConvention } from "./paste/readNumber";
import { scanText } from "./paste/scanText";
import { MAX_PASTED_TEXT_LENGTH, type PasteResult } from "./paste/types";
import type { NumberLocale } from "./types";

/** Several times the longest canonical expression, to allow for spaces and grouping marks. */
const MAX_SCANNED_LENGTH = 2000;

/** An expression such as "1/0" is well-formed: its error belongs to the input line. */
function isWellFormed(expression: string): boolean {
  const result = evaluateExpression(expression, "deg");
  return (
    result.ok || (result.errorCode !== "syntax" && result.errorCode !== "unbalancedParentheses")
  );
}

/** Converts pasted text to a canonical expression, or names the part that cannot be read. */
export function parsePastedExpression(text: string, numberLocale: NumberLocale): PasteResult {
  if (text.length > MAX_PASTED_TEXT_LENGTH) return createFailure("textTooLong", "");
  const visibleText = removeInvisibleCharacters(text).trim();
  if (visibleText === "") return createFailure("empty", "");
  if (visibleText.length > MAX_SCANNED_LENGTH)
    return createFailure("expressionTooLong", visibleText);

  const lexemes = scanText(normalizeCharacters(visibleText).replace(/^=|=$/g, "").trim());
  const result = buildExpression(lexemes, detectConvention(getNumberTexts(lexemes), numberLocale));
  return !result.ok || isWellFormed(result.expression)
    ? result
    : createFailure("unreadable", visibleText);
}
