import { type Candidate, createCandidateFinder } from "./term-candidates";
import type { AllergenMeaning, Term, TermIndex, TermMeaning } from "./term-index";
import { findMisspelledTerm } from "./find-misspelled-term";
import type { PunctuationKind, Token } from "./tokenize";

export type PhraseKind = TermMeaning["kind"] | PunctuationKind | "unknown";

/** A term, a punctuation mark, or an unknown word or part of a word. */
export interface Phrase {
  kind: PhraseKind;
  /** Empty unless `kind` is `allergen`. */
  meanings: readonly AllergenMeaning[];
  /** Source offsets of the whole words that the phrase touches. */
  start: number;
  end: number;
}

/** The folded tokens without spaces, so that "soy bean" and "soybean" are the same term. */
interface JoinedText {
  characters: string;
  tokens: readonly Token[];
  /** The offset in `characters` of each token, followed by the total length. */
  offsets: number[];
}

interface TermMatch {
  kind: TermMeaning["kind"];
  meanings: AllergenMeaning[];
  index: TermIndex;
  endOffset: number;
  lastTokenIndex: number;
  spansLines: boolean;
}

const OVERLAPPING_KINDS = new Set<PhraseKind>(["allergen", "lookalike", "doubt"]);
/** A term may join words ("Soja-Milch"), but "pesca da" is not "pescada", nor "mal zu" "Malz". */
const SHORT_WORD = /^[a-z]{1,2}$/;
const NO_MEANINGS: readonly AllergenMeaning[] = [];
/** Suffixes that may follow a whole-word term without a space, as in "eifrei". */
const ATTACHED_FREE_SUFFIXES = new Set(["frei", "vrij", "free"]);
const FREE_SUFFIX_LENGTH = 4;

function joinTokens(tokens: readonly Token[]): JoinedText {
  const offsets = [0];
  for (const token of tokens) offsets.push(offsets[offsets.length - 1] + token.folded.length);
  return { characters: tokens.map((token) => token.folded).join(""), tokens, offsets };
}

function isItemBoundary(token: Token | undefined): boolean {
  return token?.kind !== "word" || /^\d/.test(token.folded);
}

/** Returns where `term` ends with its suffix, or null if it must be a whole word and is not. */
function findWordEnd(
  text: JoinedText,
  term: Term,
  index: TermIndex,
  termEnd: number,
  wordEnd: number,
): number | null {
  if (termEnd === wordEnd) return termEnd;
  const { kind } = term.meaning;
  if (kind === "allergen" || kind === "lookalike" || kind === "substance") {
    const remainder = text.characters.slice(
      termEnd,
      Math.min(wordEnd, termEnd + FREE_SUFFIX_LENGTH),
    );
    if (remainder === index.pluralSuffix) return wordEnd;
    if (ATTACHED_FREE_SUFFIXES.has(remainder)) return termEnd;
  }
  return term.hasOpenEnd ? termEnd : null;
}

/** Applies the word-boundary rules to a `term` whose characters occur at `offset`. */
function matchTerm(
  text: JoinedText,
  term: Term,
  index: TermIndex,
  offset: number,
  tokenIndex: number,
): TermMatch | null {
  if (term.text.length < index.minTermLength) return null;
  const { tokens, offsets } = text;
  const termEnd = offset + term.text.length;
  let lastTokenIndex = tokenIndex;
  let spansLines = false;
  while (offsets[lastTokenIndex + 1] < termEnd) {
    lastTokenIndex += 1;
    spansLines ||= tokens[lastTokenIndex].kind === "lineBreak";
  }
  const { meaning } = term;
  if (lastTokenIndex > tokenIndex) {
    const lastPart = text.characters.slice(offsets[lastTokenIndex], termEnd);
    const isAccidental = meaning.kind === "allergen" && SHORT_WORD.test(lastPart);
    if (offset > offsets[tokenIndex] || isAccidental) return null;
  } else if (term.isSeparateWords) return null;
  if (spansLines && meaning.kind !== "allergen") return null;
  const endOffset = findWordEnd(text, term, index, termEnd, offsets[lastTokenIndex + 1]);
  if (endOffset === null) return null;
  const neighbours = [tokens[tokenIndex - 1], tokens[lastTokenIndex + 1]];
  if (term.isWholeItem && !neighbours.every(isItemBoundary)) return null;
  const meanings = meaning.kind === "allergen" ? [meaning] : [];
  return { kind: meaning.kind, meanings, index, endOffset, lastTokenIndex, spansLines };
}

/** The longer match wins, then the earlier language. One term can name several allergens. */
function selectMatch(current: TermMatch | null, candidate: TermMatch | null): TermMatch | null {
  if (!current || !candidate) return current ?? candidate;
  if (candidate.endOffset > current.endOffset) return candidate;
  if (candidate.endOffset === current.endOffset && candidate.index === current.index) {
    current.meanings.push(...candidate.meanings);
  }
  return current;
}

function findLongestMatch(
  text: JoinedText,
  candidates: readonly Candidate[],
  offset: number,
  tokenIndex: number,
): TermMatch | null {
  let longest: TermMatch | null = null;
  for (const { term, index } of candidates) {
    if (!text.characters.startsWith(term.text, offset)) continue;
    longest = selectMatch(longest, matchTerm(text, term, index, offset, tokenIndex));
  }
  return longest;
}

/**
 * Converts `tokens` to phrases. A term inside a longer one is dropped ("milk" in "coconut milk"),
 * but terms that only overlap are both kept ("almond milk chocolate").
 */
export function matchPhrases(tokens: readonly Token[], indexes: readonly TermIndex[]): Phrase[] {
  const text = joinTokens(tokens);
  const findCandidates = createCandidateFinder(text.characters, indexes);
  const phrases: Phrase[] = [];
  let coveredOffset = 0;

  tokens.forEach(({ kind, folded, start, end }, tokenIndex) => {
    const tokenOffset = text.offsets[tokenIndex];
    if (kind !== "word") {
      if (tokenOffset >= coveredOffset) phrases.push({ kind, meanings: NO_MEANINGS, start, end });
      return;
    }
    let isInUnknownPart = false;
    for (let offset = tokenOffset; offset < text.offsets[tokenIndex + 1]; offset += 1) {
      const candidates = findCandidates(offset, offset === tokenOffset);
      const match = candidates.length > 0 && findLongestMatch(text, candidates, offset, tokenIndex);
      const canStart = match && (offset >= coveredOffset || OVERLAPPING_KINDS.has(match.kind));
      if (canStart && match.endOffset > coveredOffset) {
        const matchEnd = tokens[match.lastTokenIndex].end;
        phrases.push({ kind: match.kind, meanings: match.meanings, start, end: matchEnd });
        // The lines may be separate list items, so "almond" above "milk" must not hide the milk.
        coveredOffset = match.spansLines ? text.offsets[tokenIndex + 1] : match.endOffset;
        isInUnknownPart = false;
      } else if (offset >= coveredOffset && !isInUnknownPart) {
        phrases.push({ kind: "unknown", meanings: NO_MEANINGS, start, end });
        isInUnknownPart = true;
      }
    }
    const meaning = coveredOffset <= tokenOffset && findMisspelledTerm(folded, indexes)?.meaning;
    if (meaning && meaning.kind === "allergen") {
      phrases[phrases.length - 1] = { kind: "allergen", meanings: [meaning], start, end };
    }
  });
  return phrases;
}
