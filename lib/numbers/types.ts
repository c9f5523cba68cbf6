export const NUMBER_FORMATS = ["auto", "comma", "point"] as const;
export type NumberFormat = (typeof NUMBER_FORMATS)[number];

/** A fixed count of decimals from 2 to 12, or up to 12 significant digits. */
export type Precision = number | "auto";

export interface NumberLocale {
  decimalSeparator: string;
  groupSeparator: string;
  /** Digits in each group left of the last three: 2 in 12,34,567, otherwise 3. */
  secondaryGroupSize: number;
  /** The fewest integer digits that are grouped: 5 where 1234 has no separator, otherwise 4. */
  minGroupedDigits: number;
}

export interface DisplayOptions {
  numberLocale: NumberLocale;
  precision: Precision;
}

export interface FormatOptions extends DisplayOptions {
  minFractionDigits: number;
}
