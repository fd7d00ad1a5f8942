import type { Phrase, PhraseKind } from "./match-phrases";

export type Sentence = readonly Phrase[];

interface Line {
  phrases: Phrase[];
  /** Whether a full stop or a blank line follows. */
  isTerminated: boolean;
}

const HEADING_MARKERS = new Set<PhraseKind>(["contains", "trace", "freeList", "freePrefix"]);
const HEADING_PADDING = new Set<PhraseKind>(["heading", "filler", "colon", "open", "close"]);
const LIST_PARTS = new Set<PhraseKind>([
  "allergen",
  "substance",
  "filler",
  "comma",
  "slash",
  "conjunction",
  "disjunction",
  "open",
  "close",
]);
/** A line that ends with one of these is wrapped, and its sentence continues. */
const CONTINUATIONS = new Set<PhraseKind>(["conjunction", "disjunction", "negation", "doubt"]);

/** Whether `phrases` is only a list of allergens and substances. */
export function isBareList(phrases: Sentence): boolean {
  return phrases.every(({ kind }) => LIST_PARTS.has(kind));
}

function isWrapped(phrases: Sentence): boolean {
  const lastKind = phrases[phrases.length - 1]?.kind;
  return CONTINUATIONS.has(lastKind) || lastKind === "comma";
}

function splitLines(phrases: readonly Phrase[]): Line[] {
  const lines: Line[] = [];
  let current: Phrase[] = [];
  let previousKind: PhraseKind | null = null;
  for (const phrase of phrases) {
    const { kind } = phrase;
    const isBlankLine = kind === "lineBreak" && previousKind === "lineBreak";
    if (kind === "stop" || isBlankLine || (kind === "lineBreak" && !isWrapped(current))) {
      if (current.length > 0) lines.push({ phrases: current, isTerminated: kind === "stop" });
      if (isBlankLine && lines.length > 0) lines[lines.length - 1].isTerminated = true;
      current = [];
    } else if (kind !== "lineBreak" && !(kind === "dash" && current.length === 0)) {
      current.push(phrase);
    }
    previousKind = kind;
  }
  if (current.length > 0) lines.push({ phrases: current, isTerminated: true });
  return lines;
}

/** Returns the marker of a line such as "May contain:", which applies to the lines below it. */
export function findHeadingMarker(phrases: Sentence): Phrase | null {
  const markers = phrases.filter(({ kind }) => !HEADING_PADDING.has(kind));
  if (markers.length === 0 || !markers.every(({ kind }) => HEADING_MARKERS.has(kind))) return null;
  const marker = markers[markers.length - 1];
  if (marker.kind !== "freePrefix") return marker;
  // "Without:" introduces a list, but "None" or "Allergens: no" is an answer.
  return phrases[phrases.length - 1].kind === "colon" ? { ...marker, kind: "freeList" } : null;
}

function isListUnder(heading: Phrase, phrases: Sentence): boolean {
  if (heading.kind === "freeList") return isBareList(phrases);
  return phrases.every(({ kind }) => LIST_PARTS.has(kind) || kind === "unknown");
}

/** Splits `phrases` into sentences, and prefixes each list line with its heading's marker. */
export function splitSentences(phrases: readonly Phrase[], titleMarker: Phrase | null): Sentence[] {
  const sentences: Sentence[] = [];
  let heading = titleMarker;
  for (const line of splitLines(phrases)) {
    if (heading && isListUnder(heading, line.phrases)) {
      sentences.push([heading, ...line.phrases]);
    } else {
      sentences.push(line.phrases);
      heading = findHeadingMarker(line.phrases);
    }
    if (line.isTerminated && heading !== titleMarker) heading = null;
  }
  return sentences;
}
