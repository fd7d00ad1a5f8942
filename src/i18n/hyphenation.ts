import { hyphenateSync as hyphenateGerman } from "hyphen/de";
import { hyphenateSync as hyphenateEnglish } from "hyphen/en";
import { hyphenateSync as hyphenateSpanish } from "hyphen/es";
import { hyphenateSync as hyphenateFrench } from "hyphen/fr";
import { hyphenateSync as hyphenateItalian } from "hyphen/it";
import { hyphenateSync as hyphenateDutch } from "hyphen/nl";
import { hyphenateSync as hyphenatePortuguese } from "hyphen/pt";
import { findLanguage, type Language } from "./language";

/** Wrapped in functions, so that inline requires load a language's patterns at its first use. */
const HYPHENATORS: Record<Language, (word: string) => string> = {
  en: (word) => hyphenateEnglish(word),
  fr: (word) => hyphenateFrench(word),
  de: (word) => hyphenateGerman(word),
  it: (word) => hyphenateItalian(word),
  es: (word) => hyphenateSpanish(word),
  nl: (word) => hyphenateDutch(word),
  pt: (word) => hyphenatePortuguese(word),
};

const WORD_PATTERN = /[A-Za-zÀ-ÖØ-öø-ÿŒœ]+/g;

/** Longer letter sequences are not words, and would make hyphenation slow. */
const MAX_WORD_LENGTH = 64;

/** Inserts soft hyphens into the words of `text` that have more than `lineLength` letters. */
export function hyphenateLongWords(text: string, languageTag: string, lineLength: number): string {
  const language = findLanguage(languageTag);
  if (language === null) return text;
  return text.replace(WORD_PATTERN, (word) => {
    const needsHyphens = word.length > lineLength && word.length <= MAX_WORD_LENGTH;
    return needsHyphens ? HYPHENATORS[language](word) : word;
  });
}
