import * as fc from "fast-check";
import { unparse } from "papaparse";

import { getNumberLocale } from "@/lib/numbers/getNumberLocale";
import { ExactDecimal } from "@/lib/tape/totals";
import { formatTable } from "@/lib/transfer/formatTable";
import { describeRows, parseList } from "@/test/support/parseList";
import { lineArbitrary, numberLocaleArbitrary } from "@/test/support/transferArbitraries";

const columnLabels = {
  note: "Notiz",
  expression: "Rechnung",
  result: "Ergebnis",
  excluded: "Gestrichen",
  angleUnit: "Winkel",
  date: "Datum",
};
const LINE = {
  expression: "1000*1.2345",
  result: "1234.5",
  note: "Miete",
  excluded: true,
  angleUnit: "rad",
  createdAt: "2027-01-15T10:20:30.123Z",
};

/** A cell shows ten digits and switches to an exponent where they no longer fit. */
const SpreadsheetNumber = ExactDecimal.clone({ toExpPos: 10 });

function formatGermanTable(overrides = {}) {
  return formatTable([{ ...LINE, ...overrides }], {
    numberLocale: getNumberLocale("de", "auto"),
    columnLabels,
  });
}

function splitCells(table) {
  return table.split("\n").map((row) => row.split("\t"));
}

/** Does what a spreadsheet does to pasted cells: it consumes guards and rounds numbers. */
function simulateSpreadsheet(table) {
  const [header, ...rows] = splitCells(table);
  const convertedRows = rows.map(([note, expression, result, ...rest]) => [
    note.replace(/^'/, ""),
    expression.replace(/^'/, ""),
    new SpreadsheetNumber(result.replace(",", "."))
      .toSignificantDigits(10)
      .toString()
      .toUpperCase(),
    ...rest,
  ]);
  return [header, ...convertedRows];
}

function assertRoundTrip(arbitrary, transformTable) {
  return fc.assert(
    fc.property(
      fc.array(arbitrary, { minLength: 1, maxLength: 6 }),
      numberLocaleArbitrary,
      numberLocaleArbitrary,
      (lines, exportLocale, importLocale) => {
        const text = transformTable(
          formatTable(lines, { numberLocale: exportLocale, columnLabels }),
        );
        const { rows } = parseList(text, "en", { numberLocale: importLocale });
        expect(rows.map((row) => row.line ?? row.reason ?? row)).toEqual(["header", ...lines]);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
}

test("writes the header and ungrouped numbers in the user's locale", () => {
  const [header, row] = splitCells(formatGermanTable());
  expect(header).toEqual(Object.values(columnLabels));
  expect(row.slice(0, 5)).toEqual(["Miete", "1000*1,2345", "1234,5", "1", "RAD"]);
});

test("writes the date with the local day and the exact instant", () => {
  const dateCell = splitCells(formatGermanTable())[1][5];
  expect(new Date(dateCell).toISOString()).toBe(LINE.createdAt);
  expect(Number(dateCell.slice(8, 10))).toBe(new Date(LINE.createdAt).getDate());
});

test.each(["=1+1", "+49 30", "-x", "@home", "'tis", '"big" box', "007", "1/2", "Jan 5", "TRUE"])(
  "guards the note %j",
  (note) => {
    expect(splitCells(formatGermanTable({ note }))[1][0]).toBe(`'${note}`);
  },
);

test.each(["7up", '27" screen', "May", "a=b"])("leaves the note %j unguarded", (note) => {
  expect(splitCells(formatGermanTable({ note }))[1][0]).toBe(note);
});

test.each(["1/2", "3-4", "-2*3", "10%", "(5)", "2E3", "12"])(
  "guards the expression %s",
  (expression) => {
    expect(splitCells(formatGermanTable({ expression }))[1][1]).toBe(`'${expression}`);
  },
);

test("pasting the table reproduces every field, between any two locales", () => {
  assertRoundTrip(lineArbitrary, (table) => table);
});

describe("after a spreadsheet", () => {
  // Once the guard is consumed, such a note cannot be told from a guarded or quoted cell.
  const unambiguousLine = lineArbitrary.filter(({ note }) => !/^['"]/.test(note ?? ""));

  test("copied cells reproduce every field", () => {
    assertRoundTrip(unambiguousLine, (table) =>
      simulateSpreadsheet(table)
        .map((cells) => `${cells.join("\t")}\r\n`)
        .join(""),
    );
  });

  test.each([",", ";"])("a file delimited by %j reproduces every field", (delimiter) => {
    assertRoundTrip(unambiguousLine, (table) => unparse(simulateSpreadsheet(table), { delimiter }));
  });

  test("a note keeps its own apostrophe when the guard was consumed", () => {
    expect(describeRows("'tis\t2\t2\t0\tDEG\t")).toEqual(["'tis → 2"]);
  });

  test("a result that was reformatted is accepted", () => {
    expect(describeRows(formatGermanTable().replace("1234,5", "1.234,50 €"))[1]).toBe(
      "Miete → 1000*1.2345",
    );
  });

  test("an exclusion flag that was reformatted is kept", () => {
    expect(parseList("tea\t2\t2\t1,00\tDEG\t").rows[0].line.excluded).toBe(true);
  });

  test("a row whose columns were rearranged is refused", () => {
    const rows = splitCells(formatGermanTable()).map((cells) => cells.reverse().join("\t"));
    expect(describeRows(rows.join("\n"))).toEqual(["header", "unreadable"]);
  });

  test("a result that was edited is refused", () => {
    expect(describeRows(formatGermanTable().replace("1234,5", "1200"))[1]).toBe("severalAmounts");
  });
});

test("a row without a note is read after its leading tab was trimmed", () => {
  const row = formatGermanTable({ note: null }).split("\n")[1].trim();
  expect(parseList(row).rows[0].line).toEqual({ ...LINE, note: null });
});
