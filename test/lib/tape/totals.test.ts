import * as fc from "fast-check";

import { applySplice, createTotaledTape, invertSplice } from "@/lib/tape/totaledTape";
import { getGrandTotal, getMinFractionDigits, getRoundingEffect } from "@/lib/tape/totals";
import { buildItem } from "@/test/support/buildRecords";
import { buildTape } from "@/test/support/buildTape";

function getTotal(lines, sessionOverrides) {
  return getGrandTotal(buildTape(lines, sessionOverrides).totals);
}

test.each([
  [[], "0"],
  [["0.1", "0.2"], "0.3"],
  [["5", "-7.5"], "-2.5"],
  [["1E20", "0.01"], "100000000000000000000.01"],
  [["1E308", "1E308"], "2E+308"],
  [["1/3", "1/3"], "0.6666666666666666666666666666"],
])("the total of %j is exactly %s", (lines, expected) => {
  expect(getTotal(lines).value).toBe(expected);
});

test("the residue of rounded results is 0", () => {
  expect(getTotal(["1/3", "1/3", "1/3", "-1"]).value).toBe("0");
});

test("a difference above 1e-26 of the magnitudes is not residue", () => {
  expect(getTotal(["1", "3E-26", "-1"]).value).toBe("3E-26");
});

test("an excluded item is counted but not summed", () => {
  const { totals } = buildTape(["12", { expression: "3", excluded: true }]);

  expect(totals).toMatchObject({ itemCount: 2, excludedCount: 1 });
  expect(getGrandTotal(totals).value).toBe("12");
});

test.each([
  ["12.50", 2],
  ["3*(1.15+2)", 2],
  ["1.5+1.5", 0],
  ["0.347", 0],
  ["1.25E3", 0],
])("%s shows at least %i decimals", (expression, expected) => {
  expect(getMinFractionDigits(expression)).toBe(expected);
});

test("a total that includes a price shows cents", () => {
  expect(getTotal(["12.50", "3.20", "1"])).toEqual({ value: "16.7", minFractionDigits: 2 });
});

test("an excluded price does not make the total show cents", () => {
  expect(getTotal(["1", { expression: "3.20", excluded: true }]).minFractionDigits).toBe(0);
});

describe("rounding to cents", () => {
  test.each([
    [["0.347*2.99", "0.347*2.99", "0.347*2.99"], "3.12"],
    [["1.005"], "1.01"],
    [["-1.005"], "-1.01"],
    [["-0.004"], "0"],
  ])("the total of %j is %s", (lines, value) => {
    expect(getTotal(lines, { roundsToCents: true })).toEqual({ value, minFractionDigits: 2 });
  });

  test("a total with no included item has no cents", () => {
    const lines = [{ expression: "3.20", excluded: true }];

    expect(getTotal(lines, { roundsToCents: true })).toEqual({ value: "0", minFractionDigits: 0 });
  });

  test("only an included line that changes has a rounding effect", () => {
    const { items } = buildTape(["1.005", "1.5", { expression: "1.005", excluded: true }]);

    expect(items.map((item) => getRoundingEffect(item, true)?.value)).toEqual([
      "1.01",
      undefined,
      undefined,
    ]);
  });
});

describe("incremental totals", () => {
  const literal = fc
    .tuple(fc.integer({ min: -99999, max: 99999 }), fc.constantFrom("", ".25", ".005", "E-300"))
    .map((parts) => parts.join(""));
  const item = fc
    .tuple(literal, fc.boolean(), fc.integer({ min: 1, max: 3 }))
    .map(([expression, excluded, day]) => {
      const createdAt = new Date(2025, 2, day, 12).toISOString();
      return buildItem("id", { expression, result: expression, excluded, createdAt });
    });
  const change = fc.record({
    start: fc.nat(),
    removedCount: fc.nat(4),
    inserted: fc.array(item, { maxLength: 4 }),
  });

  function createSplice({ items }, { start, removedCount, inserted }) {
    const index = start % (items.length + 1);
    return { index, removed: items.slice(index, index + removedCount), inserted };
  }

  function describeTotals(totals) {
    return [totals.itemCount, totals.excludedCount, getGrandTotal(totals)];
  }

  function describeTape({ items, totals, dayTotals }) {
    const days = new Map([...dayTotals].map(([key, day]) => [key, describeTotals(day)]));
    return { items, totals: describeTotals(totals), days };
  }

  test("equal recomputed totals after any splices", () => {
    fc.assert(
      fc.property(fc.array(change), fc.boolean(), (changes, roundsToCents) => {
        let tape = buildTape([], { roundsToCents });
        for (const next of changes) {
          tape = applySplice(tape, createSplice(tape, next));
          expect(describeTape(tape)).toEqual(describeTape(createTotaledTape(tape)));
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test("are restored by the inverse splice", () => {
    fc.assert(
      fc.property(fc.array(item), change, (items, next) => {
        const tape = createTotaledTape({ ...buildTape([]), items });
        const splice = createSplice(tape, next);
        const restored = applySplice(applySplice(tape, splice), invertSplice(splice));
        expect(describeTape(restored)).toEqual(describeTape(tape));
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
