import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import { readCases } from "@/test/support/readCases";

function parseExpected(expected) {
  return expected.startsWith("error:")
    ? { ok: false, errorCode: expected.slice("error:".length) }
    : { ok: true, value: expected };
}

describe.each(["evaluate.tsv"])("%s", (fileName) => {
  test.each(readCases(fileName))(
    "$expression in $angleUnit is $expected",
    ({ expression, angleUnit, expected }) => {
      expect(evaluateExpression(expression, angleUnit)).toEqual(parseExpected(expected));
    },
  );
});
