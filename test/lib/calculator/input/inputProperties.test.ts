import * as fc from "fast-check";

import { formatExpression } from "@/lib/calculator/display/formatExpression";
import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import { createInput } from "@/lib/calculator/input/createInput";
import { getInputExpression } from "@/lib/calculator/input/getInputExpression";
import { getInputSegments } from "@/lib/calculator/input/getInputSegments";
import { reduceInput } from "@/lib/calculator/input/reduceInput";
import { deserializeInput, serializeInput } from "@/lib/calculator/input/serializeInput";
import { EMPTY_INPUT } from "@/lib/calculator/input/types";
import { MAX_EXPRESSION_LENGTH } from "@/lib/calculator/types";
import { parsePastedExpression } from "@/lib/numbers/parsePastedExpression";
import { drawInput, ENGLISH_OPTIONS, KEYS_BY_LABEL, pressKeys } from "@/test/support/pressKeys";

const { numberLocale } = ENGLISH_OPTIONS;
const SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁻";
const CANONICAL_GLYPHS = { "−": "-", "×": "*", "÷": "/", π: "pi", "√": "sqrt", ",": "" };

function createKeyActions(keys) {
  return fc.constantFrom(...keys).map((key) => ({ type: "key", key }));
}

// These values are displayed with all of their digits.
const results = fc.record({
  itemId: fc.string(),
  value: fc.constantFrom("0", "3", "-3", "12.5", "1234", "1E+21", "-2.5E-10"),
  minFractionDigits: fc.constantFrom(0, 2),
});
const pastedExpressions = fc.constantFrom("7", "-2", "1+2", "2^3", "3root(8)", "ln(2)", "5%");
const actions = fc.oneof(
  { weight: 6, arbitrary: createKeyActions([..."0123"]) },
  { weight: 5, arbitrary: createKeyActions(["square", "negate", "closeParenthesis", "backspace"]) },
  {
    weight: 8,
    arbitrary: createKeyActions(Object.values(KEYS_BY_LABEL).filter((key) => key !== "clear")),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant("moveCursor"), cursorIndex: fc.nat(12) }) },
  fc.record({ type: fc.constantFrom("insertResult", "prependResult"), result: results }),
  fc.record({ type: fc.constant("insertExpression"), expression: pastedExpressions }),
);

function createInputs(maxLength) {
  return fc.array(actions, { maxLength, size: "max" }).map((actionList) =>
    actionList.reduce((input, action) => {
      const result = reduceInput(input, action);
      return result.ok ? result.input : input;
    }, EMPTY_INPUT),
  );
}

function evaluateInput(input) {
  return evaluateExpression(getInputExpression(input), "deg");
}

const anyInputs = fc.oneof(createInputs(15), createInputs(250));
const validInputs = createInputs(12).filter((input) => evaluateInput(input).ok);

function assertProperty(inputs, predicate, numRuns = 2000) {
  return fc.assert(fc.property(inputs, predicate), { seed: 1, numRuns });
}

function readSuperscript(superscript) {
  return [...superscript].map((glyph) => "0123456789-"[SUPERSCRIPTS.indexOf(glyph)]).join("");
}

/** Reads drawn text as a person would: a superscript is a complete exponent or root index. */
function readDrawnText(text) {
  return text
    .replace(/([⁰¹²³⁴-⁹]+)√/g, (_match, rootIndex) => `${readSuperscript(rootIndex)}root`)
    .replace(/[⁰¹²³⁴-⁹⁻]+/g, (exponent) => `^(${readSuperscript(exponent)})`)
    .replace(/[−×÷π√,]/g, (glyph) => CANONICAL_GLYPHS[glyph])
    .replace(/E /g, "E?")
    .replaceAll(" ", "");
}

test("no action sequence exceeds the length limit", () => {
  assertProperty(
    createInputs(400),
    (input) => expect(getInputExpression(input).length).toBeLessThanOrEqual(MAX_EXPRESSION_LENGTH),
    100,
  );
});

test("the cursor is always at the start or after a segment", () => {
  assertProperty(
    anyInputs,
    (input) => {
      const endIndexes = getInputSegments(input, ENGLISH_OPTIONS).map(({ endIndex }) => endIndex);
      expect([0, ...endIndexes]).toContain(input.cursorIndex);
    },
    200,
  );
});

test("serialization round-trips", () => {
  assertProperty(
    anyInputs,
    (input) => expect(deserializeInput(serializeInput(input))).toEqual(input),
    200,
  );
});

test("⌫ from the end empties any input", () => {
  assertProperty(
    createInputs(40),
    (input) => {
      const labels = Array(input.tokens.length * 2).fill("⌫");
      const endInput = { ...input, cursorIndex: input.tokens.length };
      expect(pressKeys(["⌫", ...labels].join(" "), endInput).tokens).toEqual([]);
    },
    300,
  );
});

test("the drawn text evaluates like the canonical expression", () => {
  assertProperty(
    createInputs(12),
    (input) => {
      const drawnResult = evaluateExpression(readDrawnText(drawInput(input)), "deg");
      expect(drawnResult.value).toBe(evaluateInput(input).value);
    },
    5000,
  );
});

test("a valid expression loads for editing unchanged", () => {
  assertProperty(validInputs.map(getInputExpression), (expression) => {
    expect(getInputExpression(createInput(expression))).toBe(expression);
  });
});

test("the tape row of a valid input pastes back with the same value", () => {
  assertProperty(validInputs, (input) => {
    const rowText = formatExpression(getInputExpression(input), numberLocale);
    const pasted = parsePastedExpression(rowText, numberLocale);
    expect({
      rowText,
      ...(pasted.ok ? evaluateExpression(pasted.expression, "deg") : pasted),
    }).toEqual({
      rowText,
      ...evaluateInput(input),
    });
  });
});
