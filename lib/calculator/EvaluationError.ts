import type { EvaluationErrorCode } from "./types";

/** Thrown by the parser and the operations; `evaluateExpression` returns it as a failure. */
export class EvaluationError extends Error {
  readonly errorCode: EvaluationErrorCode;

  constructor(errorCode: EvaluationErrorCode) {
    super(`Evaluation failed with errorCode "${errorCode}"`);
    this.errorCode = errorCode;
  }
}
