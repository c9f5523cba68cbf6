import { type Delimiter, MAX_LINE_LENGTH, type SourceLine } from "./types";
import { getColumnRole } from "./vocabulary";

const SAMPLE_LINE_COUNT = 200;
const HEADER_SEARCH_LINE_COUNT = 10;
const DIGIT_PATTERN = /\p{Nd}/u;
const QUOTED_TEXT_PATTERN = /"[^"]*"/g;
/** A comma that cannot be part of a number: beside a non-digit, a price or a date. */
const DELIMITING_COMMA_PATTERN =
  /[^\d\s],|,[^-–\d]|,-\d|\d\.\d\d?,\d|,\d\d?\.\d|\d[-/]\d\d?[-/]\d+,/;

function isCommaHeader(text: string): boolean {
  return (
    !DIGIT_PATTERN.test(text) &&
    /^[^\t;|]*$/.test(text) &&
    text.includes(",") &&
    text.split(",").some(getColumnRole)
  );
}

/** Prose such as "bread, rye 2,50" has commas too, but puts a space after those outside numbers. */
function isCommaSeparated(dataTexts: readonly string[]): boolean {
  const unquotedTexts = dataTexts.map((text) => text.replace(QUOTED_TEXT_PATTERN, '""'));
  const isProse =
    unquotedTexts.some((text) => text.includes(", ")) &&
    unquotedTexts.some((text) => /\d,\d/.test(text));
  const delimitedCount = unquotedTexts.filter((text) => DELIMITING_COMMA_PATTERN.test(text)).length;
  return !isProse && 2 * delimitedCount > dataTexts.length;
}

/** Returns the delimiter of the header or of most lines with digits, or null for free text. */
export function detectDelimiter(lines: readonly SourceLine[]): Delimiter | null {
  const texts = lines.slice(0, SAMPLE_LINE_COUNT).map(({ text }) => text.slice(0, MAX_LINE_LENGTH));
  if (texts.slice(0, HEADER_SEARCH_LINE_COUNT).some(isCommaHeader)) return ",";
  const dataTexts = texts.filter((text) => DIGIT_PATTERN.test(text));
  const countLines = (delimiter: Delimiter): number =>
    dataTexts.filter((text) => text.replace(QUOTED_TEXT_PATTERN, "").includes(delimiter)).length;

  const delimiter = (["\t", ";", "|"] as const).find(
    (candidate) => 2 * countLines(candidate) > dataTexts.length,
  );
  if (delimiter) return delimiter;
  if (isCommaSeparated(dataTexts)) return ",";
  return texts.some((text) => text.includes("\t")) ? "\t" : null;
}
