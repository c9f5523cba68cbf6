import { createLocalization } from "@/lib/i18n/createLocalization";
import { describeArchiveDate } from "@/lib/i18n/describeArchiveDate";
import { resolveSystemLanguage } from "@/lib/i18n/resolveLanguage";
import { LANGUAGES } from "@/lib/settings/languages";

const AMOUNT = { value: "1234.5", minFractionDigits: 0 };
const SWISS_DEVICE = { languageTag: "de-CH", decimalSeparator: ".", digitGroupingSeparator: "’" };

function localize(language, deviceLocales = []) {
  return createLocalization({ language, numberFormat: "auto", precision: "auto" }, deviceLocales);
}

test.each([
  [["de-AT"], "de"],
  [["sv-SE", "fr-CA", "en-US"], "fr"],
  [["pt-PT"], "pt-BR"],
  [["zh"], "zh-Hans"],
  [["zh-CN"], "zh-Hans"],
  [["zh-TW"], "zh-Hant"],
  [["zh-HK"], "zh-Hant"],
  [["zh-Hant-CN"], "zh-Hant"],
  [["zh-Hans-HK"], "zh-Hans"],
  [["fil-PH"], "en"],
  [[], "en"],
])("the device languages %j resolve to %s", (languageTags, expected) => {
  expect(resolveSystemLanguage(languageTags).language).toBe(expected);
});

test("the system language keeps the device's region", () => {
  expect(resolveSystemLanguage(["sv-SE", "en-GB"]).languageTag).toBe("en-GB");
});

test("the system language uses the device's separators", () => {
  expect(localize("system", [SWISS_DEVICE]).formatAmount(AMOUNT)).toBe("1’234.5");
});

test("a chosen language uses its own separators", () => {
  expect(localize("de", [SWISS_DEVICE]).formatAmount(AMOUNT)).toBe("1.234,5");
});

test("only Arabic is right-to-left", () => {
  expect(LANGUAGES.filter((language) => localize(language).direction === "rtl")).toEqual(["ar"]);
});

test.each([
  [0, 0, "0 items"],
  [1, 0, "1 item"],
  [5000, 2, "5,000 items · 2 excluded"],
])("%i items with %i excluded read %j", (itemCount, excludedCount, expected) => {
  expect(localize("en").formatItemCounts({ itemCount, excludedCount })).toBe(expected);
});

test("a count selects the plural form by the language's rules", () => {
  const { t } = localize("ru");
  const getNoun = (count) => t("tape.itemCount", { count }).replace(/\d+/, "");

  expect([21, 22, 11].map(getNoun)).toEqual([1, 2, 5].map(getNoun));
  expect(new Set([1, 2, 5].map(getNoun)).size).toBe(3);
});

test("the default title is translated and any other is not", () => {
  const { t, formatTitle } = localize("de");

  expect(["Untitled", "Quotes"].map(formatTitle)).toEqual([t("tape.untitled"), "Quotes"]);
});

test.each(["$&", "$$5 $1", "{{count}}", "{{title}}", "%{title}", "_#$#_"])(
  "the title %j appears unchanged in a message",
  (title) => {
    expect(localize("en").t("session.deleteTitle", { title })).toBe(`Delete “${title}”?`);
  },
);

test.each([...LANGUAGES, "ar-EG", "ar-SA", "hi-IN-u-nu-deva"])(
  "a date in %s is Gregorian with Latin digits",
  (languageTag) => {
    const device = { languageTag, decimalSeparator: null, digitGroupingSeparator: null };
    const text = localize("system", [device]).formatDate(new Date(2025, 2, 14), "fullDate");

    expect(text.match(/\p{Nd}+/gu)).toEqual(expect.arrayContaining(["14", "2025"]));
  },
);

test.each([
  [new Date(2025, 2, 14), new Date(2025, 2, 14, 23), "Today"],
  [new Date(2024, 11, 31, 23), new Date(2025, 0, 1), "Yesterday"],
  [new Date(2025, 2, 1), new Date(2025, 2, 14), "This month"],
  [new Date(2024, 2, 14), new Date(2025, 2, 14), "March 2024"],
])("the Archive lists %s on %s under %j", (date, now, expected) => {
  expect(describeArchiveDate(localize("en"), date, now).heading).toBe(expected);
});
