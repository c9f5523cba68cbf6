import { getNumberTexts } from "@/lib/numbers/paste/buildExpression";
import { detectConvention } from "@/lib/numbers/paste/readNumber";
import { MAX_PASTED_TEXT_LENGTH } from "@/lib/numbers/paste/types";
import { MAX_ITEM_COUNT } from "@/lib/tape/types";

import { detectDateOrder } from "./list/parseDate";
import { readDrafts } from "./list/readDrafts";
import { resolveRows } from "./list/resolveRows";
import { splitLines, splitRecords } from "./list/splitRecords";
import type { PastedListOptions, PastedListResult } from "./types";

/** Bounds the work and the preview for a text of very many short lines. */
const MAX_LINE_COUNT = 2 * MAX_ITEM_COUNT;

/** Whether `text` has more than one non-empty line or cell. Oversized text is not examined. */
export function isPastedList(text: string): boolean {
  if (text.length > MAX_PASTED_TEXT_LENGTH) return false;
  const lines = splitLines(text, 2);
  if (lines.length > 1) return true;
  return (splitRecords(lines)[0]?.cells.filter((cell) => cell !== "").length ?? 0) > 1;
}

/** Returns one row for each non-empty line: an item, a skipped line or the reason for refusal. */
export function parsePastedList(text: string, options: PastedListOptions): PastedListResult {
  if (text.length > MAX_PASTED_TEXT_LENGTH) return { ok: false, errorCode: "textTooLong" };
  const lines = splitLines(text, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) return { ok: false, errorCode: "textTooLong" };
  const records = splitRecords(lines);
  if (records.length === 0) return { ok: false, errorCode: "empty" };

  const draftRows = readDrafts(records, options);
  const entries = draftRows.flatMap(({ draft }) => (draft.kind === "entry" ? [draft] : []));
  const numberTexts = entries.flatMap(({ amount }) =>
    amount.ok ? getNumberTexts([...amount.calculation, ...(amount.statedResult ?? [])]) : [],
  );
  const dateTexts = entries.flatMap(({ dateText }) => dateText ?? []);
  return {
    ok: true,
    rows: resolveRows(draftRows, {
      ...options,
      convention: detectConvention(numberTexts, options.numberLocale),
      dateOrder: detectDateOrder(dateTexts, options.numberLocale),
    }),
  };
}
