import { LANGUAGES } from "@/i18n/language";
import { RESOURCES } from "@/i18n/resources";
import { foldTerm, indexSpellings } from "./json-value";
import { SECTION_KEYS, type SectionKey } from "./product-info";

const OTHER_SPELLINGS: Record<SectionKey, string[]> = {
  summary: ["description", "overview", "about"],
  ingredients: ["composition", "Inhaltsstoffe", "Zusammensetzung", "samenstelling", "INCI"],
  allergens: ["contains", "traces"],
  nutrition: ["nutrients", "nutrition facts", "nutrition information", "nutritional information"],
  usage: ["directions", "instructions", "how to use", "preparation", "usage instructions"],
  storage: ["storage instructions"],
  warnings: ["warning", "caution", "precautions", "safety", "safety information"],
  recycling: ["disposal", "recycling instructions"],
  contact: ["manufacturer", "manufacturer contact", "contacts"],
};

const KEYS_BY_SPELLING = indexSpellings(SECTION_KEYS, (key) => [
  key,
  ...OTHER_SPELLINGS[key],
  ...LANGUAGES.flatMap((language) => {
    const { sections, levels } = RESOURCES[language].product;
    return key === "allergens" ? [sections[key], levels.may_contain] : [sections[key]];
  }),
]);

/** A list under "Allergen-free" or "Ingredients we never use" names what is absent. */
const ABSENCE_PATTERN = /hypo|free|frei|vrij|without|never|ohne|sans|senza|zonder|^(?:no|sin|sem)/;

/** Returns the known section that a host's key or title names, in any spelling, or null. */
export function findSectionKey(keyOrTitle: string): SectionKey | null {
  const term = foldTerm(keyOrTitle);
  const sectionKey = KEYS_BY_SPELLING.get(term);
  if (sectionKey) return sectionKey;
  if (ABSENCE_PATTERN.test(term)) return null;
  // The allergen check reads these two sections, so they are recognised inside longer names too.
  if (/ingredient|zutaten/.test(term)) return "ingredients";
  return /all?erg/.test(term) ? "allergens" : null;
}
