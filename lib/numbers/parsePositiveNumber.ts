import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import type { EvaluationErrorCode } from "@/lib/calculator/types";

import { parsePastedExpression } from "./parsePastedExpression";
import type { PasteErrorCode } from "./paste/types";
import type { NumberLocale } from "./types";

export type PositiveNumberResult =
  | { ok: true; value: string }
  | { ok: false; errorCode: "notPositive" }
  | { ok: false; errorCode: PasteErrorCode | EvaluationErrorCode; excerpt?: string };

/** Reads the text of a number field by the rules for pasted text. */
export function parsePositiveNumber(
  text: string,
  numberLocale: NumberLocale,
): PositiveNumberResult {
  if (text.trim() === "") return { ok: false, errorCode: "notPositive" };
  const parsed = parsePastedExpression(text, numberLocale);
  if (!parsed.ok) return parsed;
  const evaluation = evaluateExpression(parsed.expression, "deg");
  if (evaluation.ok && Number(evaluation.value) <= 0)
    return { ok: false, errorCode: "notPositive" };
  return evaluation;
}
