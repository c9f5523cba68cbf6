import {
  type BinaryOperator,
  type ConstantName,
  type FunctionName,
  type PostfixOperator,
  type Token,
  tokenize,
} from "@/lib/calculator/tokenize";
import type { NumberLocale } from "@/lib/numbers/types";

import { formatLiteral } from "./formatLiteral";
import { isImplicitProduct } from "./tokenRoles";

const OPERATOR_SYMBOLS = {
  "+": "plus",
  "-": "minus",
  "*": "multiply",
  "/": "divide",
  "^": "power",
  "%": "percent",
  "!": "factorial",
} as const satisfies Record<BinaryOperator | PostfixOperator, string>;

export type SpokenSymbol =
  | (typeof OPERATOR_SYMBOLS)[keyof typeof OPERATOR_SYMBOLS]
  | FunctionName
  | ConstantName
  | "root"
  | "openParenthesis"
  | "closeParenthesis";

function describeToken(
  token: Token,
  numberLocale: NumberLocale,
  getSymbolName: (symbol: SpokenSymbol) => string,
): string {
  switch (token.type) {
    case "number":
      return formatLiteral(token.text, numberLocale);
    case "constant":
      return getSymbolName(token.text);
    case "operator":
    case "postfix":
      return getSymbolName(OPERATOR_SYMBOLS[token.text]);
    case "function":
      return `${getSymbolName(token.name)} ${getSymbolName("openParenthesis")}`;
    case "root":
      return `${getSymbolName("root")} ${getSymbolName("openParenthesis")}`;
    case "openParenthesis":
    case "closeParenthesis":
      return getSymbolName(token.type);
    case "invalid":
      return token.text;
  }
}

/** Returns a canonical `expression` in words for a screen reader, naming implicit products too. */
export function describeExpression(
  expression: string,
  numberLocale: NumberLocale,
  getSymbolName: (symbol: SpokenSymbol) => string,
): string {
  return tokenize(expression)
    .map((token, index, tokens) => {
      const description = describeToken(token, numberLocale, getSymbolName);
      return isImplicitProduct(tokens[index - 1], token)
        ? `${getSymbolName("multiply")} ${description}`
        : description;
    })
    .join(" ");
}
