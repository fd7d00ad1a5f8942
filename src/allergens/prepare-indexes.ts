import type { Language } from "@/i18n/language";
import { detectLanguages } from "./detect-languages";
import { getTermIndex } from "./term-index";

/** Builds the indexes that the first check of text in `language` would otherwise build. */
export function prepareAllergenIndexes(language: Language): void {
  for (const indexLanguage of detectLanguages([], language).languages) getTermIndex(indexLanguage);
}
