import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import type { Session, Tape, TapeItem } from "@/lib/tape/types";

interface SampleLine {
  expression: string;
  note?: string;
  excluded?: boolean;
  /** Days before the session's own date. */
  ageInDays?: number;
}

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;

function getPastTimestamp(ageInDays: number): string {
  return new Date(Date.now() - MINUTE_MS - ageInDays * DAY_MS).toISOString();
}

function createTape(
  id: string,
  title: string,
  ageInDays: number,
  lines: readonly SampleLine[],
  sessionFields: Partial<Session> = {},
): Tape {
  const items = lines.map((line, index): TapeItem => {
    const evaluation = evaluateExpression(line.expression, "deg");
    if (!evaluation.ok) throw new Error(`Sample expression "${line.expression}" is invalid`);
    return {
      id: `${id}-${index + 1}`,
      expression: line.expression,
      result: evaluation.value,
      note: line.note ?? null,
      excluded: line.excluded ?? false,
      angleUnit: "deg",
      createdAt: getPastTimestamp(ageInDays + (line.ageInDays ?? 0)),
    };
  });
  const timestamp = getPastTimestamp(ageInDays);
  const session: Session = {
    id,
    title,
    status: "saved",
    createdAt: timestamp,
    updatedAt: timestamp,
    savedAt: timestamp,
    angleUnit: "deg",
    budget: null,
    roundsToCents: false,
    ...sessionFields,
  };
  return { session, items };
}

export const GROCERIES = createTape("groceries", "Saturday groceries", 0, [
  { expression: "2.49", note: "Sourdough" },
  { expression: "2*1.89", note: "Pasta" },
  { expression: "12.50", note: "Coffee beans" },
  { expression: "8.99", note: "Olive oil", excluded: true },
  { expression: "0.75*4.40", note: "Tomatoes" },
  { expression: "6.40-25%" },
  { expression: "3.20", note: "Milk" },
]);

export const QUOTES = createTape("quotes", "Roofing quotes", 3, [
  { expression: "7900+20%", note: "Supplier A, tax added" },
  { expression: "8450", note: "Supplier B" },
  { expression: "130*68+400", note: "Supplier C, per m²" },
  { expression: "11200", note: "Supplier D, no warranty", excluded: true },
]);

export const EXPENSES = createTape(
  "expenses",
  "Lisbon trip",
  6,
  [
    { expression: "189.00", note: "Flight", ageInDays: 2 },
    { expression: "14.60", note: "Taxi", ageInDays: 2 },
    { expression: "3*86.00", note: "Hotel", ageInDays: 1 },
    { expression: "31.40+10%", note: "Dinner", ageInDays: 1 },
    { expression: "0.347*2.99", note: "Oranges" },
    { expression: "16.20", note: "Taxi" },
  ],
  { budget: "600", roundsToCents: true },
);

export const ENGINEERING = createTape("engineering", "Beam check", 39, [
  { expression: "sqrt(3.6^2+4.8^2)", note: "Span, m" },
  { expression: "2400*sin(30)", note: "Vertical load, N" },
  { expression: "1.15*6+68.25" },
]);

/** The longest title, note and expression, with a negative total of 15 digits. */
export const EXTREMES = createTape(
  "extremes",
  "Kitchen and bathroom renovation, second phase, with delivery",
  1,
  [
    { expression: `${"12345.67+".repeat(22)}10` },
    { expression: "2.5E-10" },
    {
      expression: "-987654321098765.43",
      note: "Deposit returned after the supplier confirmed in writing that the oak worktops cannot arrive before the end of November.",
    },
  ],
  { budget: "100" },
);

export const HUGE_NUMBERS = createTape("huge", "Molecules per sample", 70, [
  { expression: "6.02214076E23*0.25", note: "Sample 1" },
  { expression: "2^64" },
]);

const GENERATED_NOTES = ["Fuel", "Lunch", undefined, "Parking", "Supplies", undefined, "Postage"];

/** Returns a tape of `itemCount` prices, 100 to a day. */
export function createLongTape(itemCount: number): Tape {
  const lines = Array.from({ length: itemCount }, (_, index) => ({
    expression: `${(index % 4) + 1}*${(((index * 7919) % 5000) / 100 + 1).toFixed(2)}`,
    note: GENERATED_NOTES[index % GENERATED_NOTES.length],
    excluded: index % 17 === 5,
    ageInDays: Math.floor((itemCount - 1 - index) / 100),
  }));
  return createTape(`long-${itemCount}`, "Yearly expenses", 0, lines);
}
