import { parse } from "papaparse";

import { detectDelimiter } from "./detectDelimiter";
import { type Delimiter, MAX_LINE_LENGTH, type SourceLine, type SourceRecord } from "./types";

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const CONTENT_PATTERN = /[^\s\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/;
/** The most lines that one quoted cell may span. */
const MAX_RECORD_LINE_COUNT = 5;

/** Returns the non-empty lines of `text`, at most `maxCount` of them. */
export function splitLines(text: string, maxCount: number): SourceLine[] {
  const lines: SourceLine[] = [];
  const lineTexts = text.replace(/^\ufeff/, "").split(LINE_BREAK_PATTERN);
  for (let index = 0; index < lineTexts.length && lines.length < maxCount; index++) {
    const lineText = lineTexts[index];
    if (lineText && CONTENT_PATTERN.test(lineText))
      lines.push({ lineNumber: index + 1, text: lineText });
  }
  return lines;
}

/** Returns the cells of `text` if it is exactly one record with well-formed quotes. */
function parseQuotedRecord(text: string, delimiter: Delimiter): string[] | null {
  // Papa Parse takes a quote after a space as text, but people write `milk, "3,20"`.
  const input = text.replace(/"[^"]*"|([,;|]) (?=")/g, (match, mark) =>
    mark === delimiter ? mark : match,
  );
  const { data, errors } = parse<string[]>(input, { delimiter, newline: "\n" });
  const cells = errors.length === 0 && data.length === 1 ? data[0] : undefined;
  // A cell with both a tab and a line break means that stray quotes of two rows were paired.
  return cells && !cells.some((cell) => cell.includes("\t") && cell.includes("\n")) ? cells : null;
}

/**
 * Reads the record that starts at `lines[0]`. Records are parsed one at a time, so that a stray
 * quote is text in its own line and cannot swallow the lines after it.
 */
function readRecord(
  lines: readonly SourceLine[],
  delimiter: Delimiter | null,
): { text: string; cells: string[]; lineCount: number } {
  const firstText = lines[0]?.text ?? "";
  if (delimiter === null) return { text: firstText, cells: [firstText], lineCount: 1 };
  for (let lineCount = 1; firstText.includes('"') && lineCount <= lines.length; lineCount++) {
    const text = lines
      .slice(0, lineCount)
      .map((line) => line.text)
      .join("\n");
    if (text.length > MAX_LINE_LENGTH) break;
    const cells = parseQuotedRecord(text, delimiter);
    if (cells) return { text, cells, lineCount };
  }
  return { text: firstText, cells: firstText.split(delimiter), lineCount: 1 };
}

/** Splits `lines` into trimmed cells. A row of empty cells gives no record. */
export function splitRecords(lines: readonly SourceLine[]): SourceRecord[] {
  const delimiter = detectDelimiter(lines);
  const records: SourceRecord[] = [];
  let nextIndex = 0;
  for (const [index, { lineNumber }] of lines.entries()) {
    if (index < nextIndex) continue;
    const record = readRecord(lines.slice(index, index + MAX_RECORD_LINE_COUNT), delimiter);
    nextIndex = index + record.lineCount;
    const cells = record.cells.map((cell) => cell.trim());
    if (cells.some((cell) => cell !== ""))
      records.push({ lineNumber, text: record.text, cells, delimiter });
  }
  return records;
}
