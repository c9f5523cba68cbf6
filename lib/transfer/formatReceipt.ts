import { formatExpression } from "@/lib/calculator/display/formatExpression";
import { hasTrigonometry } from "@/lib/calculator/display/hasTrigonometry";
import { formatResult } from "@/lib/numbers/formatResult";
import type { DisplayOptions } from "@/lib/numbers/types";
import {
  type Amount,
  computeTotals,
  getCountedAmount,
  getGrandTotal,
  getRoundingEffect,
} from "@/lib/tape/totals";
import type { Tape, TapeLine } from "@/lib/tape/types";

import { EXCLUDED_PREFIX, NOTE_SEPARATOR, RECEIPT_RULE } from "./receiptSyntax";

const LITERAL_PATTERN = /^\(?[-+]?[\d.]+(?:E[-+]?\d+)?\)?$/;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;

export interface ReceiptOptions {
  display: DisplayOptions;
  title: string;
  dateText: string;
  labels: { total: string; excluded: string; counts: string; footnotes: string[] };
}

function formatAmount({ value, minFractionDigits }: Amount, display: DisplayOptions): string {
  return formatResult(value, { ...display, minFractionDigits });
}

/** A messaging app lays out a line with an Arabic label from the right, which reverses "5 − 3". */
function addLabel(label: string | null, calculation: string): string {
  if (label === null) return calculation;
  const isolated = RIGHT_TO_LEFT_PATTERN.test(label) ? `\u2066${calculation}\u2069` : calculation;
  return label + NOTE_SEPARATOR + isolated;
}

function formatCalculation(
  line: TapeLine,
  roundsToCents: boolean,
  display: DisplayOptions,
): string {
  const amountText = formatAmount(getCountedAmount(line, roundsToCents), display);
  // An excluded line is drawn rounded too, so that it reads like the others.
  const isRounded = getRoundingEffect({ ...line, excluded: false }, roundsToCents) !== null;
  if (!isRounded && LITERAL_PATTERN.test(line.expression)) return amountText;

  const expression = formatExpression(line.expression, display.numberLocale);
  const angleUnit = hasTrigonometry(line.expression) ? ` [${line.angleUnit.toUpperCase()}]` : "";
  return `${expression}${angleUnit} ${isRounded ? "≈" : "="} ${amountText}`;
}

/** Returns a tape as plain text. It aligns no columns, because messages use proportional fonts. */
export function formatReceipt(
  { session, items }: Tape,
  { display, title, dateText, labels }: ReceiptOptions,
): string {
  const itemLines = items.map((item) => {
    const text = addLabel(item.note, formatCalculation(item, session.roundsToCents, display));
    return item.excluded ? `${EXCLUDED_PREFIX}${text} (${labels.excluded})` : text;
  });
  const total = getGrandTotal(computeTotals(items, session.roundsToCents));
  return [
    title,
    dateText,
    RECEIPT_RULE,
    ...itemLines,
    RECEIPT_RULE,
    addLabel(labels.total, formatAmount(total, display)),
    labels.counts,
    ...labels.footnotes,
  ].join("\n");
}
