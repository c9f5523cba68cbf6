import { deserializeInput, serializeInput } from "@/lib/calculator/input/serializeInput";
import { EMPTY_INPUT } from "@/lib/calculator/input/types";
import { pressKeys } from "@/test/support/pressKeys";

test("an empty input is the empty string", () => {
  expect(serializeInput(EMPTY_INPUT)).toBe("");
});

test("the stored format is stable", () => {
  expect(serializeInput(pressKeys("reuse:12.5:2 × √ 3 ± x²"))).toBe(
    '[1,6,["item 12.5","12.5",2],"*","sqrt(","±","3","^2","]"]',
  );
});

test.each([
  ["an empty string", ""],
  ["text that is not JSON", "1+2"],
  ["JSON that is not an array", "null"],
  ["another version", '[2,1,"1"]'],
  ["a cursor out of range", '[1,2,"1"]'],
  ["an unknown symbol", '[1,1,"toString"]'],
  ["a result that is not a number", '[1,1,["a","1+1",0]]'],
  ["a result with a huge minFractionDigits", '[1,1,["a","1",1e12]]'],
  ["an expression above the length limit", JSON.stringify([1, 0, ...Array(101).fill("pi")])],
])("%s gives an empty input", (_description, text) => {
  expect(deserializeInput(text)).toBe(EMPTY_INPUT);
});
