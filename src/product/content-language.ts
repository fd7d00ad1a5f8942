import { findLanguage, getPrimaryLanguage, LANGUAGES, type Language } from "@/i18n/language";
import { RESOURCES } from "@/i18n/resources";
import { foldTerm, indexSpellings } from "./json-value";

const LANGUAGE_NAMES: Record<Language, string[]> = {
  en: ["eng", "English"],
  fr: ["fra", "fre", "French", "Français"],
  de: ["deu", "ger", "German", "Deutsch"],
  it: ["ita", "Italian", "Italiano"],
  es: ["spa", "Spanish", "Español"],
  nl: ["nld", "dut", "Dutch", "Nederlands"],
  pt: ["por", "Portuguese", "Português"],
};
const LANGUAGES_BY_NAME = indexSpellings(LANGUAGES, (language) => LANGUAGE_NAMES[language]);
/** `und`, `mul` and `zxx` are the subtags for "undetermined", "several" and "none". */
const SUBTAG_PATTERN = /^(?!und|mul|zxx)[a-z]{2,3}$/;

/** Frequent words of pack text. A word that two of the languages share counts for both. */
const FREQUENT_WORDS: Record<Language, string> = {
  en: "the and with for of from contains contain may sugar salt water oil flour milk wheat",
  fr: "le les et avec pour du des au contient peut sucre sel eau huile farine lait blé",
  de: "der die das und mit für von aus enthält kann zucker salz wasser öl mehl milch spuren",
  it: "il gli di con per del della contiene può zucchero sale acqua olio farina latte grano",
  es: "el los las y con para del contiene puede azúcar sal agua aceite harina leche trigo",
  nl: "het een met voor van uit bevat sporen suiker zout water olie bloem melk tarwe",
  pt: "os com para em não contém pode açúcar sal água óleo farinha leite trigo",
};
const MIN_FREQUENT_WORD_COUNT = 2;
const MAX_TAG_LENGTH = 64;
const SAMPLE_LENGTH = 2000;

/** Returns the primary subtag of a declared language, or null if the value names none. */
export function parseLanguageTag(value: unknown): string | null {
  if (typeof value !== "string" || value.length > MAX_TAG_LENGTH || value.includes(",")) {
    return null;
  }
  const subtag = getPrimaryLanguage(value);
  if (subtag.length > 2) {
    const namedLanguage = LANGUAGES_BY_NAME.get(foldTerm(subtag));
    if (namedLanguage) return namedLanguage;
  }
  return SUBTAG_PATTERN.test(subtag) ? subtag : null;
}

/** For content that declares no language. Returns null unless one language clearly leads. */
export function recognizeLanguage(texts: string[]): Language | null {
  const sample = texts.map((text) => text.slice(0, SAMPLE_LENGTH)).join(" ");
  const words = new Set(
    sample
      .slice(0, SAMPLE_LENGTH)
      .toLowerCase()
      .split(/[^a-zà-ž]+/),
  );
  const [first, second] = LANGUAGES.map((language) => ({
    language,
    wordCount: FREQUENT_WORDS[language].split(" ").filter((word) => words.has(word)).length,
  })).sort((left, right) => right.wordCount - left.wordCount);
  const isClear = first.wordCount >= MIN_FREQUENT_WORD_COUNT && first.wordCount > second.wordCount;
  return isClear ? first.language : null;
}

/** Returns the app's own words for content in `language`; English if the app lacks it. */
export function getWording(language: string) {
  const { product, common } = RESOURCES[findLanguage(language) ?? "en"];
  return { ...product, allergens: common.allergens };
}

export type Wording = ReturnType<typeof getWording>;

export function formatBoolean(value: boolean, language: string): string {
  const { yes, no } = getWording(language);
  return value ? yes : no;
}
