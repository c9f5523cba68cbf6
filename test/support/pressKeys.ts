import { getInputSegments } from "@/lib/calculator/input/getInputSegments";
import { reduceInput } from "@/lib/calculator/input/reduceInput";
import { EMPTY_INPUT } from "@/lib/calculator/input/types";
import { getNumberLocale } from "@/lib/numbers/getNumberLocale";

export const ENGLISH_OPTIONS = { numberLocale: getNumberLocale("en", "auto"), precision: "auto" };

/** The input key for each label in test/cases/keys.tsv. */
export const KEYS_BY_LABEL = {
  ...Object.fromEntries([..."0123456789"].map((digit) => [digit, digit])),
  ...Object.fromEntries(
    ["sin", "cos", "tan", "asin", "acos", "atan", "ln", "log", "e"].map((name) => [name, name]),
  ),
  ".": "decimalSeparator",
  "+": "plus",
  "−": "minus",
  "×": "multiply",
  "÷": "divide",
  "%": "percent",
  "(": "openParenthesis",
  ")": "closeParenthesis",
  "±": "negate",
  C: "clear",
  "⌫": "backspace",
  eˣ: "exp",
  "10ˣ": "powerOfTen",
  "x²": "square",
  xʸ: "power",
  "√": "sqrt",
  "ʸ√x": "root",
  "1/x": "reciprocal",
  "x!": "factorial",
  π: "pi",
  EXP: "exponent",
};

function parseAction(label) {
  const [command, argument, minFractionDigits = "0"] = label.split(":");
  const result = {
    itemId: `item ${argument}`,
    value: argument,
    minFractionDigits: Number(minFractionDigits),
  };
  if (command === "reuse") return { type: "insertResult", result };
  if (command === "prepend") return { type: "prependResult", result };
  if (command === "paste") return { type: "insertExpression", expression: argument };
  if (command === "cursor") return { type: "moveCursor", cursorIndex: Number(argument) };
  if (!KEYS_BY_LABEL[label]) throw new Error(`Unknown key label "${label}"`);
  return { type: "key", key: KEYS_BY_LABEL[label] };
}

/**
 * Applies space-separated key labels to `input`. The other actions are `cursor:<index>`,
 * `paste:<expression>`, and `reuse:` or `prepend:` with `<value>[:<minFractionDigits>]`.
 */
export function pressKeys(labels, input = EMPTY_INPUT) {
  return labels.split(" ").reduce((currentInput, label) => {
    const result = reduceInput(currentInput, parseAction(label));
    if (!result.ok) throw new Error(`"${label}" failed with ${result.errorCode}`);
    return result.input;
  }, input);
}

/** Returns the drawn text of `input` with ordinary spaces, and `cursorMark` at the cursor. */
export function drawInput(input, { cursorMark = "", options = ENGLISH_OPTIONS } = {}) {
  const texts = getInputSegments(input, options).map(({ text, endIndex }) =>
    endIndex === input.cursorIndex ? text + cursorMark : text,
  );
  return ((input.cursorIndex === 0 ? cursorMark : "") + texts.join("")).replaceAll("\u00a0", " ");
}
