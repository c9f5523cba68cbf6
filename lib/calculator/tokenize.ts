export const FUNCTION_NAMES = [
  "sin",
  "cos",
  "tan",
  "asin",
  "acos",
  "atan",
  "ln",
  "log",
  "sqrt",
] as const;
export type FunctionName = (typeof FUNCTION_NAMES)[number];
export type ConstantName = "pi" | "e";
export type BinaryOperator = "+" | "-" | "*" | "/" | "^";
export type PostfixOperator = "%" | "!";

/** A `function` or `root` token includes its opening parenthesis. */
export type Token =
  | { type: "number"; text: string }
  | { type: "constant"; text: ConstantName }
  | { type: "operator"; text: BinaryOperator }
  | { type: "postfix"; text: PostfixOperator }
  | { type: "function"; text: `${FunctionName}(`; name: FunctionName }
  | { type: "root"; text: "root(" }
  | { type: "openParenthesis"; text: "(" }
  | { type: "closeParenthesis"; text: ")" }
  | { type: "invalid"; text: string };

const FIXED_TOKENS: readonly Token[] = [
  { type: "constant", text: "pi" },
  { type: "constant", text: "e" },
  { type: "operator", text: "+" },
  { type: "operator", text: "-" },
  { type: "operator", text: "*" },
  { type: "operator", text: "/" },
  { type: "operator", text: "^" },
  { type: "postfix", text: "%" },
  { type: "postfix", text: "!" },
  { type: "root", text: "root(" },
  { type: "openParenthesis", text: "(" },
  { type: "closeParenthesis", text: ")" },
  ...FUNCTION_NAMES.map((name): Token => ({ type: "function", text: `${name}(`, name })),
];
const FIXED_TOKENS_BY_TEXT = new Map(FIXED_TOKENS.map((token) => [token.text, token]));

const TOKEN_PATTERN = new RegExp(
  `[\\d.]+(?:E[+-]?\\d*)?|(?:${FUNCTION_NAMES.join("|")}|root)\\(|pi|[^]`,
  "g",
);
const NUMBER_START_PATTERN = /^[\d.]/;

function createToken(text: string): Token {
  return (
    FIXED_TOKENS_BY_TEXT.get(text) ?? {
      type: NUMBER_START_PATTERN.test(text) ? "number" : "invalid",
      text,
    }
  );
}

/**
 * Splits a canonical expression into tokens whose `text` values concatenate to `expression`.
 * It never fails: an unknown character is an `invalid` token, and a `number` token is unsigned
 * text as typed, which may be unfinished ("2E-") or malformed ("1.2.3").
 */
export function tokenize(expression: string): Token[] {
  return expression.match(TOKEN_PATTERN)?.map(createToken) ?? [];
}
