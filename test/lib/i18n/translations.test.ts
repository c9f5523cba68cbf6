import * as pluralCategories from "make-plural/pluralCategories";

import { CATALOGS } from "@/lib/i18n/catalog";
import { createLocalization } from "@/lib/i18n/createLocalization";
import { LANGUAGES } from "@/lib/settings/languages";

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;
const PLURAL_CATEGORIES = new Map(Object.entries(pluralCategories));
/** Arabic expresses these counts with the noun's form alone. */
const COUNTLESS_ARABIC_CATEGORIES = ["zero", "one", "two"];
/** The words that a language spells as English does. */
const SHARED_WORDS = {
  de: "auto budget minus orange pink plus system version",
  fr: "auto budget date note orange pi plus radians total type version violet",
  es: "auto factorial pi subtotal total",
  it: "auto budget privacy",
  "pt-BR": "auto pi subtotal total",
  nl: "auto budget calculator exponent items open pi plus privacy violet",
  pl: "auto minus pi plus",
  tr: "pi",
};

function listMessages(language) {
  return Object.entries(CATALOGS[language].translations).flatMap(([section, messages]) =>
    Object.entries(messages).map(([name, message]) => [`${section}.${name}`, message]),
  );
}

/** Returns each text of a language. `category` is undefined unless the message is a plural. */
function listTexts(language) {
  return listMessages(language).flatMap(([key, message]) =>
    typeof message === "string"
      ? { key, text: message }
      : Object.entries(message).map(([category, text]) => ({ key, category, text })),
  );
}

function getPlaceholders(text) {
  return Array.from(text.matchAll(PLACEHOLDER_PATTERN), ([, name]) => name).sort();
}

function getWords(text) {
  return (
    text
      .replace(PLACEHOLDER_PATTERN, "")
      .toLowerCase()
      .match(/[a-z]+/g) ?? []
  );
}

/** A plural is represented by its last form, "other". */
const ENGLISH_TEXTS = new Map(listTexts("en").map(({ key, text }) => [key, text]));

test("there are 16 languages", () => {
  expect(Object.keys(CATALOGS)).toEqual(LANGUAGES);
  expect(LANGUAGES).toHaveLength(16);
});

describe.each(LANGUAGES)("%s", (language) => {
  const texts = listTexts(language);

  test("has the same keys as English", () => {
    expect(new Set(texts.map(({ key }) => key))).toEqual(new Set(ENGLISH_TEXTS.keys()));
  });

  test("has no blank text", () => {
    expect(texts.filter(({ text }) => text.trim() === "")).toEqual([]);
  });

  test("has the same placeholders as English", () => {
    const mismatches = texts.filter(({ key, category, text }) => {
      const placeholders = getPlaceholders(text).join();
      const mayOmitCount = language === "ar" && COUNTLESS_ARABIC_CATEGORIES.includes(category);
      if (mayOmitCount && placeholders === "") return false;
      return placeholders !== getPlaceholders(ENGLISH_TEXTS.get(key)).join();
    });

    expect(mismatches).toEqual([]);
  });

  test("fills in every placeholder", () => {
    const { t } = createLocalization({ language, numberFormat: "auto", precision: "auto" }, []);

    for (const { key, text } of texts.filter(({ category }) => category === undefined)) {
      const values = Object.fromEntries(getPlaceholders(text).map((name) => [name, `<${name}>`]));
      expect(t(key, values)).toBe(text.replace(PLACEHOLDER_PATTERN, "<$1>"));
    }
  });

  test("has exactly the CLDR plural categories", () => {
    const expected = new Set(PLURAL_CATEGORIES.get(language.split("-")[0]).cardinal);

    for (const [key, message] of listMessages(language)) {
      if (typeof message === "string") continue;
      expect([key, new Set(Object.keys(message))]).toEqual([key, expected]);
    }
  });

  test.each(["keys", "errors", "pasteErrors", "table", "undone", "accents"])(
    "has distinct texts in %s",
    (section) => {
      const labels = Object.values(CATALOGS[language].translations[section]);

      expect(labels.filter((label, index) => labels.indexOf(label) !== index)).toEqual([]);
    },
  );
});

test.each(LANGUAGES.filter((language) => language !== "en"))(
  "%s leaves no text in English",
  (language) => {
    const sharedWords = SHARED_WORDS[language]?.split(" ") ?? [];
    const untranslatedTexts = listTexts(language).filter(
      ({ key, text }) =>
        text === ENGLISH_TEXTS.get(key) &&
        getWords(text).some((word) => !sharedWords.includes(word)),
    );

    expect(untranslatedTexts).toEqual([]);
  },
);
