import * as fc from "fast-check";

import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import { MAX_EXPRESSION_LENGTH } from "@/lib/calculator/types";
import { getNumberLocale } from "@/lib/numbers/getNumberLocale";
import { parsePastedExpression } from "@/lib/numbers/parsePastedExpression";
import { countCodePoints } from "@/lib/tape/text";
import { MAX_NOTE_LENGTH, type TapeLine } from "@/lib/tape/types";
import { isPastedList, parsePastedList } from "@/lib/transfer/parsePastedList";

export interface PasteFuzzInput {
  text: string;
  languageTag: string;
}

const FRAGMENTS = [
  ..."0123456789.,'’٫٬+-−–*x×/÷^%!()=≈:;|\"@#$€円eEπ√²⁻…•✗١５𝟙🥛 \u00a0\u200f\ufeff\ud83d\t\n\r",
  ...[" ", " ", "\t", "\n", "\n", ", ", " - ", " 000", ",000", "...", "────────────\n"],
  ..."3.20 1,89 1.234,56 12,- 1E308 170! sin( root( pi milk Total kg EUR Rs. DEG TRUE Sept".split(
    " ",
  ),
  ..."2027-01-15 01/02/27 T10:20:30.123Z 12:30 Item Qty Price Amount Date constructor".split(" "),
];
/** Just below the longest line and the longest expression that are scanned. */
const REPEATED_LENGTHS = [990, 1990];

const fragment = fc.constantFrom(...FRAGMENTS);
const cell = fc.string({ unit: fragment, maxLength: 3 });
const table = fc
  .tuple(
    fc.array(fc.array(cell, { maxLength: 6 }), { maxLength: 4 }),
    fc.constantFrom(..."\t;,"),
    fc.boolean(),
  )
  .map(([rows, delimiter, hasHeader]) =>
    [...(hasHeader ? [["Item", "Qty", "Price", "Amount", "Date"]] : []), ...rows]
      .map((cells) => cells.join(delimiter))
      .join("\n"),
  );
const ownTableRow = fc
  .tuple(cell, cell, cell, cell)
  .map(([note, expression, result, date]) =>
    [note, expression, result, "0", "DEG", date].join("\t"),
  );
/** A short unit repeated up to a limit, then a mismatch: the worst case of a backtracking regex. */
const repetition = fc
  .tuple(cell, cell, fc.constantFrom(...REPEATED_LENGTHS), fragment)
  .map(([prefix, unit, length, suffix]) => prefix.padEnd(length, unit) + suffix);

export const pasteFuzzInput: fc.Arbitrary<PasteFuzzInput> = fc.record({
  text: fc.oneof(
    { weight: 10, arbitrary: fc.string({ unit: "binary" }) },
    { weight: 45, arbitrary: fc.string({ unit: fragment }) },
    { weight: 20, arbitrary: fc.string({ unit: fragment, size: "medium" }) },
    { weight: 18, arbitrary: table },
    { weight: 5, arbitrary: ownTableRow },
    { weight: 2, arbitrary: repetition },
  ),
  languageTag: fc.constantFrom("en", "de", "fr", "hi"),
});

function isStorable({ expression, result, note, angleUnit, createdAt }: TapeLine): boolean {
  const evaluation = evaluateExpression(expression, angleUnit);
  return (
    evaluation.ok &&
    evaluation.value === result &&
    expression.length <= MAX_EXPRESSION_LENGTH &&
    countCodePoints(note ?? "") <= MAX_NOTE_LENGTH &&
    new Date(createdAt).toISOString() === createdAt
  );
}

/** Runs both parsers. Throws if either throws or accepts something that a tape cannot hold. */
export function assertSafeParsing({ text, languageTag }: PasteFuzzInput): void {
  const numberLocale = getNumberLocale(languageTag, "auto");
  const pasted = parsePastedExpression(text, numberLocale);
  if (pasted.ok && pasted.expression.length > MAX_EXPRESSION_LENGTH) {
    throw new Error(`expression exceeds MAX_EXPRESSION_LENGTH: ${pasted.expression}`);
  }

  isPastedList(text);
  const now = "2027-01-20T09:30:00.000Z";
  const list = parsePastedList(text, { numberLocale, angleUnit: "deg", now, capacity: 5000 });
  const rows = list.ok ? list.rows : [];
  const invalidItem = rows.find((row) => row.kind === "item" && !isStorable(row.line));
  if (invalidItem) throw new Error(`item is not storable: ${JSON.stringify(invalidItem)}`);

  const countDigits = (source: string): number => source.replace(/\D/g, "").length;
  if (countDigits(rows.map((row) => row.sourceText).join("")) !== countDigits(text)) {
    throw new Error("a line with digits is missing from rows");
  }
}
