import type { AngleUnit } from "@/lib/calculator/types";
import type { Lexeme } from "@/lib/numbers/paste/scanText";
import type { PasteFailure } from "@/lib/numbers/paste/types";
import type { PastedRowErrorCode, SkipReason } from "@/lib/transfer/types";

/** A longer line cannot hold only a note and an amount, so it is refused without being scanned. */
export const MAX_LINE_LENGTH = 1000;

export type Delimiter = "\t" | ";" | "|" | ",";
export type RowFailure = PasteFailure<PastedRowErrorCode>;

export interface SourceLine {
  lineNumber: number;
  text: string;
}

/** One line, or several that a quoted cell spans. Without a delimiter it has a single cell. */
export interface SourceRecord extends SourceLine {
  cells: string[];
  delimiter: Delimiter | null;
}

/** An amount whose numbers are not yet read, because their convention depends on the whole text. */
export interface AmountSource {
  ok: true;
  calculation: Lexeme[];
  /** The result that the row gives for `calculation`, as in "2 x 1.89 = 3.78". */
  statedResult?: Lexeme[];
  /** Whether a header names `statedResult` as the amount, so that it wins a disagreement. */
  prefersStatedResult?: boolean;
}

export interface EntryDraft {
  kind: "entry";
  note: string;
  amount: AmountSource | RowFailure;
  dateText?: string;
  excluded?: boolean;
  angleUnit?: AngleUnit;
  /** Set for a line of the app's own receipt, which is an item whatever its note says. */
  isOwnItem?: boolean;
}

/** A row of the app's own table. */
export interface TableDraft {
  kind: "table";
  note: string;
  expression: string;
  resultText: string;
  excluded: boolean;
  angleUnit: AngleUnit;
  dateText: string;
}

export type Draft = EntryDraft | TableDraft | { kind: "skipped"; reason: SkipReason };

export interface DraftRow {
  record: SourceRecord;
  draft: Draft;
}
