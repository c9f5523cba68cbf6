import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import { createTotaledTape } from "@/lib/tape/totaledTape";

import { buildActiveSession, buildItem } from "./buildRecords";

/** Each line is a canonical expression, or item fields that include one. Ids are "item0", …. */
export function buildTape(lines, sessionOverrides = {}) {
  const items = lines.map((line, index) => {
    const fields = typeof line === "string" ? { expression: line } : line;
    const result = evaluateExpression(fields.expression, "deg").value;
    return buildItem(`item${index}`, { result, ...fields });
  });
  return createTotaledTape({ session: buildActiveSession("session", sessionOverrides), items });
}
