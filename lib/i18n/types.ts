import type { en } from "./translations/en";

type Source = typeof en;

/** A message's CLDR plural categories. Each language supplies the ones that it has. */
type PluralForms = Partial<Record<"zero" | "one" | "two" | "few" | "many", string>> & {
  other: string;
};

/** The shape of a language file. A missing or extra key is a type error. */
export type Translations = {
  [Section in keyof Source]: {
    [Name in keyof Source[Section]]: Source[Section][Name] extends string ? string : PluralForms;
  };
};

export type TranslationKey = {
  [Section in keyof Source]: `${Section}.${keyof Source[Section] & string}`;
}[keyof Source];

export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;
