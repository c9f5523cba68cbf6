import { previewInput } from "@/lib/tape/previewInput";
import { buildTape } from "@/test/support/buildTape";

function getExcess(tape, expression, editedItemId) {
  return previewInput(tape, expression, "deg", editedItemId).budgetExcess?.value ?? null;
}

test.each(["", "2+", "(2", "1/0"])("%j has no preview", (expression) => {
  expect(previewInput(buildTape([]), expression, "deg")).toBeNull();
});

test("the preview of a price keeps its cents", () => {
  expect(previewInput(buildTape([]), "2*1.25", "deg")).toEqual({
    result: { value: "2.5", minFractionDigits: 2 },
    budgetExcess: null,
  });
});

test("the preview uses the given angle unit", () => {
  expect(previewInput(buildTape([]), "cos(pi)", "rad").result.value).toBe("-1");
});

test("a line that exceeds the budget has the excess", () => {
  expect(getExcess(buildTape(["45"], { budget: "50" }), "8.10")).toBe("3.1");
});

test("a line that reaches the budget has no excess", () => {
  expect(getExcess(buildTape(["45"], { budget: "50" }), "5")).toBeNull();
});

test("a line that lowers an exceeding total has no excess", () => {
  expect(getExcess(buildTape(["60"], { budget: "50" }), "-5")).toBeNull();
});

test("the excess follows rounding to cents", () => {
  expect(getExcess(buildTape(["45"], { budget: "50", roundsToCents: true }), "5.004")).toBeNull();
});

test("an edited line counts in place of its old value", () => {
  expect(getExcess(buildTape(["20", "25"], { budget: "50" }), "32", "item1")).toBe("2");
});

test("an edited line that is excluded has no excess", () => {
  const tape = buildTape([{ expression: "5", excluded: true }], { budget: "50" });

  expect(getExcess(tape, "500", "item0")).toBeNull();
});
