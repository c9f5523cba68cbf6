export const ANGLE_UNITS = ["deg", "rad"] as const;
export type AngleUnit = (typeof ANGLE_UNITS)[number];

/** The maximum length of a canonical expression, in characters. */
export const MAX_EXPRESSION_LENGTH = 200;

export type EvaluationErrorCode =
  | "divisionByZero"
  | "nonPositiveLogarithm"
  | "negativeRoot"
  | "domain"
  | "undefinedTangent"
  | "inverseTrigRange"
  | "invalidFactorial"
  | "unbalancedParentheses"
  | "overflow"
  | "syntax";

export type EvaluationResult =
  { ok: true; value: string } | { ok: false; errorCode: EvaluationErrorCode };
