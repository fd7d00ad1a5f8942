import type { Language } from "@/i18n/language";
import type { TermList } from "./term-list";
import { ENGLISH_TERMS } from "./terms/en";

export const TERM_LISTS: Record<Language, TermList> = {
  en: ENGLISH_TERMS,
  fr: ENGLISH_TERMS,
  de: ENGLISH_TERMS,
  it: ENGLISH_TERMS,
  es: ENGLISH_TERMS,
  nl: ENGLISH_TERMS,
  pt: ENGLISH_TERMS,
};
