import { MONTH_NAME_PATTERN } from "@/lib/numbers/paste/datePattern";

const GUARD = "'";
/** The start of a formula, of a guarded cell or of a quoted cell. */
const SPECIAL_START_PATTERN = /^[=+\-@＝＋－＠'"]/;
/** Text that a spreadsheet converts to a number, date, time or boolean: "007", "1/2", "Jan 5". */
const CONVERTIBLE_PATTERN = new RegExp(
  `^(?:true|false|(?=\\D*\\d)(?:[-+\\d\\s.,:/%()$€£¥₹E]|[ap]m|${MONTH_NAME_PATTERN.source})+)$`,
  "i",
);

function needsGuard(text: string): boolean {
  return SPECIAL_START_PATTERN.test(text) || CONVERTIBLE_PATTERN.test(text);
}

/** Prefixes an apostrophe to `text` if a spreadsheet would not keep it as text. */
export function addTextGuard(text: string): string {
  return needsGuard(text) ? GUARD + text : text;
}

/** Reverses `addTextGuard`. A spreadsheet may have consumed the guard, so "'tis" is left as it is. */
export function removeTextGuard(cell: string): string {
  return cell.startsWith(GUARD) && needsGuard(cell.slice(1)) ? cell.slice(1) : cell;
}
