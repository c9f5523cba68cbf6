import {
  countOpenParentheses,
  getReusedItemIds,
  lacksLeftOperand,
} from "@/lib/calculator/input/inspectInput";
import { pressKeys } from "@/test/support/pressKeys";

test.each([
  ["( ( 1 )", 1],
  ["( sin 3", 2],
  ["sin ( 3", 2],
  ["sin 3 )", 0],
  ["sin 3 cursor:0", 0],
  ["5 ±", 0],
  ["1 )", 0],
])("after %s, the count of open parentheses is %d", (labels, expected) => {
  expect(countOpenParentheses(pressKeys(labels))).toBe(expected);
});

test.each(["×", "÷ 4", "xʸ", "%", "x!", "x²", "1/x", "ʸ√x"])(
  "%s lacks a left operand",
  (labels) => {
    expect(lacksLeftOperand(pressKeys(labels))).toBe(true);
  },
);

test.each(["C", "+", "− 4", "±", "√", "5 ×", "÷ 4 prepend:12"])(
  "%s does not lack a left operand",
  (labels) => {
    expect(lacksLeftOperand(pressKeys(labels))).toBe(false);
  },
);

test("each reused item is listed once", () => {
  const input = pressKeys("reuse:7 + reuse:8 + reuse:7");
  expect(getReusedItemIds(input)).toEqual(["item 7", "item 8"]);
});
