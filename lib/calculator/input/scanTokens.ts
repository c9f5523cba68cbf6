import { type InputSymbol, type InputToken, SYMBOL_ROLES } from "./types";

type Tokens = readonly InputToken[];

export type TokenRole = (typeof SYMBOL_ROLES)[InputSymbol] | "result";

/** Returns the role of the token at `index`. A sign directly after "E" is part of the literal. */
export function getRole(tokens: Tokens, index: number): TokenRole | undefined {
  const token = tokens[index];
  if (token === undefined) return undefined;
  if (typeof token !== "string") return "result";
  if ((token === "-" || token === "+") && tokens[index - 1] === "E") return "literal";
  return SYMBOL_ROLES[token];
}

/** Returns whether an operand ends directly before `index`. */
export function hasOperandBefore(tokens: Tokens, index: number): boolean {
  const role = getRole(tokens, index - 1);
  return role !== undefined && role !== "operator" && role !== "negation" && role !== "opener";
}

/** Returns whether `token` applies to the operand before it and binds at least as tightly as "^". */
export function isOperandSuffix(token: InputToken | undefined): boolean {
  if (typeof token !== "string") return false;
  const role = SYMBOL_ROLES[token];
  return role === "postfix" || role === "superscript" || token === "^" || token === "root(";
}

/** Returns the start of the literal that ends at `endIndex`, or `endIndex` if there is none. */
export function findLiteralStart(tokens: Tokens, endIndex: number): number {
  let startIndex = endIndex;
  while (getRole(tokens, startIndex - 1) === "literal") startIndex -= 1;
  return startIndex;
}

/** Returns the end of the literal that starts at `startIndex`, or `startIndex` if there is none. */
export function findLiteralEnd(tokens: Tokens, startIndex: number): number {
  let endIndex = startIndex;
  while (getRole(tokens, endIndex) === "literal") endIndex += 1;
  return endIndex;
}

/** Returns the index of the innermost parenthesis that is open before `index`, or -1. */
export function findOpener(tokens: Tokens, index: number): number {
  let depth = 0;
  for (let candidateIndex = index - 1; candidateIndex >= 0; candidateIndex -= 1) {
    const role = getRole(tokens, candidateIndex);
    if (role === "closer") depth += 1;
    if (role === "opener") depth -= 1;
    if (depth < 0) return candidateIndex;
  }
  return -1;
}

export function isFunctionOpener(tokens: Tokens, index: number): boolean {
  return getRole(tokens, index) === "opener" && tokens[index] !== "(";
}

/** Returns the index of the parenthesis supplied with the function at `openerIndex`, or -1. */
export function findSuppliedCloser(tokens: Tokens, openerIndex: number): number {
  if (!isFunctionOpener(tokens, openerIndex)) return -1;
  let depth = 0;
  for (let index = openerIndex; index < tokens.length; index += 1) {
    if (isFunctionOpener(tokens, index)) depth += 1;
    if (tokens[index] === "]") depth -= 1;
    if (depth === 0) return index;
  }
  return -1;
}

/** Returns the count of opening parentheses in `tokens` that no later parenthesis closes. */
export function countUnclosedOpeners(tokens: Tokens): number {
  let depth = 0;
  for (let index = 0; index < tokens.length; index += 1) {
    const role = getRole(tokens, index);
    if (role === "opener") depth += 1;
    if (role === "closer" && depth > 0) depth -= 1;
  }
  return depth;
}

/**
 * Returns the start of the operand that ends at `endIndex`, or `endIndex` if there is none. An
 * operand is a number, constant or parenthesized group with its postfix operators and roots.
 */
export function findOperandStart(tokens: Tokens, endIndex: number): number {
  switch (getRole(tokens, endIndex - 1)) {
    case "literal": {
      const startIndex = findLiteralStart(tokens, endIndex);
      return tokens[startIndex - 1] === "±" ? startIndex - 1 : startIndex;
    }
    case "constant":
    case "result":
      return endIndex - 1;
    case "postfix":
      return findOperandStart(tokens, endIndex - 1);
    case "superscript":
      return findPowerStart(tokens, endIndex - 1);
    case "closer": {
      const openerIndex = Math.max(findOpener(tokens, endIndex - 1), 0);
      return tokens[openerIndex] === "root(" ? findOperandStart(tokens, openerIndex) : openerIndex;
    }
    default:
      return endIndex;
  }
}

export function isSign(token: InputToken | undefined): boolean {
  return token === "-" || token === "+" || token === "±";
}

/** Like `findOperandStart`, but includes every base of a chain of powers such as 2^-3^4. */
export function findPowerStart(tokens: Tokens, endIndex: number): number {
  const startIndex = findOperandStart(tokens, endIndex);
  let operatorIndex = startIndex - 1;
  while (isSign(tokens[operatorIndex])) operatorIndex -= 1;
  return tokens[operatorIndex] === "^" ? findPowerStart(tokens, operatorIndex) : startIndex;
}
