export type Digit = "0" | "1" | "2" | "3" | "4" | "5" | "6" | "7" | "8" | "9";

export type InputKey =
  | Digit
  | "decimalSeparator"
  | "plus"
  | "minus"
  | "multiply"
  | "divide"
  | "percent"
  | "openParenthesis"
  | "closeParenthesis"
  | "negate"
  | "clear"
  | "backspace"
  | "sin"
  | "cos"
  | "tan"
  | "asin"
  | "acos"
  | "atan"
  | "ln"
  | "log"
  | "exp"
  | "powerOfTen"
  | "square"
  | "power"
  | "sqrt"
  | "root"
  | "reciprocal"
  | "factorial"
  | "pi"
  | "e"
  | "exponent";

/** The role of each input symbol. Symbols are stored in drafts, so they cannot be renamed. */
export const SYMBOL_ROLES = {
  "0": "literal",
  "1": "literal",
  "2": "literal",
  "3": "literal",
  "4": "literal",
  "5": "literal",
  "6": "literal",
  "7": "literal",
  "8": "literal",
  "9": "literal",
  ".": "literal",
  E: "literal",
  /** The sign that the ± key puts before a literal. */
  "±": "negation",
  pi: "constant",
  e: "constant",
  "+": "operator",
  "-": "operator",
  "*": "operator",
  "/": "operator",
  "^": "operator",
  "%": "postfix",
  "!": "postfix",
  "^2": "superscript",
  "^-1": "superscript",
  "(": "opener",
  "sin(": "opener",
  "cos(": "opener",
  "tan(": "opener",
  "asin(": "opener",
  "acos(": "opener",
  "atan(": "opener",
  "ln(": "opener",
  "log(": "opener",
  "sqrt(": "opener",
  "root(": "opener",
  "e^(": "opener",
  "10^(": "opener",
  ")": "closer",
  /** The closing parenthesis that a function key supplies. */
  "]": "closer",
} as const;

/** A symbol is its own canonical text, except for "±" and "]". */
export type InputSymbol = keyof typeof SYMBOL_ROLES;

export function isInputSymbol(value: unknown): value is InputSymbol {
  return typeof value === "string" && Object.hasOwn(SYMBOL_ROLES, value);
}

export interface ReusedResult {
  itemId: string;
  /** The item's full stored result. */
  value: string;
  minFractionDigits: number;
}

/** A literal is one token per character, so that the cursor can stand between its digits. */
export type InputToken = InputSymbol | ReusedResult;

export interface InputState {
  tokens: readonly InputToken[];
  /** The count of tokens before the cursor. */
  cursorIndex: number;
}

export const EMPTY_INPUT: InputState = { tokens: [], cursorIndex: 0 };

export type InputAction =
  | { type: "key"; key: InputKey }
  | { type: "moveCursor"; cursorIndex: number }
  | { type: "insertResult"; result: ReusedResult }
  | { type: "prependResult"; result: ReusedResult }
  | { type: "insertExpression"; expression: string };

export type InputResult = { ok: true; input: InputState } | { ok: false; errorCode: "tooLong" };

export interface InputSegment {
  text: string;
  /** The cursor index before this segment. */
  startIndex: number;
  /** The cursor index after this segment. */
  endIndex: number;
  /** Whether this is a supplied closing parenthesis that the cursor has not passed yet. */
  isSupplied: boolean;
}
