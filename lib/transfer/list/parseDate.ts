import { MONTH_NAME_PATTERN } from "@/lib/numbers/paste/datePattern";
import type { NumberLocale } from "@/lib/numbers/types";

/** Null where the text does not show whether 01/02/2027 is in January or in February. */
export type DateOrder = "dayFirst" | "monthFirst" | null;

const MONTH_ABBREVIATIONS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const TIME_PATTERN =
  /(?:t|,? )(\d\d?):(\d\d)(?::(\d\d)(?:\.(\d+))?)?(?: ?([ap])m|(z)|([-+])(\d\d):?(\d\d))?$/;
const NUMERIC_DATE_PATTERN = /^(\d{1,4}) ?[-/.年년] ?(\d\d?) ?[-/.月월] ?(\d{1,4}) ?[.日일]?$/;
const NAMED_DATE_PATTERN = /^(?:(\d\d?)\.?[- ][a-z]+\.?|[a-z]+\.? (\d\d?)),?[- ](\d\d|\d{4})$/;
/** A date without a time is set to noon, so that a change of time zone keeps its day. */
const DEFAULT_HOUR = 12;

type DateParts = [year: number, month: number, day: number];

/** Whether a `date` lexeme has all three parts, unlike "03/15". */
export function hasYear(dateText: string): boolean {
  return !/^\d+[-/]\d+(?:[ T,]|$)/.test(dateText);
}

/** Uses the order that the dates prove. Every locale with a decimal comma puts the day first. */
export function detectDateOrder(
  dateTexts: readonly string[],
  numberLocale: NumberLocale,
): DateOrder {
  const pairs = dateTexts.flatMap((text) => {
    const match = /^(\d\d?)[-/](\d\d?)[-/]/.exec(text);
    return match ? [{ first: Number(match[1]), second: Number(match[2]) }] : [];
  });
  const provesDayFirst = pairs.some(({ first }) => first > 12);
  const provesMonthFirst = pairs.some(({ second }) => second > 12);
  if (provesDayFirst !== provesMonthFirst) return provesDayFirst ? "dayFirst" : "monthFirst";
  return !provesDayFirst && numberLocale.decimalSeparator === "," ? "dayFirst" : null;
}

function expandYear(text: string): number {
  return text.length === 2 ? 2000 + Number(text) : Number(text);
}

function parseDateParts(text: string, dateOrder: DateOrder): DateParts | null {
  const named = NAMED_DATE_PATTERN.exec(text);
  const monthName = named && MONTH_NAME_PATTERN.exec(text)?.[0];
  if (named && monthName) {
    const month = MONTH_ABBREVIATIONS.indexOf(monthName.slice(0, 3)) + 1;
    return [expandYear(named[3] ?? ""), month, Number(named[1] ?? named[2])];
  }
  const [, firstText, secondText, thirdText] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
  if (!firstText || !thirdText) return null;
  const first = Number(firstText);
  const second = Number(secondText);
  if (firstText.length === 4) return [first, second, Number(thirdText)];
  const year = expandYear(thirdText);
  if (text.includes(".") || first > 12 || first === second) return [year, second, first];
  if (second > 12 || dateOrder === "monthFirst") return [year, first, second];
  return dateOrder === "dayFirst" ? [year, second, first] : null;
}

/** Returns an ISO timestamp, or null if `dateText` is not a date, does not exist or is ambiguous. */
export function parseDate(dateText: string, dateOrder: DateOrder): string | null {
  const text = dateText.toLowerCase();
  const time = TIME_PATTERN.exec(text);
  const parts = parseDateParts(text.slice(0, time?.index), dateOrder);
  if (!parts) return null;
  const [year, month, day] = parts;
  const calendarDate = new Date(Date.UTC(year, month - 1, day));
  if (year < 1900 || year > 2999 || calendarDate.getUTCMonth() !== month - 1 || day > 31)
    return null;

  const [
    ,
    hourText,
    minute = "0",
    second = "0",
    fraction = "0",
    meridiem,
    utc,
    offsetSign,
    offsetHours,
    offsetMinutes,
  ] = time ?? [];
  const clockHour = Number(hourText ?? DEFAULT_HOUR);
  if (clockHour > 23 || Number(minute) > 59 || Number(second) > 59) return null;
  const hour = meridiem ? (clockHour % 12) + (meridiem === "p" ? 12 : 0) : clockHour;
  const millisecond = Number(fraction.padEnd(3, "0").slice(0, 3));
  const fields = [year, month - 1, day, hour, Number(minute), Number(second), millisecond] as const;
  if (!utc && !offsetSign) return new Date(...fields).toISOString();
  const offset = (Number(offsetHours ?? 0) * 60 + Number(offsetMinutes ?? 0)) * 60_000;
  return new Date(Date.UTC(...fields) + (offsetSign === "-" ? offset : -offset)).toISOString();
}
