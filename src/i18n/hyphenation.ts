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

/** For other languages. Its patterns break at syllables, which reads better than at any letter. */
const FALLBACK_LANGUAGE = "de";

const WORD_PATTERN = /[A-Za-zÀ-ÖØ-öø-ÿŒœ]+/g;

/** Longer letter sequences are not words, and would make hyphenation slow. */
const MAX_WORD_LENGTH = 64;

/** A host name or an email address, in which a hyphen would read as part of the address. */
const ADDRESS_PATTERN = /[a-z0-9][.@][a-z]{2}/;
const ZERO_WIDTH_SPACE = "\u200b";

/**
 * Lets each word of `text` with more than `lineLength` letters wrap: at soft hyphens, or in an
 * address, after its punctuation.
 */
export function insertBreakHints(text: string, languageTag: string, lineLength: number): string {
  const language = findLanguage(languageTag) ?? FALLBACK_LANGUAGE;

  function hyphenateWord(word: string): string {
    const needsHyphens = word.length > lineLength && word.length <= MAX_WORD_LENGTH;
    return needsHyphens ? HYPHENATORS[language](word) : word;
  }

  return text.replace(/\S+/g, (token) => {
    if (token.length <= lineLength) return token;
    if (ADDRESS_PATTERN.test(token)) return token.replace(/[.@/](?=\w)/g, `$&${ZERO_WIDTH_SPACE}`);
    return token.replace(WORD_PATTERN, hyphenateWord);
  });
}
