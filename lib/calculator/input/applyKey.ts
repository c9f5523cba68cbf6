import type { BinaryOperator } from "@/lib/calculator/tokenize";

import { insertDecimalSeparator, insertDigit, insertExponent } from "./editLiteral";
import { negateOperand } from "./negateOperand";
import {
  countUnclosedOpeners,
  findOpener,
  findSuppliedCloser,
  getRole,
  isSign,
} from "./scanTokens";
import { insertTokens, spliceTokens } from "./spliceTokens";
import { EMPTY_INPUT, type InputKey, type InputState, type InputSymbol } from "./types";

/** Replaces the operators before the cursor, except that "-" after "*", "/" or "^" is a sign. */
function insertOperator(input: InputState, operator: BinaryOperator): InputState {
  const { tokens, cursorIndex } = input;
  let startIndex = cursorIndex;
  while (isSign(tokens[startIndex - 1]) || getRole(tokens, startIndex - 1) === "operator") {
    startIndex -= 1;
  }

  const firstToken = startIndex < cursorIndex ? tokens[startIndex] : undefined;
  if (operator === "-" && (firstToken === "*" || firstToken === "/" || firstToken === "^")) {
    startIndex += 1;
  }
  return spliceTokens(input, startIndex, cursorIndex, [operator]);
}

function insertFunction(input: InputState, opener: InputSymbol): InputState {
  return { ...insertTokens(input, [opener, "]"]), cursorIndex: input.cursorIndex + 1 };
}

/** Steps over the closer of the innermost open parenthesis if it has one, or inserts ")". */
function closeParenthesis(input: InputState): InputState {
  const { tokens, cursorIndex } = input;
  const closerIndex = findSuppliedCloser(tokens, findOpener(tokens, cursorIndex));
  if (closerIndex >= cursorIndex) return { tokens, cursorIndex: closerIndex + 1 };
  if (tokens[cursorIndex] === ")" && countUnclosedOpeners(tokens) === 0) {
    return { tokens, cursorIndex: cursorIndex + 1 };
  }
  return insertTokens(input, [")"]);
}

function deleteBackward(input: InputState): InputState {
  const { tokens, cursorIndex } = input;
  if (cursorIndex === 0) return input;
  const index = cursorIndex - 1;

  // A supplied parenthesis is only ever deleted together with its function.
  if (tokens[index] === "]") return { tokens, cursorIndex: index };
  const closerIndex = findSuppliedCloser(tokens, index);
  if (closerIndex !== -1) {
    return spliceTokens(spliceTokens(input, closerIndex, closerIndex + 1), index, cursorIndex);
  }

  const emptiesNegativeLiteral =
    tokens[index - 1] === "±" &&
    getRole(tokens, index) === "literal" &&
    getRole(tokens, cursorIndex) !== "literal";
  return spliceTokens(input, emptiesNegativeLiteral ? index - 1 : index, cursorIndex);
}

/** Returns `input` after a press of `key`, without regard to the length limit. */
export function applyKey(input: InputState, key: InputKey): InputState {
  switch (key) {
    case "decimalSeparator":
      return insertDecimalSeparator(input);
    case "exponent":
      return insertExponent(input);
    case "negate":
      return negateOperand(input);
    case "plus":
      return insertOperator(input, "+");
    case "minus":
      return insertOperator(input, "-");
    case "multiply":
      return insertOperator(input, "*");
    case "divide":
      return insertOperator(input, "/");
    case "power":
      return insertOperator(input, "^");
    case "percent":
      return insertTokens(input, ["%"]);
    case "factorial":
      return insertTokens(input, ["!"]);
    case "square":
      return insertTokens(input, ["^2"]);
    case "reciprocal":
      return insertTokens(input, ["^-1"]);
    case "pi":
    case "e":
      return insertTokens(input, [key]);
    case "openParenthesis":
      return insertTokens(input, ["("]);
    case "closeParenthesis":
      return closeParenthesis(input);
    case "sin":
    case "cos":
    case "tan":
    case "asin":
    case "acos":
    case "atan":
    case "ln":
    case "log":
    case "sqrt":
    case "root":
      return insertFunction(input, `${key}(`);
    case "exp":
      return insertFunction(input, "e^(");
    case "powerOfTen":
      return insertFunction(input, "10^(");
    case "backspace":
      return deleteBackward(input);
    case "clear":
      return EMPTY_INPUT;
    default:
      return insertDigit(input, key);
  }
}
