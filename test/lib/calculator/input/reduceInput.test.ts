import { Decimal } from "decimal.js";

import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import { createInput } from "@/lib/calculator/input/createInput";
import { getInputExpression } from "@/lib/calculator/input/getInputExpression";
import { reduceInput } from "@/lib/calculator/input/reduceInput";
import { EMPTY_INPUT } from "@/lib/calculator/input/types";
import { drawInput, pressKeys } from "@/test/support/pressKeys";
import { readCases } from "@/test/support/readCases";

function evaluateKeys(labels) {
  const result = evaluateExpression(getInputExpression(pressKeys(labels)), "deg");
  return result.ok ? new Decimal(result.value).toFixed() : "error";
}

/** Each row is a rule, key labels, and the drawn text with "|" at the cursor. */
function testDrawnText(rows) {
  test.each(rows)("%s", (_rule, labels, expected) => {
    expect(drawInput(pressKeys(labels), { cursorMark: "|" })).toBe(expected);
  });
}

describe("keys.tsv", () => {
  test.each(readCases("keys.tsv"))("$rule", ({ keys, expectedValue }) => {
    expect(evaluateKeys(keys)).toBe(expectedValue);
  });
});

describe("values", () => {
  test.each([
    ["+ is a sign on an empty input", "+ 5", "5"],
    ["a negated percentage stays relative", "2 0 0 + 1 0 % ±", "180"],
    ["x! applies to the whole square", "2 x² x!", "24"],
    ["xʸ applies to the whole square", "3 x² xʸ 3", "729"],
    ["x² applies to the whole power of ten", "10ˣ 3 ) x²", "1000000"],
    ["a reused result has its full value", "reuse:33.33333333333333333333333333 × 3 − 1 0 0", "0"],
    ["a typed ( left open is an error", "sin ( 3 0", "error"],
    ["two merged decimals are an error", "1 . 5 + 2 . 5 cursor:4 ⌫", "error"],
    ["a decimal merged into an exponent is an error", "1 EXP 2 + 3 . 5 cursor:4 ⌫", "error"],
    ["a result never completes an exponent", "1 EXP − reuse:5", "error"],
  ])("%s", (_rule, labels, expected) => {
    expect(evaluateKeys(labels)).toBe(expected);
  });

  test("a reused price keeps its cents in the expression", () => {
    expect(getInputExpression(pressKeys("reuse:12.5:2 + reuse:-3:2"))).toBe("12.50+(-3.00)");
  });

  test("a reused result in scientific notation is not padded", () => {
    expect(getInputExpression(pressKeys("reuse:1E+21:2"))).toBe("1E+21");
  });
});

describe("literals", () => {
  testDrawnText([
    ["a digit replaces a lone zero", "0 0 7", "7|"],
    ["a digit goes in at the cursor", "1 3 cursor:1 2", "12|3"],
    ["a separator is ignored before an existing one", "1 2 . 5 cursor:1 .", "1|2.5"],
    ["a separator is ignored in an exponent", "1 EXP 2 .", "1E2|"],
    ["EXP without a mantissa supplies 1", "EXP 3", "1E3|"],
    ["a second EXP is ignored", "1 EXP 2 EXP", "1E2|"],
    ["C empties the input", "1 + 2 C", "|"],
  ]);
});

describe("operators", () => {
  testDrawnText([
    ["an operator replaces an operator and its sign", "5 × − +", "5 + |"],
    ["a repeated sign stays single", "5 × − −", "5 × −|"],
    ["− replaces +", "5 + −", "5 − |"],
    ["an operator splits a number at the cursor", "1 2 cursor:1 +", "1 + |2"],
    ["an operator after the cursor is kept", "5 × 3 cursor:1 −", "5 − |× 3"],
    ["x² encloses a typed power", "2 xʸ − 3 x²", "(2^−3)²|"],
    ["x² leaves a product alone", "2 × 3 x²", "2 × 3²|"],
    ["a square is never drawn as a root index", "2 x² √ 9", "2² × √(9|)"],
  ]);
});

describe("±", () => {
  testDrawnText([
    ["a negated number keeps accepting digits", "1 ± 2 . 5", "(−12.5)|"],
    ["it negates the whole number around the cursor", "1 2 cursor:1 ±", "(−1|2)"],
    ["it signs the number typed next", "5 + ± 3", "5 + (−3)|"],
    ["twice before a number, it leaves no sign", "5 + ± ± 3", "5 + 3|"],
    ["it negates a reused result", "reuse:-3 ±", "3|"],
    ["it encloses a function call", "sin 3 0 ) ±", "(−sin(30))|"],
    ["it encloses a whole square", "3 x² ±", "(−3²)|"],
    ["twice, it restores a constant", "π ± ±", "π|"],
    ["it does not mistake (−a + b) for a negation", "( − 1 + 2 ) ±", "(−(−1 + 2))|"],
  ]);
});

describe(")", () => {
  testDrawnText([
    ["it leaves nested functions from the inside", "sin cos 0 )", "sin(cos(0)|)"],
    ["it steps over the supplied one from inside the argument", "√ 1 6 cursor:2 )", "√(16)|"],
    ["it steps over a typed one that is already there", "( 1 ) cursor:2 )", "(1)|"],
    ["it is inserted while another ( is open", "( ( 1 ) cursor:3 )", "((1)|)"],
  ]);
});

describe("⌫", () => {
  testDrawnText([
    ["it does nothing at the start", "1 cursor:0 ⌫", "|1"],
    ["it steps back over a supplied parenthesis", "√ 9 ) ⌫", "√(9|)"],
    ["it removes a function and keeps the argument", "√ sin 9 cursor:1 ⌫", "|sin(9)"],
    ["it removes a reused result whole", "1 + reuse:42 ⌫", "1 + |"],
    ["it removes the sign with a number's last digit", "5 ± ⌫", "|"],
    ["it removes the parentheses that x² caused", "3 x² x² ⌫", "3²|"],
    ["it joins two numbers when their operator goes", "1 2 + 3 4 cursor:3 ⌫", "1,2|34"],
    ["it leaves × between a number and a result", "5 + reuse:42 cursor:2 ⌫", "5| × 42"],
    ["an operator then replaces that ×", "5 + reuse:42 cursor:2 ⌫ −", "5 − |42"],
  ]);
});

describe("results and pasted expressions", () => {
  testDrawnText([
    ["a result splits a number into factors", "1 2 cursor:1 reuse:7", "1 × 7| × 2"],
    ["a prepended result keeps the cursor's position", "÷ 4 5 cursor:2 prepend:12", "12 ÷ 4|5"],
    ["a paste into an empty input is not enclosed", "paste:1+2", "1 + 2|"],
    ["a paste that fills a function is not enclosed", "√ paste:1+2", "√(1 + 2|)"],
    ["a pasted sum is enclosed after an operator", "3 × paste:1+2", "3 × (1 + 2)|"],
    ["a pasted negative number is enclosed before x²", "x² cursor:0 paste:-3", "(−3)|²"],
    ["a pasted percentage stays relative", "2 0 0 + paste:10%", "200 + 10%|"],
    ["a pasted negative percentage stays relative", "2 0 0 + paste:-10%", "200 + (−10)%|"],
    ["a pasted sum that ends in % is enclosed", "2 × paste:50+10%", "2 × (50 + 10%)|"],
    ["a pasted signed number after an operand shows its ×", "2 0 0 paste:-5", "200 × (−5)|"],
    ["a pasted number is not enclosed", "3 × paste:12.50", "3 × 12.50|"],
    ["a pasted number never merges with digits", "1 2 cursor:1 paste:7", "1 × 7 × |2"],
  ]);

  test("a cursor index out of range is clamped", () => {
    expect([pressKeys("1 cursor:9"), pressKeys("1 cursor:-1")]).toMatchObject([
      { cursorIndex: 1 },
      { cursorIndex: 0 },
    ]);
  });
});

describe("length limit", () => {
  const TOO_LONG = { ok: false, errorCode: "tooLong" };

  test("the 200th character is accepted", () => {
    expect(getInputExpression(pressKeys("1", createInput("1".repeat(199))))).toHaveLength(200);
  });

  test("the 201st character is refused", () => {
    expect(reduceInput(createInput("1".repeat(200)), { type: "key", key: "1" })).toEqual(TOO_LONG);
  });

  test("the parentheses of a negative number count", () => {
    const input = createInput("1".repeat(198));
    expect(reduceInput(input, { type: "key", key: "negate" })).toEqual(TOO_LONG);
  });

  test("a longer paste is refused", () => {
    const action = { type: "insertExpression", expression: "1".repeat(201) };
    expect(reduceInput(EMPTY_INPUT, action)).toEqual(TOO_LONG);
  });
});
