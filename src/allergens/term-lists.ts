import type { Language } from "@/i18n/language";
import type { TermList } from "./term-list";
import { GERMAN_TERMS } from "./terms/de";
import { ENGLISH_TERMS } from "./terms/en";
import { SPANISH_TERMS } from "./terms/es";
import { FRENCH_TERMS } from "./terms/fr";
import { ITALIAN_TERMS } from "./terms/it";
import { DUTCH_TERMS } from "./terms/nl";
import { PORTUGUESE_TERMS } from "./terms/pt";

export const TERM_LISTS: Record<Language, TermList> = {
  en: ENGLISH_TERMS,
  fr: FRENCH_TERMS,
  de: GERMAN_TERMS,
  it: ITALIAN_TERMS,
  es: SPANISH_TERMS,
  nl: DUTCH_TERMS,
  pt: PORTUGUESE_TERMS,
};
