const TRIGONOMETRY_PATTERN = /(?:sin|cos|tan)\(/;

/** Returns whether a canonical `expression` calls a trigonometric function or its inverse. */
export function hasTrigonometry(expression: string): boolean {
  return TRIGONOMETRY_PATTERN.test(expression);
}
