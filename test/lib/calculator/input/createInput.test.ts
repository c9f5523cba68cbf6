import { createInput } from "@/lib/calculator/input/createInput";
import { getInputExpression } from "@/lib/calculator/input/getInputExpression";
import { EMPTY_INPUT } from "@/lib/calculator/input/types";
import { drawInput, pressKeys } from "@/test/support/pressKeys";
import { readCases } from "@/test/support/readCases";

test("every expression in evaluate.tsv loads unchanged", () => {
  const expressions = readCases("evaluate.tsv").map(({ expression }) => expression);
  expect(expressions.map((text) => getInputExpression(createInput(text)))).toEqual(expressions);
});

test("a loaded expression equals the one that was keyed in", () => {
  expect(createInput("sqrt(3^2+4^-1)")).toEqual(pressKeys("√ 3 x² + 4 1/x )"));
});

test("the exponent of a chain of powers is not taken for x²", () => {
  expect(drawInput(createInput("2^3^2"))).toBe("2^3^2");
});

test("implicit products do not push a loaded expression over the length limit", () => {
  expect(getInputExpression(createInput("(5)2".repeat(50)))).toHaveLength(200);
});

test("an unknown character gives an empty input", () => {
  expect(createInput("1?2")).toBe(EMPTY_INPUT);
});
