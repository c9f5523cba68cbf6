import * as fc from "fast-check";

import { tokenize } from "@/lib/calculator/tokenize";
import { fuzzInput } from "@/test/support/fuzzInputs";

function getTexts(expression) {
  return tokenize(expression).map((token) => token.text);
}

test("a number keeps its typed text", () => {
  expect(tokenize("012.50")).toEqual([{ type: "number", text: "012.50" }]);
});

test("an uppercase E belongs to the number", () => {
  expect(getTexts("2E-3")).toEqual(["2E-3"]);
});

test("a lowercase e is the constant", () => {
  expect(getTexts("2e-3")).toEqual(["2", "e", "-", "3"]);
});

test("an unfinished exponent stays in its number", () => {
  expect(getTexts("2E-")).toEqual(["2E-"]);
});

test("a function or root includes its opening parenthesis", () => {
  expect(getTexts("asin(3root(8))")).toEqual(["asin(", "3", "root(", "8", ")", ")"]);
});

test("an unknown character is an invalid token", () => {
  expect(tokenize("$")).toEqual([{ type: "invalid", text: "$" }]);
});

test("the token texts concatenate to the expression", () => {
  fc.assert(
    fc.property(fuzzInput, ({ expression }) => {
      expect(getTexts(expression).join("")).toBe(expression);
    }),
    { seed: 1 },
  );
});
