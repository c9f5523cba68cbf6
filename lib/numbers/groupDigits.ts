import type { NumberLocale } from "./types";

const PRIMARY_GROUP_SIZE = 3;

/** Returns whether a group separator precedes digit `digitIndex` of `digitCount` integer digits. */
export function isGroupStart(
  digitIndex: number,
  digitCount: number,
  numberLocale: NumberLocale,
): boolean {
  if (digitIndex === 0 || digitCount < numberLocale.minGroupedDigits) return false;
  const secondaryDigitCount = digitCount - digitIndex - PRIMARY_GROUP_SIZE;
  return secondaryDigitCount >= 0 && secondaryDigitCount % numberLocale.secondaryGroupSize === 0;
}

/** Returns `integerDigits` with the group separators of `numberLocale`. */
export function groupDigits(integerDigits: string, numberLocale: NumberLocale): string {
  if (integerDigits.length < numberLocale.minGroupedDigits) return integerDigits;
  let text = "";
  for (let index = 0; index < integerDigits.length; index += 1) {
    if (isGroupStart(index, integerDigits.length, numberLocale)) {
      text += numberLocale.groupSeparator;
    }
    text += integerDigits.charAt(index);
  }
  return text;
}
