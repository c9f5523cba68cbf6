import { ANGLE_UNITS } from "@/lib/calculator/types";
import { NUMBER_FORMATS } from "@/lib/numbers/types";

import { LANGUAGES } from "./languages";

/** The valid values of each setting, in the order that the Settings screen lists them. */
export const SETTING_OPTIONS = {
  theme: ["system", "light", "dark"],
  accent: ["orange", "blue", "teal", "green", "violet", "pink"],
  language: ["system", ...LANGUAGES],
  numberFormat: NUMBER_FORMATS,
  defaultAngle: ANGLE_UNITS,
  precision: ["auto", 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
  haptics: [true, false],
  keypadMode: ["basic", "scientific"],
} as const;

export type Settings = {
  -readonly [Name in keyof typeof SETTING_OPTIONS]: (typeof SETTING_OPTIONS)[Name][number];
};

export const DEFAULT_SETTINGS: Settings = {
  theme: "system",
  accent: "orange",
  language: "system",
  numberFormat: "auto",
  defaultAngle: "deg",
  precision: "auto",
  haptics: true,
  keypadMode: "basic",
};
