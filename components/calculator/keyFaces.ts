import type { InputKey } from "@/lib/calculator/input/types";

/** The text of a key that differs from its name. */
export const KEY_FACES: Partial<Record<InputKey, string>> = {
  plus: "+",
  minus: "−",
  multiply: "×",
  divide: "÷",
  percent: "%",
  openParenthesis: "(",
  closeParenthesis: ")",
  negate: "±",
  clear: "C",
  exp: "eˣ",
  powerOfTen: "10ˣ",
  square: "x²",
  power: "xʸ",
  sqrt: "√",
  root: "ʸ√x",
  reciprocal: "1/x",
  factorial: "x!",
  pi: "π",
  exponent: "EXP",
};
