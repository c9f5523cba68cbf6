/** Pasted text above this length is refused before it is parsed. */
export const MAX_PASTED_TEXT_LENGTH = 1_000_000;

export type PasteErrorCode =
  | "empty"
  | "textTooLong"
  | "expressionTooLong"
  | "invalidNumber"
  | "mixedFormats"
  | "date"
  | "accountingNegative"
  | "unreadable";

export interface PasteFailure<ErrorCode extends string = PasteErrorCode> {
  ok: false;
  errorCode: ErrorCode;
  /** The offending part of the text, short enough to quote in a message. */
  excerpt: string;
}

export type PasteResult = { ok: true; expression: string } | PasteFailure;
