import type { Token } from "@/lib/calculator/tokenize";

/** Returns whether `token` can be the last token of an operand. */
export function isOperandEnd(token: Token | undefined): boolean {
  const type = token?.type;
  return (
    type === "number" || type === "constant" || type === "postfix" || type === "closeParenthesis"
  );
}

/** Returns whether `token` multiplies the operand that ends with `previousToken`. */
export function isImplicitProduct(previousToken: Token | undefined, token: Token): boolean {
  const { type } = token;
  return (
    isOperandEnd(previousToken) &&
    (type === "number" || type === "constant" || type === "function" || type === "openParenthesis")
  );
}
