import { MAX_EXPRESSION_LENGTH } from "@/lib/calculator/types";

import { createFailure } from "./createFailure";
import { type NumberConvention, readNumber } from "./readNumber";
import { joinLexemes, type Lexeme } from "./scanText";
import type { PasteFailure, PasteResult } from "./types";

const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
const RADICALS: Record<string, string> = { "√": "sqrt", "∛": "(3)root", "∜": "(4)root" };
const MINUS_PATTERN = /^[-−–—‐‑‒﹣]$/;
const OPERAND_ENDS = new Set(["number", "constant", "postfix", "closeParenthesis"]);
/** The lexeme types that a number may follow. After any other, the two would merge or multiply. */
const NUMBER_PREDECESSORS = new Set([
  "operator",
  "function",
  "radical",
  "openParenthesis",
  "closeParenthesis",
]);

export function isMinus(lexeme: Lexeme | undefined): boolean {
  return lexeme !== undefined && MINUS_PATTERN.test(lexeme.text);
}

export function getNumberTexts(lexemes: readonly Lexeme[]): string[] {
  return lexemes.filter((lexeme) => lexeme.type === "number").map((lexeme) => lexeme.text);
}

function convertOperator(lexeme: Lexeme): string {
  if (isMinus(lexeme)) return "-";
  if (lexeme.text === "+") return "+";
  if (lexeme.text === "^" || lexeme.text === "**") return "^";
  return "/÷∕⁄:".includes(lexeme.text) ? "/" : "*";
}

function convertFunction(text: string): string {
  const name = text.toLowerCase().replace(" ", "").replace("arc", "a");
  return name.includes("⁻¹") ? `a${name.replace("⁻¹", "")}` : name;
}

function convertSuperscript(text: string): string {
  return text.replace(/./g, (glyph) =>
    glyph === "⁻" ? "-" : String(SUPERSCRIPT_DIGITS.indexOf(glyph)),
  );
}

/** Returns the canonical text of any lexeme but a number, or null if it has no meaning there. */
function convertSymbol(lexeme: Lexeme, previous?: Lexeme, next?: Lexeme): string | null {
  switch (lexeme.type) {
    case "operator":
      return convertOperator(lexeme);
    case "postfix":
      // "2³!" is the factorial of 8, whereas the canonical "2^3!" is 64.
      if (previous?.type === "superscript") return null;
      return lexeme.text === "!" ? "!" : "%";
    case "constant":
      return lexeme.text === "e" ? "e" : "pi";
    case "function":
      return convertFunction(lexeme.text);
    case "superscript": {
      const digits = convertSuperscript(lexeme.text);
      if (next?.text !== "√") return `^${digits}`;
      // In "2³√(8)" the superscript may be an exponent or the index of the root.
      return previous && OPERAND_ENDS.has(previous.type) ? null : digits;
    }
    case "radical":
      return previous?.type === "superscript" && lexeme.text === "√"
        ? "root"
        : (RADICALS[lexeme.text] ?? null);
    case "openParenthesis":
    case "closeParenthesis":
      return lexeme.text;
    default:
      return null;
  }
}

/** Finds notations that have the form of a calculation but mean something else. */
function findMisleadingNotation(symbols: readonly Lexeme[], text: string): PasteFailure | null {
  const date = symbols.find((lexeme) => lexeme.type === "date");
  if (date) return createFailure("date", date.text);
  const [first, second, third] = symbols;
  const isParenthesized =
    symbols.length === 3 && first?.text === "(" && second?.type === "number" && third?.text === ")";
  const hasTrailingMinus = symbols.length === 2 && first?.type === "number" && isMinus(second);
  const hasExponent = /e/i.test(second?.text ?? "");
  if ((isParenthesized && !hasExponent) || hasTrailingMinus)
    return createFailure("accountingNegative", text);
  return /^0x\d+$/i.test(text) ? createFailure("invalidNumber", text) : null;
}

/** Converts `lexemes` to a canonical expression, whose syntax the caller checks. */
export function buildExpression(
  lexemes: readonly Lexeme[],
  convention: NumberConvention,
): PasteResult {
  const text = joinLexemes(lexemes);
  const symbols = lexemes.filter(({ type }) => type !== "space" && type !== "currency");
  const failure = findMisleadingNotation(symbols, text);
  if (failure) return failure;

  let expression = "";
  for (const [index, lexeme] of symbols.entries()) {
    const previous = symbols[index - 1];
    let canonicalText: string | null;
    if (lexeme.type === "number") {
      if (previous && !NUMBER_PREDECESSORS.has(previous.type)) {
        const pair = lexemes.slice(lexemes.indexOf(previous), lexemes.indexOf(lexeme) + 1);
        return createFailure(
          previous.type === "number" ? "invalidNumber" : "unreadable",
          joinLexemes(pair),
        );
      }
      const number = readNumber(lexeme.text, convention);
      if (!number.ok) return number;
      canonicalText = number.literal;
    } else {
      canonicalText = convertSymbol(lexeme, previous, symbols[index + 1]);
    }
    if (canonicalText === null) return createFailure("unreadable", lexeme.text);
    const isBareRadicand = previous?.type === "radical" && lexeme.type !== "openParenthesis";
    expression += isBareRadicand ? `(${canonicalText})` : canonicalText;
    if (expression.length > MAX_EXPRESSION_LENGTH) return createFailure("expressionTooLong", text);
  }
  return { ok: true, expression };
}
