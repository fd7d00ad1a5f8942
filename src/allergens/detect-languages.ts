import { foldText } from "@/i18n/fold-text";
import { type Language, LANGUAGES } from "@/i18n/language";
import { TERM_LISTS } from "./term-lists";
import type { Token } from "./tokenize";

export interface DetectedLanguages {
  /** The term lists to apply. The earlier one decides a word that two of them have. */
  languages: Language[];
  /** The other term lists, when no word of the text identifies a language. */
  fallbackLanguages: Language[];
  /** Whether the declared language, or most of the evidence, is a language without a term list. */
  isUnsupported: boolean;
}

/** Sugar, salt, water, flour, milk and "ingredients" in other languages of the Latin script. */
const UNSUPPORTED_WORDS = new Set(
  `cukier woda maka mleko skladniki cukr cukor voda mouka muka mlieko slozeni zlozenie socker sukker
  vatten vand vann mjolk vetemjol hvedemel hvetemel ingredienser sokeri suola vesi maito ainesosat
  seker tuz icindekiler zahar faina lapte liszt osszetevok secer brasno mlijeko sastojci sladkor
  cukrus druska cukurs suhkur gula garam tepung susu llet oli aigua`.split(/\s+/),
);
/** After folding, the supported languages have no letter in this range. */
const UNSUPPORTED_LETTER = /[\u00e0-\u03bb\u03bd-\u1fff\u3040-\ud7ff]/;

/** One borrowed word must not displace the declared language. */
const DECLARED_LANGUAGE_WEIGHT = 1;
/** One shared word, such as Swedish "salt", does not make an unsupported language checkable. */
const MIN_WORDS_FOR_UNDECLARED_LANGUAGE = 2;

let languagesByWord: Map<string, Language[]> | null = null;

function indexCommonWords(): Map<string, Language[]> {
  const index = new Map<string, Language[]>();
  for (const language of LANGUAGES) {
    for (const word of foldText(TERM_LISTS[language].commonWords).trim().split(/\s+/)) {
      const languages = index.get(word);
      if (languages) languages.push(language);
      else index.set(word, [language]);
    }
  }
  return index;
}

/**
 * Selects the term lists for `tokens`. Labels mix languages and hosts mislabel them, so any
 * language with a common word in the text is added to `declaredLanguage`, and so is English.
 */
export function detectLanguages(
  tokens: readonly Token[],
  declaredLanguage: Language | null,
): DetectedLanguages {
  languagesByWord ??= indexCommonWords();
  const wordCounts = new Map<Language, number>(
    declaredLanguage ? [[declaredLanguage, DECLARED_LANGUAGE_WEIGHT]] : [],
  );
  let supportedCount = 0;
  let unsupportedCount = 0;
  for (const { kind, folded } of tokens) {
    if (kind !== "word") continue;
    const languages = languagesByWord.get(folded);
    if (!languages) {
      if (UNSUPPORTED_WORDS.has(folded) || UNSUPPORTED_LETTER.test(folded)) unsupportedCount += 1;
      continue;
    }
    supportedCount += 1;
    const isDeclared = declaredLanguage !== null && languages.includes(declaredLanguage);
    for (const language of isDeclared ? [declaredLanguage] : languages) {
      wordCounts.set(language, (wordCounts.get(language) ?? 0) + 1);
    }
  }
  const isUnsupported = !declaredLanguage || unsupportedCount > supportedCount;
  if (!declaredLanguage && supportedCount < unsupportedCount + MIN_WORDS_FOR_UNDECLARED_LANGUAGE) {
    return { languages: [], fallbackLanguages: [], isUnsupported };
  }
  const languages = [...wordCounts].sort((a, b) => b[1] - a[1]).map(([language]) => language);
  if (!languages.includes("en")) languages.push("en");
  const fallbackLanguages =
    supportedCount === 0 ? LANGUAGES.filter((language) => !languages.includes(language)) : [];
  return { languages, fallbackLanguages, isUnsupported };
}
