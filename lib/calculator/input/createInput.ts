import { tokenize } from "@/lib/calculator/tokenize";

import {
  findOperandStart,
  findPowerStart,
  getRole,
  isFunctionOpener,
  isOperandSuffix,
} from "./scanTokens";
import { EMPTY_INPUT, type InputState, type InputSymbol, isInputSymbol } from "./types";

const SUPERSCRIPTS = ["^2", "^-1"] as const;

/** Marks the closing parenthesis of each function as supplied, as if it had been keyed in. */
function markSuppliedClosers(symbols: readonly InputSymbol[]): InputSymbol[] {
  const openerIndexes: number[] = [];
  return symbols.map((symbol, index) => {
    if (getRole(symbols, index) === "opener") openerIndexes.push(index);
    return symbol === ")" && isFunctionOpener(symbols, openerIndexes.pop() ?? -1) ? "]" : symbol;
  });
}

/** Returns the superscript spelled at `index`, if it has the same meaning without parentheses. */
function readSuperscript(symbols: readonly InputSymbol[], index: number): InputSymbol | undefined {
  if (symbols[index] !== "^") return undefined;
  if (findPowerStart(symbols, index) < findOperandStart(symbols, index)) return undefined;
  return SUPERSCRIPTS.find((superscript) => {
    const endIndex = index + superscript.length;
    return (
      symbols.slice(index, endIndex).join("") === superscript &&
      getRole(symbols, endIndex) !== "literal" &&
      !isOperandSuffix(symbols[endIndex])
    );
  });
}

function mergeSuperscripts(symbols: readonly InputSymbol[]): InputSymbol[] {
  const mergedSymbols: InputSymbol[] = [];
  let index = 0;
  for (let symbol = symbols[0]; symbol; symbol = symbols[index]) {
    const superscript = readSuperscript(symbols, index);
    mergedSymbols.push(superscript ?? symbol);
    index += superscript?.length ?? 1;
  }
  return mergedSymbols;
}

/**
 * Loads a canonical `expression` for editing, with the cursor at its end. `getInputExpression`
 * returns the same text. An expression with an unknown character gives an empty input.
 */
export function createInput(expression: string): InputState {
  const expressionTokens = tokenize(expression);
  if (expressionTokens.some(({ type }) => type === "invalid")) return EMPTY_INPUT;

  const symbols = expressionTokens
    .flatMap(({ type, text }) => (type === "number" ? [...text] : [text]))
    .filter(isInputSymbol);
  const tokens = mergeSuperscripts(markSuppliedClosers(symbols));
  return { tokens, cursorIndex: tokens.length };
}
