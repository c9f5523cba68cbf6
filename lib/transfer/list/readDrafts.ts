import { createFailure } from "@/lib/numbers/paste/createFailure";
import { joinLexemes } from "@/lib/numbers/paste/scanText";
import type { PastedListOptions } from "@/lib/transfer/types";

import { type Columns, hasAmountCell, readCells } from "./readCells";
import { createReceiptReader, readTableRow } from "./readOwnFormats";
import { detectDashBullets } from "./readTextLine";
import {
  type Draft,
  type DraftRow,
  type EntryDraft,
  MAX_LINE_LENGTH,
  type SourceRecord,
} from "./types";
import { findTotalLabel, getColumnRole, isPeriodWord } from "./vocabulary";

const DIGIT_PATTERN = /\p{Nd}/u;
/** A horizontal rule, or the fence around a Markdown code block. */
const RULE_PATTERN = /^(?:[-=_*~─━═—–|:+\s]{3,}|```[a-z]*)$/;
const SECTION_HEADING_PATTERN = /^#+ |[:：]$/;
/** A line that ends like "gum 50c" or "car 15k" is an item with an unreadable amount. */
const SUFFIXED_AMOUNT_PATTERN = /\d[a-z¢]\s*$/i;
const MAX_TITLE_ROW_COUNT = 5;
/** A title such as "Trip 2027" names a year at most this far from the current one. */
const MAX_TITLE_YEAR_DISTANCE = 5;

const TITLE: Draft = { kind: "skipped", reason: "title" };
const HEADER: Draft = { kind: "skipped", reason: "header" };

function isTooLong(record: SourceRecord): boolean {
  return record.text.length > MAX_LINE_LENGTH;
}

function countFilledCells(record: SourceRecord): number {
  return record.cells.filter((cell) => cell !== "").length;
}

/** Whether the record has no digit and at least `minCount` known column labels. */
function hasColumnLabels(record: SourceRecord, minCount: number): boolean {
  if (isTooLong(record) || DIGIT_PATTERN.test(record.text)) return false;
  const labels = record.cells.length > 1 ? record.cells : record.text.trim().split(/\s+/);
  return labels.filter(getColumnRole).length >= minCount;
}

/** Returns the index of the header row above the first amount cell, or -1. */
function findHeaderIndex(records: readonly SourceRecord[]): number {
  const leadingRecords = records.slice(0, MAX_TITLE_ROW_COUNT + 1);
  const dataIndex = leadingRecords.findIndex(
    (record) => isTooLong(record) || hasAmountCell(record),
  );
  const candidates = dataIndex === -1 ? leadingRecords : leadingRecords.slice(0, dataIndex);
  const hasCells = (record: SourceRecord): boolean => countFilledCells(record) > 1;
  const labeledIndex = candidates.findIndex(
    (record) =>
      hasCells(record) &&
      !RULE_PATTERN.test(record.text) &&
      record.cells.filter(getColumnRole).length > 1,
  );
  if (labeledIndex !== -1) return labeledIndex;
  return candidates.findIndex((record) => hasCells(record) && !DIGIT_PATTERN.test(record.text));
}

function hasNoAmount({ amount }: EntryDraft): boolean {
  return !amount.ok && amount.errorCode === "noAmount";
}

/** Whether the first line of a list is its title: it has no amount, or numbers a year, week or day. */
function isTitle(draft: EntryDraft, record: SourceRecord, now: string): boolean {
  if (hasNoAmount(draft)) return !SUFFIXED_AMOUNT_PATTERN.test(record.text);
  if (!draft.amount.ok || draft.note === "" || countFilledCells(record) > 1) return false;
  const numberText = joinLexemes(draft.amount.calculation);
  const yearDistance = Math.abs(Number(numberText) - new Date(now).getFullYear());
  return (
    /^\d+$/.test(numberText) &&
    (yearDistance <= MAX_TITLE_YEAR_DISTANCE || isPeriodWord(draft.note))
  );
}

/** Finds the structure of each record, leaving its numbers and its date unread. */
export function readDrafts(
  records: readonly SourceRecord[],
  { numberLocale, now }: PastedListOptions,
): DraftRow[] {
  const readReceiptLine = createReceiptReader(records);
  const headerIndex = findHeaderIndex(records);
  const itemTexts = records
    .filter(
      (record) =>
        record.cells.length === 1 && !isTooLong(record) && DIGIT_PATTERN.test(record.text),
    )
    .map(({ text }) => text.trim());
  const hasDashBullets =
    itemTexts.some((text) => /^[-–—]\s/.test(text)) &&
    detectDashBullets(itemTexts.filter((text) => findTotalLabel(text) !== "whole"));
  let columns: Columns = [];

  function readDraft(record: SourceRecord, index: number): Draft {
    if (isTooLong(record))
      return { kind: "entry", note: "", amount: createFailure("noteTooLong", record.text) };
    if (readReceiptLine) return readReceiptLine(record, index);
    const tableDraft = readTableRow(record.cells);
    if (tableDraft) return tableDraft;
    if (RULE_PATTERN.test(record.text)) return record.cells.length > 1 ? HEADER : TITLE;
    if (index === headerIndex || hasColumnLabels(record, 2)) {
      columns = record.cells.length > 1 ? record.cells.map(getColumnRole) : [];
      return HEADER;
    }
    if (index < headerIndex) return TITLE;

    const draft = readCells(record, columns, { numberLocale, hasDashBullets });
    if (index === 0 && records.length > 1 && isTitle(draft, record, now)) {
      return getColumnRole(record.text) && hasNoAmount(draft) ? HEADER : TITLE;
    }
    return hasNoAmount(draft) && SECTION_HEADING_PATTERN.test(record.text.trim()) ? TITLE : draft;
  }

  return records.map((record, index) => ({ record, draft: readDraft(record, index) }));
}
