import { foldText } from "@/i18n/fold-text";
import type { Language } from "@/i18n/language";
import { ALLERGEN_KEYS, type AllergenKey } from "@/product/allergen";
import type { AllergenTerms, MarkerTerms, TermList, TermPatterns } from "./term-list";
import { TERM_LISTS } from "./term-lists";

export interface AllergenMeaning {
  kind: "allergen";
  allergen: AllergenKey;
  role: keyof AllergenTerms;
}

export type TermMeaning = AllergenMeaning | { kind: keyof MarkerTerms | "lookalike" };

export interface Term {
  /** Folded, without spaces or pattern syntax. */
  text: string;
  meaning: TermMeaning;
  hasOpenEnd: boolean;
  isWholeItem: boolean;
  isSeparateWords: boolean;
}

/** Terms grouped by `getBucketKey` of their first two characters. */
type TermBuckets = Map<number, Term[]>;

export interface TermIndex {
  pluralSuffix: string;
  /** Terms that begin at the start of a word. */
  wordTerms: TermBuckets;
  /** Terms that may begin anywhere in a word. */
  stemTerms: TermBuckets;
  /** Terms whose misspellings match, by the code of their first character. */
  typoTerms: TermBuckets;
  /** Shorter terms do not match. */
  minTermLength: number;
}

const TERM_ROLES = ["names", "sources", "foods"] as const;
/** Shorter terms are often ordinary words of another language: "pan", "room", "rape". */
const MIN_FALLBACK_TERM_LENGTH = 6;
const indexCache = new Map<Language, TermIndex>();

/** Combines the two characters of `text` at `offset`. */
export function getBucketKey(text: string, offset: number): number {
  return text.charCodeAt(offset) * 0x100 + text.charCodeAt(offset + 1);
}

function expandAlternatives(pattern: string, expansions: string[]): void {
  const openIndex = pattern.indexOf("{");
  if (openIndex < 0) {
    expansions.push(pattern);
    return;
  }
  const closeIndex = pattern.indexOf("}", openIndex);
  const head = pattern.slice(0, openIndex);
  const tail = pattern.slice(closeIndex + 1);
  for (const alternative of pattern.slice(openIndex + 1, closeIndex).split("|")) {
    expandAlternatives(head + alternative + tail, expansions);
  }
}

/** Returns the folded terms of `patterns`, with umlauts also spelled as ae, oe and ue. */
export function expandPatterns(patterns: TermPatterns): string[] {
  const compactPatterns = patterns.replace(/[\s'-]+/g, "");
  const umlautVariants = /[äöü]/.test(compactPatterns)
    ? compactPatterns.split(",").filter((pattern) => /[äöü]/.test(pattern))
    : [];
  const transliterated = umlautVariants
    .join(",")
    .replace(/ä/g, "ae")
    .replace(/ö/g, "oe")
    .replace(/ü/g, "ue");
  const expansions: string[] = [];
  for (const pattern of foldText(`${compactPatterns},${transliterated}`).split(",")) {
    if (pattern !== "") expandAlternatives(pattern, expansions);
  }
  return expansions;
}

function addToBucket(buckets: TermBuckets, key: number, term: Term): void {
  const bucket = buckets.get(key);
  if (bucket) bucket.push(term);
  else buckets.set(key, [term]);
}

function addTerms(index: TermIndex, patterns: TermPatterns, meaning: TermMeaning): void {
  for (const pattern of expandPatterns(patterns)) {
    const prefix = pattern[0];
    const hasPrefix = prefix === "*" || prefix === "=" || prefix === "~";
    const hasOpenEnd = pattern[pattern.length - 1] === "*";
    const isSeparateWords = pattern.includes("_");
    const body = pattern.slice(hasPrefix ? 1 : 0, hasOpenEnd ? -1 : undefined);
    const text = isSeparateWords ? body.replace("_", "") : body;
    const term = { text, meaning, hasOpenEnd, isWholeItem: prefix === "=", isSeparateWords };
    if (prefix === "~") {
      addToBucket(index.typoTerms, text.charCodeAt(0), term);
      continue;
    }
    const buckets = prefix === "*" ? index.stemTerms : index.wordTerms;
    const key = text.length === 1 ? text.charCodeAt(0) : getBucketKey(text, 0);
    addToBucket(buckets, key, term);
  }
}

function isMarkerKind(key: string, markers: MarkerTerms): key is keyof MarkerTerms {
  return key in markers;
}

function buildTermIndex({ pluralSuffix, allergens, lookalikes, markers }: TermList): TermIndex {
  const index: TermIndex = {
    pluralSuffix,
    wordTerms: new Map(),
    stemTerms: new Map(),
    typoTerms: new Map(),
    minTermLength: 0,
  };
  for (const allergen of ALLERGEN_KEYS) {
    for (const role of TERM_ROLES) {
      addTerms(index, allergens[allergen][role] ?? "", { kind: "allergen", allergen, role });
    }
  }
  addTerms(index, lookalikes, { kind: "lookalike" });
  for (const kind of Object.keys(markers)) {
    if (isMarkerKind(kind, markers)) addTerms(index, markers[kind], { kind });
  }
  return index;
}

/** Returns the index of `language`, which is built on first use. */
export function getTermIndex(language: Language): TermIndex {
  const index = indexCache.get(language) ?? buildTermIndex(TERM_LISTS[language]);
  indexCache.set(language, index);
  return index;
}

/** Returns the index of `language` for text that shows no sign of being in that language. */
export function getFallbackTermIndex(language: Language): TermIndex {
  return {
    ...getTermIndex(language),
    typoTerms: new Map(),
    minTermLength: MIN_FALLBACK_TERM_LENGTH,
  };
}
