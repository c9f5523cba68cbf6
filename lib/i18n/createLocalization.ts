import { I18n } from "i18n-js";

import { formatResult } from "@/lib/numbers/formatResult";
import { getNumberLocale } from "@/lib/numbers/getNumberLocale";
import type { DisplayOptions } from "@/lib/numbers/types";
import type { Language } from "@/lib/settings/languages";
import type { Settings } from "@/lib/settings/settings";
import { type Amount, type TapeTotals, getGrandTotal } from "@/lib/tape/totals";
import { DEFAULT_TITLE } from "@/lib/tape/types";

import { CATALOGS } from "./catalog";
import { type FormatDate, createDateFormatter } from "./createDateFormatter";
import { resolveSystemLanguage } from "./resolveLanguage";
import type { Translate } from "./types";

export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

export interface Localization {
  language: Language;
  systemLanguage: Language;
  direction: "ltr" | "rtl";
  display: DisplayOptions;
  t: Translate;
  formatAmount(amount: Amount): string;
  /** Formats an amount for use inside a sentence, where it stays left-to-right. */
  formatInlineAmount(amount: Amount, prefix?: string): string;
  /** A total with no included item is "0" at every precision. */
  formatTotal(totals: TapeTotals): string;
  formatCount(count: number): string;
  /** Returns "7 items · 2 excluded". */
  formatItemCounts(totals: TapeTotals): string;
  formatDate: FormatDate;
  formatTitle(title: string): string;
}

/** The default pattern also opens at "%{", which breaks the Turkish "%{{percentage}}". */
const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

export function createLocalization(
  settings: Pick<Settings, "language" | "numberFormat" | "precision">,
  deviceLocales: readonly DeviceLocale[],
): Localization {
  const system = resolveSystemLanguage(deviceLocales.map(({ languageTag }) => languageTag));
  const { language, languageTag } =
    settings.language === "system"
      ? system
      : { language: settings.language, languageTag: settings.language };
  const deviceSeparators = settings.language === "system" ? deviceLocales[0] : undefined;
  const numberLocale = getNumberLocale(languageTag, settings.numberFormat, deviceSeparators);
  const display = { numberLocale, precision: settings.precision };
  const direction = language === "ar" ? "rtl" : "ltr";

  const { translations, getPluralCategory } = CATALOGS[language];
  const i18n = new I18n(
    { [language]: translations },
    { locale: language, placeholder: PLACEHOLDER_PATTERN },
  );
  i18n.pluralization.register(language, (_i18n, count) => [getPluralCategory(count), "other"]);

  const formatAmount = ({ value, minFractionDigits }: Amount): string =>
    formatResult(value, { ...display, minFractionDigits });
  const formatCount = (count: number): string =>
    formatResult(String(count), { numberLocale, precision: "auto", minFractionDigits: 0 });
  const t: Translate = (key, values = {}) =>
    typeof values.count === "number"
      ? i18n.t(key, { ...values, formattedCount: formatCount(values.count) })
      : i18n.t(key, values);

  return {
    language,
    systemLanguage: system.language,
    direction,
    display,
    t,
    formatAmount,
    formatInlineAmount: (amount, prefix = "") => {
      const text = prefix + formatAmount(amount);
      // U+2066 and U+2069 enclose a left-to-right isolate.
      return direction === "rtl" ? `\u2066${text}\u2069` : text;
    },
    formatTotal: (totals) =>
      totals.itemCount === totals.excludedCount ? "0" : formatAmount(getGrandTotal(totals)),
    formatCount,
    formatItemCounts: ({ itemCount, excludedCount }) => {
      const items = t("tape.itemCount", { count: itemCount });
      if (excludedCount === 0) return items;
      return `${items} · ${t("tape.excludedCount", { count: excludedCount })}`;
    },
    formatDate: createDateFormatter(languageTag),
    formatTitle: (title) => (title === DEFAULT_TITLE ? t("tape.untitled") : title),
  };
}
