export const MONTH_NAME_PATTERN =
  /jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?/;

const MONTH_NAME = `(?:${MONTH_NAME_PATTERN.source})\\.?`;
const YEAR = "(?:19|20)\\d\\d";
const DAY = "(?:3[01]|[12]\\d|0?[1-9])";
const MONTH = "(?:1[0-2]|0?[1-9])";
const DAY_AND_MONTH = `(?:${DAY}[-/]${MONTH}|${MONTH}[-/]${DAY})`;

/** "10-4-3" and "100/5/2" are calculations, so a date needs a full year or two-digit parts. */
const DATE_FORMS = [
  `${YEAR}-(?:${MONTH}-${DAY}|\\d\\d-\\d\\d)`,
  `${YEAR}/(?:${MONTH}/${DAY}|\\d\\d/\\d\\d)`,
  `${YEAR}\\. ?${MONTH}\\. ?${DAY}\\.?`,
  `${YEAR} ?[年년] ?\\d\\d? ?[月월] ?\\d\\d? ?[日일]`,
  `\\d\\d?-\\d\\d?-${YEAR}`,
  `\\d\\d?/\\d\\d?/${YEAR}`,
  `\\d\\d?\\.\\d\\d?\\.(?:${YEAR}|\\d\\d)`,
  `(?:${DAY}/${MONTH}|${MONTH}/${DAY})/\\d\\d`,
  `(?=0|\\d\\d?-0)${DAY_AND_MONTH}-\\d\\d`,
  `${DAY}\\.?[- ]${MONTH_NAME}(?:,? ${YEAR}|-${YEAR}|-\\d\\d)`,
  `${MONTH_NAME} ${DAY},? ${YEAR}`,
];
/** A date without a year or a day is told from a calculation by a leading zero: "03/15". */
const PARTIAL_DATE_FORMS = [`0[1-9][-/](?:${YEAR}|${DAY})`, `(?:${YEAR}|${DAY})[-/]0[1-9]`];
const TIME =
  "(?:(?:T|,? )\\d\\d?:\\d\\d(?::\\d\\d(?:\\.\\d{1,9})?)?(?: ?[ap]m\\b|Z|[+-]\\d\\d:?\\d\\d)?)?";

/** Matches a date, with its time of day if one follows, that is not part of a longer calculation. */
export const DATE_PATTERN = new RegExp(
  `(?<!\\d[-+*/])(?:${[...DATE_FORMS, ...PARTIAL_DATE_FORMS].join("|")})${TIME}(?![-/.,]?\\d)`,
  "iy",
);
