import { LANGUAGES, type Language } from "@/lib/settings/languages";

const TRADITIONAL_CHINESE_REGIONS = ["TW", "HK", "MO"];

function matchLanguage(languageTag: string): Language | undefined {
  const [languageCode, ...subtags] = languageTag.split("-");
  if (languageCode === "zh") {
    const isTraditional =
      subtags.includes("Hant") ||
      (!subtags.includes("Hans") &&
        subtags.some((tag) => TRADITIONAL_CHINESE_REGIONS.includes(tag)));
    return isTraditional ? "zh-Hant" : "zh-Hans";
  }
  return LANGUAGES.find((language) => language.split("-")[0] === languageCode);
}

/**
 * Returns the first supported language of `deviceLanguageTags`, else English. `languageTag` keeps
 * the device's region, so that en-GB gets British dates.
 */
export function resolveSystemLanguage(deviceLanguageTags: readonly string[]): {
  language: Language;
  languageTag: string;
} {
  for (const languageTag of deviceLanguageTags) {
    const language = matchLanguage(languageTag);
    if (language) return { language, languageTag };
  }
  return { language: "en", languageTag: "en" };
}
