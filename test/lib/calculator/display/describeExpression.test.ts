import { describeExpression } from "@/lib/calculator/display/describeExpression";
import { getNumberLocale } from "@/lib/numbers/getNumberLocale";

test.each([
  ["1234.50-25%", "1.234,50 <minus> 25 <percent>"],
  ["1+2*3/4^5!", "1 <plus> 2 <multiply> 3 <divide> 4 <power> 5 <factorial>"],
  ["ln(e)", "<ln> <openParenthesis> <e> <closeParenthesis>"],
  ["3root(8)", "3 <root> <openParenthesis> 8 <closeParenthesis>"],
  ["2pi", "2 <multiply> <pi>"],
  ["(?", "<openParenthesis> ?"],
])("describes %s as %s", (expression, expected) => {
  const numberLocale = getNumberLocale("de", "auto");
  expect(describeExpression(expression, numberLocale, (symbol) => `<${symbol}>`)).toBe(expected);
});
