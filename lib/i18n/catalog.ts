import * as plurals from "make-plural/cardinals";

import type { Language } from "@/lib/settings/languages";

import { ar } from "./translations/ar";
import { de } from "./translations/de";
import { en } from "./translations/en";
import { es } from "./translations/es";
import { fr } from "./translations/fr";
import { hi } from "./translations/hi";
import { it } from "./translations/it";
import { ja } from "./translations/ja";
import { ko } from "./translations/ko";
import { nl } from "./translations/nl";
import { pl } from "./translations/pl";
import { ptBR } from "./translations/ptBR";
import { ru } from "./translations/ru";
import { tr } from "./translations/tr";
import { zhHans } from "./translations/zhHans";
import { zhHant } from "./translations/zhHant";
import type { Translations } from "./types";

interface LanguageCatalog {
  translations: Translations;
  /** Returns the CLDR plural category of a count. Hermes has no Intl.PluralRules. */
  getPluralCategory: (count: number) => string;
}

export const CATALOGS: Record<Language, LanguageCatalog> = {
  en: { translations: en, getPluralCategory: plurals.en },
  de: { translations: de, getPluralCategory: plurals.de },
  fr: { translations: fr, getPluralCategory: plurals.fr },
  es: { translations: es, getPluralCategory: plurals.es },
  it: { translations: it, getPluralCategory: plurals.it },
  // CLDR's `pt` puts 0 in the singular, but Brazilians write "0 itens", as `pt_PT` gives.
  "pt-BR": { translations: ptBR, getPluralCategory: plurals.pt_PT },
  nl: { translations: nl, getPluralCategory: plurals.nl },
  pl: { translations: pl, getPluralCategory: plurals.pl },
  ru: { translations: ru, getPluralCategory: plurals.ru },
  tr: { translations: tr, getPluralCategory: plurals.tr },
  ja: { translations: ja, getPluralCategory: plurals.ja },
  ko: { translations: ko, getPluralCategory: plurals.ko },
  "zh-Hans": { translations: zhHans, getPluralCategory: plurals.zh },
  "zh-Hant": { translations: zhHant, getPluralCategory: plurals.zh },
  hi: { translations: hi, getPluralCategory: plurals.hi },
  ar: { translations: ar, getPluralCategory: plurals.ar },
};
