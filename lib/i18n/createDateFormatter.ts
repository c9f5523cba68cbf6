import { normalizeCharacters } from "@/lib/numbers/paste/normalizeCharacters";

const DATE_STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  dayAndMonth: { month: "short", day: "numeric" },
  monthAndYear: { month: "long", year: "numeric" },
  date: { weekday: "short", month: "short", day: "numeric", year: "numeric" },
  fullDate: { weekday: "long", month: "long", day: "numeric", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type FormatDate = (date: Date, style: DateStyle) => string;

/** Formats Gregorian dates with Latin digits. Formatters are cached: Android builds them slowly. */
export function createDateFormatter(languageTag: string): FormatDate {
  const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  return (date, style) => {
    const options = { ...DATE_STYLES[style], calendar: "gregory" };
    formatters[style] ??= new Intl.DateTimeFormat(languageTag, options);
    return normalizeCharacters(formatters[style].format(date));
  };
}
