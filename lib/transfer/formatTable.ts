import type { NumberLocale } from "@/lib/numbers/types";
import { normalizeLabel } from "@/lib/tape/text";
import type { TapeLine } from "@/lib/tape/types";

import { addTextGuard } from "./textGuard";

const COLUMN_NAMES = ["note", "expression", "result", "excluded", "angleUnit", "date"] as const;
const MILLISECONDS_PER_MINUTE = 60_000;

export interface TableOptions {
  numberLocale: NumberLocale;
  columnLabels: Record<(typeof COLUMN_NAMES)[number], string>;
}

function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, "0");
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, "0");
  return `${offsetMinutes < 0 ? "-" : "+"}${hours}:${minutes}`;
}

/** Returns ISO 8601 in the device's time zone, which shows the user's day and keeps the instant. */
function formatLocalTimestamp(timestamp: string): string {
  const date = new Date(timestamp);
  const offsetMinutes = -Math.round(date.getTimezoneOffset());
  const wallClock = new Date(date.getTime() + offsetMinutes * MILLISECONDS_PER_MINUTE);
  return wallClock.toISOString().replace("Z", formatUtcOffset(offsetMinutes));
}

function formatRow(line: TapeLine, decimalSeparator: string): string {
  return [
    addTextGuard(normalizeLabel(line.note ?? "")),
    addTextGuard(line.expression.replace(/\./g, decimalSeparator)),
    line.result.replace(".", decimalSeparator),
    line.excluded ? "1" : "0",
    line.angleUnit.toUpperCase(),
    formatLocalTimestamp(line.createdAt),
  ].join("\t");
}

/**
 * Returns tab-separated text for a spreadsheet. Only the header row is translated, so that
 * `parsePastedList` reads the table in any language. No cell needs quoting: none holds a tab or a
 * line break, and none starts with a quote.
 */
export function formatTable(
  lines: readonly TapeLine[],
  { numberLocale, columnLabels }: TableOptions,
): string {
  const header = COLUMN_NAMES.map((name) => columnLabels[name]).join("\t");
  return [header, ...lines.map((line) => formatRow(line, numberLocale.decimalSeparator))].join(
    "\n",
  );
}
