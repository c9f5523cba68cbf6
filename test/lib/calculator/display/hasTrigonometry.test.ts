import { hasTrigonometry } from "@/lib/calculator/display/hasTrigonometry";

test.each(["sin", "cos", "tan", "asin", "acos", "atan"])("%s depends on the angle unit", (name) => {
  expect(hasTrigonometry(`2*${name}(1)`)).toBe(true);
});

test("other functions and constants do not depend on the angle unit", () => {
  expect(hasTrigonometry("ln(e)+log(10)+sqrt(pi)+3root(8)")).toBe(false);
});
