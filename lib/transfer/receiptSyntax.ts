/** The line above and below the items of a receipt. It is short enough for a message bubble. */
export const RECEIPT_RULE = "────────────";
export const EXCLUDED_PREFIX = "✗ ";
export const NOTE_SEPARATOR = ": ";
