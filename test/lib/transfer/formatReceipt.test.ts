import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import { getNumberLocale } from "@/lib/numbers/getNumberLocale";
import { formatReceipt } from "@/lib/transfer/formatReceipt";
import { parseList } from "@/test/support/parseList";

const GROCERIES = [
  { note: "Milk", expression: "3.20" },
  { note: "Pasta", expression: "2*1.89" },
  { note: "Beer", expression: "5.00", excluded: true },
  { note: null, expression: "(-1)" },
];

function createReceipt(lines, { roundsToCents = false, languageTag = "en" } = {}) {
  const items = lines.map((line) => ({
    excluded: false,
    angleUnit: "deg",
    result: evaluateExpression(line.expression, "deg").value,
    ...line,
  }));
  return formatReceipt(
    { session: { roundsToCents }, items },
    {
      display: { numberLocale: getNumberLocale(languageTag, "auto"), precision: "auto" },
      title: "Week 3",
      dateText: "Jan 15, 2027",
      labels: {
        total: "Total",
        excluded: "excluded",
        counts: "4 items · 1 excluded",
        footnotes: ["14.02 left"],
      },
    },
  );
}

function getItemLine(line, options) {
  return createReceipt([line], options).split("\n")[3];
}

test("lists the heading, the items, the total and the footnotes", () => {
  expect(createReceipt(GROCERIES).split("\n")).toEqual([
    "Week 3",
    "Jan 15, 2027",
    "────────────",
    "Milk: 3.20",
    "Pasta: 2 × 1.89 = 3.78",
    "✗ Beer: 5.00 (excluded)",
    "−1",
    "────────────",
    "Total: 5.98",
    "4 items · 1 excluded",
    "14.02 left",
  ]);
});

test("uses the user's number format", () => {
  expect(getItemLine({ note: "Miete", expression: "1234.5" }, { languageTag: "de" })).toBe(
    "Miete: 1.234,5",
  );
});

test("shows what a line counts as when the session rounds to cents", () => {
  const line = { note: "Ham", expression: "0.347*2.99" };
  const receipt = createReceipt([line, line], { roundsToCents: true });
  expect(receipt).toContain("Ham: 0.347 × 2.99 ≈ 1.04\n");
  expect(receipt).toContain("Total: 2.08\n");
});

test("names the angle unit of a line with trigonometry", () => {
  expect(getItemLine({ note: null, expression: "sin(30)" })).toBe("sin(30) [DEG] = 0.5");
});

test("isolates a calculation from a right-to-left note", () => {
  expect(getItemLine({ note: "حليب", expression: "5-3" })).toBe("حليب: \u20665 − 3 = 2\u2069");
});

test("a pasted receipt gives only its items, with their exclusions", () => {
  const items = parseList(createReceipt(GROCERIES)).rows.filter((row) => row.kind !== "skipped");
  expect(items.map(({ line }) => [line.note, line.result, line.excluded])).toEqual([
    ["Milk", "3.2", false],
    ["Pasta", "3.78", false],
    ["Beer", "5", true],
    [null, "-1", false],
  ]);
});

test("a pasted receipt keeps the angle unit of a line", () => {
  const receipt = createReceipt([{ note: "a: b", expression: "sin(30)" }]);
  const { line } = parseList(receipt, "en", { angleUnit: "rad" }).rows[3];
  expect(line).toMatchObject({ note: "a: b", result: "0.5", angleUnit: "deg" });
});
