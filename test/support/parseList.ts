import { getNumberLocale } from "@/lib/numbers/getNumberLocale";
import { parsePastedList } from "@/lib/transfer/parsePastedList";

export const NOW = "2027-01-20T09:30:00.000Z";

export function parseList(text, languageTag = "en", overrides = {}) {
  const numberLocale = getNumberLocale(languageTag, "auto");
  return parsePastedList(text, {
    numberLocale,
    angleUnit: "deg",
    now: NOW,
    capacity: 5000,
    ...overrides,
  });
}

/** Returns "note → expression" for an item, and the reason or error code for any other row. */
export function describeRows(text, languageTag, overrides) {
  return parseList(text, languageTag, overrides).rows.map((row) =>
    row.kind === "item"
      ? `${row.line.note ?? ""} → ${row.line.expression}`.trim()
      : (row.reason ?? row.errorCode),
  );
}
