import { EvaluationError } from "./EvaluationError";
import type { BinaryOperator, ConstantName, FunctionName, Token } from "./tokenize";

export type SyntaxNode =
  | { type: "literal"; text: string }
  | { type: "constant"; name: ConstantName }
  | { type: "group" | "negation" | "percent" | "factorial"; operand: SyntaxNode }
  | { type: "function"; name: FunctionName; operand: SyntaxNode }
  | { type: "binary"; operator: BinaryOperator | "root"; left: SyntaxNode; right: SyntaxNode };

interface TokenStream {
  readonly tokens: readonly Token[];
  index: number;
}

const LITERAL_PATTERN = /^(?:\d+\.?\d*|\.\d+)(?:E[+-]?\d+)?$/;

/** Returns the syntax tree. An `unbalancedParentheses` error has priority over `syntax`. */
export function parseTokens(tokens: readonly Token[]): SyntaxNode {
  assertBalancedParentheses(tokens);
  const stream = { tokens, index: 0 };
  const tree = parseSum(stream);
  if (stream.index < tokens.length) throw new EvaluationError("syntax");
  return tree;
}

function assertBalancedParentheses(tokens: readonly Token[]): void {
  let depth = 0;
  for (const { type } of tokens) {
    if (type === "openParenthesis" || type === "function" || type === "root") depth++;
    if (type === "closeParenthesis") depth--;
    if (depth < 0) break;
  }
  if (depth !== 0) throw new EvaluationError("unbalancedParentheses");
}

/** Consumes the next token if its text is `text`. */
function acceptToken(stream: TokenStream, text: string): boolean {
  if (stream.tokens[stream.index]?.text !== text) return false;
  stream.index++;
  return true;
}

// sum = product { ("+" | "-") product }
function parseSum(stream: TokenStream): SyntaxNode {
  let left = parseProduct(stream);
  while (true) {
    if (acceptToken(stream, "+")) {
      left = { type: "binary", operator: "+", left, right: parseProduct(stream) };
    } else if (acceptToken(stream, "-")) {
      left = { type: "binary", operator: "-", left, right: parseProduct(stream) };
    } else {
      return left;
    }
  }
}

// product = signed { ["*" | "/"] signed }
function parseProduct(stream: TokenStream): SyntaxNode {
  let left = parseSigned(stream);
  while (true) {
    if (acceptToken(stream, "*") || isAtImplicitFactor(stream)) {
      left = { type: "binary", operator: "*", left, right: parseSigned(stream) };
    } else if (acceptToken(stream, "/")) {
      left = { type: "binary", operator: "/", left, right: parseSigned(stream) };
    } else {
      return left;
    }
  }
}

/** Adjacent literals, as in "2E3.5", are a malformed number and not a product. */
function isAtImplicitFactor({ tokens, index }: TokenStream): boolean {
  const type = tokens[index]?.type;
  if (type === "number") return tokens[index - 1]?.type !== "number";
  return type === "constant" || type === "function" || type === "openParenthesis";
}

// signed = ("+" | "-") signed | power
function parseSigned(stream: TokenStream): SyntaxNode {
  if (acceptToken(stream, "-")) return { type: "negation", operand: parseSigned(stream) };
  if (acceptToken(stream, "+")) return { type: "group", operand: parseSigned(stream) };
  return parsePower(stream);
}

// power = postfix ["^" signed]
function parsePower(stream: TokenStream): SyntaxNode {
  const left = parsePostfix(stream);
  if (!acceptToken(stream, "^")) return left;
  return { type: "binary", operator: "^", left, right: parseSigned(stream) };
}

// postfix = primary { "!" | "%" | "root(" enclosed }
function parsePostfix(stream: TokenStream): SyntaxNode {
  let operand = parsePrimary(stream);
  while (true) {
    if (acceptToken(stream, "!")) {
      operand = { type: "factorial", operand };
    } else if (acceptToken(stream, "%")) {
      operand = { type: "percent", operand };
    } else if (acceptToken(stream, "root(")) {
      operand = { type: "binary", operator: "root", left: operand, right: parseEnclosed(stream) };
    } else {
      return operand;
    }
  }
}

// primary = literal | constant | function enclosed | "(" enclosed
function parsePrimary(stream: TokenStream): SyntaxNode {
  const token = stream.tokens[stream.index++];
  switch (token?.type) {
    case "number":
      if (!LITERAL_PATTERN.test(token.text)) throw new EvaluationError("syntax");
      return { type: "literal", text: token.text };
    case "constant":
      return { type: "constant", name: token.text };
    case "function":
      return { type: "function", name: token.name, operand: parseEnclosed(stream) };
    case "openParenthesis":
      return { type: "group", operand: parseEnclosed(stream) };
    default:
      throw new EvaluationError("syntax");
  }
}

// enclosed = sum ")"
function parseEnclosed(stream: TokenStream): SyntaxNode {
  const node = parseSum(stream);
  if (!acceptToken(stream, ")")) throw new EvaluationError("syntax");
  return node;
}
