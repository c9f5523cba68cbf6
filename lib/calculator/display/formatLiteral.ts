import { parseDecimalDigits } from "@/lib/numbers/decimalDigits";
import { formatResult, MINUS_SIGN } from "@/lib/numbers/formatResult";
import { groupDigits } from "@/lib/numbers/groupDigits";
import { roundForDisplay } from "@/lib/numbers/roundForDisplay";
import type { NumberLocale } from "@/lib/numbers/types";

const LITERAL_PARTS_PATTERN = /^0*(\d*)\.?(\d*)(E.*)?$/;

/**
 * Formats the text of a number token with its typed decimals. A literal that Auto precision would
 * round is drawn rounded with a trailing "…". A malformed literal is returned as it is.
 */
export function formatLiteral(literal: string, numberLocale: NumberLocale): string {
  const number = parseDecimalDigits(literal);
  if (!number) return literal;

  if (roundForDisplay(number, "auto").number.digits !== number.digits) {
    return `${formatResult(literal, { numberLocale, precision: "auto", minFractionDigits: 0 })}…`;
  }

  const [, integer, fraction, exponent = ""] = LITERAL_PARTS_PATTERN.exec(literal) ?? [];
  const integerDigits = integer || "0";
  return (
    (exponent ? integerDigits : groupDigits(integerDigits, numberLocale)) +
    (fraction ? numberLocale.decimalSeparator + fraction : "") +
    exponent.replace("+", "").replace("-", MINUS_SIGN)
  );
}
