import type { NumberFormat, NumberLocale } from "./types";

export interface DeviceSeparators {
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

const EXPLICIT_LOCALES: Record<Exclude<NumberFormat, "auto">, NumberLocale> = {
  comma: { decimalSeparator: ",", groupSeparator: ".", secondaryGroupSize: 3, minGroupedDigits: 4 },
  point: { decimalSeparator: ".", groupSeparator: ",", secondaryGroupSize: 3, minGroupedDigits: 4 },
};

const DECIMAL_SEPARATOR_PATTERN = /^[.,]$/;
const GROUP_SEPARATOR_PATTERN = /^[.,'’\s]$/;
const DIGIT_RUN_PATTERN = /\p{Nd}+/gu;
const BIDI_MARK_PATTERN = /[\u061c\u200e\u200f]/g;

const localeCache = new Map<string, NumberLocale>();

/** Replaces the separators of Arabic-Indic digits with those that go with Latin digits. */
function normalizeSeparators(text: string): string {
  return text
    .replace(BIDI_MARK_PATTERN, "")
    .replace("\u066b", ".")
    .replace(/\u066c/g, ",");
}

/** Returns `locale` with each given separator that is usable. The two never end up equal. */
function applySeparators(locale: NumberLocale, separators: DeviceSeparators): NumberLocale {
  const decimalCandidate = normalizeSeparators(separators.decimalSeparator ?? "");
  const decimalSeparator = DECIMAL_SEPARATOR_PATTERN.test(decimalCandidate)
    ? decimalCandidate
    : locale.decimalSeparator;
  const groupCandidates = [
    normalizeSeparators(separators.digitGroupingSeparator ?? ""),
    locale.groupSeparator,
  ];
  const groupSeparator =
    groupCandidates.find(
      (candidate) => GROUP_SEPARATOR_PATTERN.test(candidate) && candidate !== decimalSeparator,
    ) ?? (decimalSeparator === "." ? "," : ".");
  // A breaking space would let a number wrap between its groups.
  return { ...locale, decimalSeparator, groupSeparator: groupSeparator.replace(" ", "\u00a0") };
}

/**
 * Reads the conventions of `languageTag` from formatted samples, which may have non-Latin digits:
 * Hermes on iOS has no `formatToParts` and ignores `numberingSystem`.
 */
function readLanguageLocale(languageTag: string): NumberLocale {
  const formatter = new Intl.NumberFormat(languageTag);
  const sample = formatter.format(1234567890.5).replace(BIDI_MARK_PATTERN, "");
  const integerGroups = (sample.match(DIGIT_RUN_PATTERN) ?? []).slice(0, -1);
  const separators = sample.split(DIGIT_RUN_PATTERN).slice(1, -1);
  const groupsFourDigits = formatter.format(1234).match(DIGIT_RUN_PATTERN)?.length === 2;
  return applySeparators(
    {
      ...EXPLICIT_LOCALES.point,
      secondaryGroupSize: integerGroups.at(-2)?.length === 2 ? 2 : 3,
      minGroupedDigits: groupsFourDigits ? 4 : 5,
    },
    {
      decimalSeparator: separators.at(-1) ?? null,
      digitGroupingSeparator: separators.at(-2) ?? null,
    },
  );
}

/**
 * Returns the separators and grouping pattern for numbers. `deviceSeparators` override the
 * language's when `numberFormat` is "auto". Equal arguments return the same object.
 */
export function getNumberLocale(
  languageTag: string,
  numberFormat: NumberFormat,
  deviceSeparators?: DeviceSeparators,
): NumberLocale {
  if (numberFormat !== "auto") return EXPLICIT_LOCALES[numberFormat];

  const cacheKey = [
    languageTag,
    deviceSeparators?.decimalSeparator,
    deviceSeparators?.digitGroupingSeparator,
  ].join("|");
  let locale = localeCache.get(cacheKey);
  if (!locale) {
    locale = readLanguageLocale(languageTag);
    if (deviceSeparators) locale = applySeparators(locale, deviceSeparators);
    localeCache.set(cacheKey, locale);
  }
  return locale;
}
