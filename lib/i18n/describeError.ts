import type { PastedRowErrorCode } from "@/lib/transfer/types";

import { en } from "./translations/en";
import type { Translate } from "./types";

type CalculationErrorCode = keyof typeof en.errors;

function isCalculationError(errorCode: string): errorCode is CalculationErrorCode {
  return errorCode in en.errors;
}

/** Returns the user's message for an error of a calculation or of pasted text. */
export function describeError(
  t: Translate,
  {
    errorCode,
    excerpt = "",
  }: { errorCode: CalculationErrorCode | PastedRowErrorCode; excerpt?: string },
): string {
  return isCalculationError(errorCode)
    ? t(`errors.${errorCode}`)
    : t(`pasteErrors.${errorCode}`, { excerpt });
}
