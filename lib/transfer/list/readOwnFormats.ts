import { ANGLE_UNITS, type AngleUnit } from "@/lib/calculator/types";
import { createFailure } from "@/lib/numbers/paste/createFailure";
import { EXCLUDED_PREFIX, NOTE_SEPARATOR, RECEIPT_RULE } from "@/lib/transfer/receiptSyntax";
import { removeTextGuard } from "@/lib/transfer/textGuard";

import { scanListText } from "./scanListText";
import type { Draft, EntryDraft, SourceRecord, TableDraft } from "./types";

/** The flags 0 and 1, also as a spreadsheet reformats them or a user retypes them. */
const INCLUDED_FLAG_PATTERN = /^(?:0(?:[.,]0+)?|false|)$/i;
const EXCLUDED_FLAG_PATTERN = /^(?:1(?:[.,]0+)?|true|x)$/i;
/** The columns from the expression to the angle unit. */
const REQUIRED_COLUMN_COUNT = 4;
const ANGLE_UNIT_TAG_PATTERN = / \[(DEG|RAD)\]/;

function parseAngleUnit(text: string | undefined): AngleUnit | undefined {
  return ANGLE_UNITS.find((unit) => unit === text?.toLowerCase());
}

/**
 * Reads a row of `formatTable`. Cells are located from the angle unit, so that trimming an empty
 * first cell or adding columns at the right changes nothing. A row whose columns were
 * rearranged is refused, because reading it as an ordinary row would lose its exclusion.
 */
export function readTableRow(cells: readonly string[]): TableDraft | EntryDraft | null {
  const unitIndex = parseAngleUnit(cells[4]) ? 4 : 3;
  const angleUnit = parseAngleUnit(cells[unitIndex]);
  const flag = cells[unitIndex - 1] ?? "";
  const excluded = EXCLUDED_FLAG_PATTERN.test(flag);
  const expression = cells[unitIndex - 3];
  if (!angleUnit || !expression || !(excluded || INCLUDED_FLAG_PATTERN.test(flag))) {
    const isRearranged =
      cells.length > REQUIRED_COLUMN_COUNT &&
      cells.some((cell) => cell === "DEG" || cell === "RAD");
    return isRearranged
      ? { kind: "entry", note: "", amount: createFailure("unreadable", cells.join(" ")) }
      : null;
  }
  return {
    kind: "table",
    note: removeTextGuard(cells[unitIndex - 4] ?? ""),
    // A canonical expression has no grouping, so a comma is a decimal mark in any locale.
    expression: removeTextGuard(expression).replace(/,/g, "."),
    resultText: cells[unitIndex - 2] ?? "",
    excluded,
    angleUnit,
    dateText: cells[unitIndex + 1] ?? "",
  };
}

function readReceiptItem(text: string): EntryDraft {
  const excluded = text.startsWith(EXCLUDED_PREFIX);
  const labelIndex = text.lastIndexOf(" (");
  const item = excluded
    ? text.slice(EXCLUDED_PREFIX.length, labelIndex === -1 ? undefined : labelIndex)
    : text;
  const noteEnd = item.lastIndexOf(NOTE_SEPARATOR);
  const amountText = noteEnd === -1 ? item : item.slice(noteEnd + NOTE_SEPARATOR.length);
  const [calculation = "", ...results] = amountText
    .replace(ANGLE_UNIT_TAG_PATTERN, "")
    .split(/[=≈]/);
  return {
    kind: "entry",
    note: item.slice(0, Math.max(noteEnd, 0)),
    amount: {
      ok: true,
      calculation: scanListText(calculation).lexemes,
      statedResult: results.length > 0 ? scanListText(results.join("=")).lexemes : undefined,
    },
    excluded,
    angleUnit: parseAngleUnit(ANGLE_UNIT_TAG_PATTERN.exec(amountText)?.[1]),
    isOwnItem: true,
  };
}

/**
 * Returns a reader for the records if they are one receipt of `formatReceipt`: two heading lines at
 * most, then the items between two rules.
 */
export function createReceiptReader(
  records: readonly SourceRecord[],
): ((record: SourceRecord, index: number) => Draft) | null {
  const ruleIndexes = records.flatMap(({ text }, index) =>
    text.trim() === RECEIPT_RULE ? index : [],
  );
  const [top, bottom] = ruleIndexes;
  if (top === undefined || bottom === undefined || top > 2 || ruleIndexes.length > 2) return null;
  return (record, index) => {
    if (index <= top) return { kind: "skipped", reason: "title" };
    return index >= bottom
      ? { kind: "skipped", reason: "total" }
      : readReceiptItem(record.text.trim());
  };
}
