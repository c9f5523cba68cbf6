const SEPARATOR_PATTERN = /[.,٫]/;

/**
 * If `nextText` is `previousText` with one separator typed into it, replaces that separator with
 * `decimalSeparator`. Any other change, such as a paste, is returned as it is.
 */
export function localizeTypedSeparator(
  previousText: string,
  nextText: string,
  decimalSeparator: string,
): string {
  const index = nextText
    .split("")
    .findIndex((character, offset) => character !== previousText[offset]);
  const prefix = nextText.slice(0, index);
  const suffix = nextText.slice(index + 1);
  const isTypedSeparator =
    prefix + suffix === previousText && SEPARATOR_PATTERN.test(nextText.charAt(index));
  return isTypedSeparator ? prefix + decimalSeparator + suffix : nextText;
}
