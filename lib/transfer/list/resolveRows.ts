import { createFailure } from "@/lib/numbers/paste/createFailure";
import type { NumberConvention } from "@/lib/numbers/paste/readNumber";
import { countCodePoints, normalizeLabel } from "@/lib/tape/text";
import { ExactDecimal } from "@/lib/tape/totals";
import { MAX_NOTE_LENGTH } from "@/lib/tape/types";
import type { PastedListOptions, PastedRow, RowOutcome } from "@/lib/transfer/types";

import { type Calculation, evaluateAmount, evaluateTableRow } from "./evaluateDraft";
import { type DateOrder, parseDate } from "./parseDate";
import type { DraftRow, EntryDraft, RowFailure, TableDraft } from "./types";
import { findTotalLabel, isPaymentLabel } from "./vocabulary";

export interface ResolveOptions extends PastedListOptions {
  convention: NumberConvention;
  dateOrder: DateOrder;
}

const ZERO = new ExactDecimal(0);

function createInvalidOutcome({ errorCode, excerpt }: RowFailure): RowOutcome {
  return { kind: "invalid", errorCode, excerpt };
}

function evaluateDraft(
  draft: EntryDraft | TableDraft,
  options: ResolveOptions,
): Calculation | RowFailure {
  if (draft.kind === "table") return evaluateTableRow(draft);
  if (!draft.amount.ok) return draft.amount;
  return evaluateAmount(draft.amount, options.convention, draft.angleUnit ?? options.angleUnit);
}

function createItem(
  draft: EntryDraft | TableDraft,
  calculation: Calculation | RowFailure,
  options: ResolveOptions,
): RowOutcome {
  if (!calculation.ok) return createInvalidOutcome(calculation);
  const note = normalizeLabel(draft.note);
  if (countCodePoints(note) > MAX_NOTE_LENGTH)
    return createInvalidOutcome(createFailure("noteTooLong", note));
  const createdAt = draft.dateText ? parseDate(draft.dateText, options.dateOrder) : options.now;
  if (createdAt === null)
    return createInvalidOutcome(createFailure("invalidDate", draft.dateText ?? ""));
  return {
    kind: "item",
    line: {
      expression: calculation.expression,
      result: calculation.result,
      note: note === "" ? null : note,
      excluded: draft.excluded ?? false,
      angleUnit: draft.angleUnit ?? options.angleUnit,
      createdAt,
    },
  };
}

/**
 * Whether a last row without a note is laid out as a sum: after "=", or below a rule or a labeled
 * row. In a plain column such as 1, 2, 3 it is an item.
 */
function isLastRowSetApart(draftRows: readonly DraftRow[]): boolean {
  const previousDraft = draftRows.at(-2)?.draft;
  if (draftRows.at(-1)?.record.text.trim().startsWith("=")) return true;
  return previousDraft?.kind === "skipped" || Boolean(previousDraft?.note);
}

/** Evaluates the drafts in order, skipping totals and refusing the items that exceed `capacity`. */
export function resolveRows(draftRows: readonly DraftRow[], options: ResolveOptions): PastedRow[] {
  let itemCount = 0;
  let runningSum = ZERO;
  let sumAtLastTotal = ZERO;
  let isBelowTotal = false;

  function statesSum(calculation: Calculation | RowFailure): boolean {
    const sums = [runningSum, runningSum.minus(sumAtLastTotal)];
    return calculation.ok && sums.some((sum) => sum.toDecimalPlaces(2).equals(calculation.result));
  }

  /** "Colgate Total 3.99" is an item, so a longer label must also be last or state the sum. */
  function isTotal(
    note: string,
    calculation: Calculation | RowFailure,
    isLastRow: boolean,
  ): boolean {
    const labelPosition = findTotalLabel(note);
    if (note === "" && isLastRow && itemCount > 1)
      return isLastRowSetApart(draftRows) && statesSum(calculation);
    if (labelPosition === null) return false;
    if (labelPosition === "whole" || (labelPosition === "start" && isLastRow)) return true;
    return statesSum(calculation);
  }

  function resolveRow({ record, draft }: DraftRow, isLastRow: boolean): RowOutcome {
    if (draft.kind === "skipped") return draft;
    const calculation = evaluateDraft(draft, options);
    if (draft.kind === "entry" && !draft.isOwnItem && isTotal(draft.note, calculation, isLastRow)) {
      sumAtLastTotal = runningSum;
      isBelowTotal = true;
      return { kind: "skipped", reason: "total" };
    }
    if (isBelowTotal && draft.kind === "entry" && !draft.isOwnItem && isPaymentLabel(draft.note)) {
      return { kind: "skipped", reason: "payment" };
    }
    const outcome = createItem(draft, calculation, options);
    if (outcome.kind !== "item") return outcome;
    if (!outcome.line.excluded) runningSum = runningSum.plus(outcome.line.result);
    return ++itemCount > options.capacity
      ? createInvalidOutcome(createFailure("tapeFull", record.text))
      : outcome;
  }

  return draftRows.map((draftRow, index) => ({
    lineNumber: draftRow.record.lineNumber,
    sourceText: draftRow.record.text.trim(),
    ...resolveRow(draftRow, index === draftRows.length - 1),
  }));
}
