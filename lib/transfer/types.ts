import type { AngleUnit, EvaluationErrorCode } from "@/lib/calculator/types";
import type { PasteErrorCode } from "@/lib/numbers/paste/types";
import type { NumberLocale } from "@/lib/numbers/types";
import type { TapeLine } from "@/lib/tape/types";

export type PastedRowErrorCode =
  | PasteErrorCode
  | EvaluationErrorCode
  | "noAmount"
  | "severalAmounts"
  | "noteTooLong"
  | "invalidDate"
  | "tapeFull";

export type SkipReason = "header" | "title" | "total" | "payment";

interface RowSource {
  /** The 1-based line of the pasted text on which the row starts. */
  lineNumber: number;
  sourceText: string;
}

export type RowOutcome =
  | { kind: "item"; line: TapeLine }
  | { kind: "skipped"; reason: SkipReason }
  | { kind: "invalid"; errorCode: PastedRowErrorCode; excerpt: string };

export type PastedRow = RowSource & RowOutcome;

export interface PastedListOptions {
  numberLocale: NumberLocale;
  /** The angle unit of rows that do not name one. */
  angleUnit: AngleUnit;
  /** The ISO timestamp of rows that have no date. */
  now: string;
  /** The count of items that the tape can still hold. */
  capacity: number;
}

export type PastedListResult =
  { ok: true; rows: PastedRow[] } | { ok: false; errorCode: "empty" | "textTooLong" };
