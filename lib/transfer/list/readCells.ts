import { createFailure } from "@/lib/numbers/paste/createFailure";
import { joinLexemes, type Lexeme } from "@/lib/numbers/paste/scanText";
import { removeTextGuard } from "@/lib/transfer/textGuard";

import { hasYear } from "./parseDate";
import { readTextLine, type TextLineOptions } from "./readTextLine";
import { hasNoteText, hasNumber, isPrice, scanListText } from "./scanListText";
import type { AmountSource, EntryDraft, RowFailure, SourceRecord } from "./types";
import type { ColumnRole } from "./vocabulary";

/** The role of each column of a header row, or null where its label is not known. */
export type Columns = readonly (ColumnRole | null)[];

interface Cell {
  kind: "amount" | "date" | "text" | "symbol";
  text: string;
  lexemes: Lexeme[];
  role: ColumnRole | null;
}

/** In "bread 1,50" the comma may be a decimal mark or the end of a cell. */
const AMBIGUOUS_COMMA_PATTERN = /[^\s,] \d+,(?:\d+(?![\d.])|\d{3}\.)/;

function classifyCell(lexemes: readonly Lexeme[]): Cell["kind"] {
  if (lexemes.length === 1 && lexemes[0]?.type === "date" && hasYear(lexemes[0].text))
    return "date";
  if (hasNoteText(lexemes)) return "text";
  return hasNumber(lexemes) ? "amount" : "symbol";
}

function scanCell(rawText: string, role: ColumnRole | null): Cell {
  const text = removeTextGuard(rawText);
  // A cell copied as a formula starts with "=".
  const { lexemes } = scanListText(text.replace(/^=/, ""));
  return { kind: classifyCell(lexemes), text, lexemes, role };
}

export function hasAmountCell({ cells }: SourceRecord): boolean {
  return cells.some((text) => scanCell(text, null).kind === "amount");
}

function createSymbol(type: Lexeme["type"], text: string): Lexeme {
  return { type, text, index: 0 };
}

function multiplyCells(quantity: Cell, price: Cell): Lexeme[] {
  const [count = [], unitPrice = []] = [quantity, price].map(({ lexemes }) =>
    lexemes.slice(1).some(({ type }) => type === "operator")
      ? [createSymbol("openParenthesis", "("), ...lexemes, createSymbol("closeParenthesis", ")")]
      : lexemes,
  );
  return quantity.text === "1"
    ? price.lexemes
    : [...count, createSymbol("operator", "*"), ...unitPrice];
}

function createSeveralAmounts(cells: readonly Cell[]): RowFailure {
  return createFailure("severalAmounts", cells.map(({ text }) => text).join(" · "));
}

/** Without labels, three numbers are accepted only as quantity, price and their product. */
function readUnlabeledAmount(
  cells: readonly Cell[],
  record: SourceRecord,
): AmountSource | RowFailure {
  const amounts = cells.filter(({ kind, role }) => kind === "amount" && role === null);
  const [first, second, third] = amounts;
  if (!first) return createFailure("noAmount", record.text);
  if (second && third && amounts.length === 3) {
    return { ok: true, calculation: multiplyCells(first, second), statedResult: third.lexemes };
  }
  const hasPriceInText = cells.some(
    ({ kind, lexemes }) => kind === "text" && isPrice(lexemes.slice(-1)) && hasNumber(lexemes),
  );
  if (hasPriceInText && !isPrice(first.lexemes)) return createSeveralAmounts(cells);
  return second ? createSeveralAmounts(amounts) : { ok: true, calculation: first.lexemes };
}

function readLabeledAmount(
  cells: readonly Cell[],
  record: SourceRecord,
): AmountSource | RowFailure {
  const findCells = (role: ColumnRole): Cell[] => cells.filter((cell) => cell.role === role);
  const totals = findCells("total");
  const results = totals.length > 0 ? totals : findCells("amount");
  const prices = findCells("price");
  if (results.length > 1) return createSeveralAmounts(results);
  if (prices.length > 1) return createSeveralAmounts(prices);

  const [result] = results;
  const [price] = prices;
  const [quantity] = findCells("quantity");
  const amountCell = result ?? price;
  if (!amountCell || !hasNumber(amountCell.lexemes)) return createFailure("noAmount", record.text);
  if (amountCell.kind === "text") return createFailure("unreadable", amountCell.text);
  if (!price) return { ok: true, calculation: amountCell.lexemes };
  // Beside "Price" alone, a column named "Amount" may be the quantity.
  if (!quantity && result?.role === "amount" && result.text !== price.text) {
    return createSeveralAmounts([result, price]);
  }
  return {
    ok: true,
    calculation: quantity ? multiplyCells(quantity, price) : price.lexemes,
    statedResult: result?.lexemes,
    prefersStatedResult: true,
  };
}

function getNote(cells: readonly Cell[]): string {
  const labeledCells = cells.filter(({ role }) => role === "note");
  const noteCells =
    labeledCells.length > 0 ? labeledCells : cells.filter(({ kind }) => kind === "text");
  return noteCells.map(({ text }) => text).join(" · ");
}

/** Reads a spreadsheet row by the `columns` of its header, or by the form of its cells. */
export function readCells(
  record: SourceRecord,
  columns: Columns,
  options: TextLineOptions,
): EntryDraft {
  const readAsText = (): EntryDraft =>
    readTextLine(record.cells.join(record.delimiter === "," ? ", " : " "), options);
  if (record.cells.length === 1) return readAsText();

  const cells = record.cells.flatMap((text, index) =>
    text === "" ? [] : scanCell(text, columns[index] ?? null),
  );
  const hasAmountColumn = columns.some(
    (role) => role === "price" || role === "amount" || role === "total",
  );
  if (!hasAmountColumn && !cells.some(({ kind }) => kind === "amount")) return readAsText();

  // An unquoted "1,299.00" in comma-separated text has been split into two cells.
  const hasSplitNumber =
    record.delimiter === "," &&
    (columns.length > 0
      ? record.cells.slice(columns.length).some((text) => /^\d/.test(text))
      : !record.text.includes('"') && AMBIGUOUS_COMMA_PATTERN.test(record.text));
  const readAmount = hasAmountColumn ? readLabeledAmount : readUnlabeledAmount;
  const dateCell =
    cells.find(({ role }) => role === "date") ?? cells.find(({ kind }) => kind === "date");
  return {
    kind: "entry",
    note: getNote(cells),
    amount: hasSplitNumber ? createSeveralAmounts(cells) : readAmount(cells, record),
    dateText: dateCell && joinLexemes(dateCell.lexemes),
  };
}
