import { hasKind, type Sentence } from "./sentence";
import type { Phrase, PhraseKind } from "./match-phrases";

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
const RESERVATION_PARTS = new Set<PhraseKind>(["trace", "doubt", "contains", "filler", "comma"]);
/** A line that ends with one of these is wrapped, and its sentence continues. */
const CONTINUATIONS = new Set<PhraseKind>(["comma", "conjunction", "disjunction"]);

const MAX_WRAPPED_PHRASES = 12;

/** Whether `phrases` is only a list of allergens and substances. */
export function isBareList(phrases: Sentence): boolean {
  return phrases.every(({ kind }) => LIST_PARTS.has(kind));
}

function isWrapped(phrases: Sentence): boolean {
  const lastKind = phrases[phrases.length - 1]?.kind;
  if (CONTINUATIONS.has(lastKind)) return true;
  // "We cannot guarantee that it is" above "nut free" must not leave a claim on its own line.
  const tail = phrases.slice(-MAX_WRAPPED_PHRASES);
  const isUnfinished = lastKind === "filler" || lastKind === "negation" || lastKind === "doubt";
  return isUnfinished && hasKind(tail, "negation", "doubt") && !hasKind(tail, "allergen");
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

/** Whether `phrases` is an item of the list that `heading` begins, or a row such as "Milk: no". */
function isListItem(heading: Phrase, phrases: Sentence): boolean {
  if (heading.kind !== "freeList") {
    return phrases.every(({ kind }) => LIST_PARTS.has(kind) || kind === "unknown");
  }
  const separatorIndex = phrases.findIndex(({ kind }) => kind === "colon" || kind === "dash");
  if (separatorIndex < 0) return isBareList(phrases);
  const answer = phrases.slice(separatorIndex + 1);
  return isBareList(phrases.slice(0, separatorIndex)) && !hasKind(answer, "allergen", "trace");
}

/** "We cannot guarantee this." has no term of its own, so it qualifies the sentence before it. */
function isReservation(phrases: Sentence): boolean {
  return (
    hasKind(phrases, "trace", "doubt") && phrases.every(({ kind }) => RESERVATION_PARTS.has(kind))
  );
}

/** "Made on shared lines" names no allergen, so it may limit a claim in the sentence before it. */
export function isUnspecificWarning(sentence: Sentence): boolean {
  return (
    hasKind(sentence, "trace", "doubt") &&
    !hasKind(sentence, "allergen") &&
    findHeadingMarker(sentence) === null
  );
}

/** Splits `phrases` into sentences, and prefixes each list item with its heading's marker. */
export function splitSentences(phrases: readonly Phrase[], titleMarker: Phrase | null): Sentence[] {
  const sentences: Phrase[][] = [];
  let heading = titleMarker;
  for (const line of splitLines(phrases)) {
    if (heading && isListItem(heading, line.phrases)) {
      sentences.push([heading, { ...heading, kind: "colon" }, ...line.phrases]);
    } else if (line.isTerminated && sentences.length > 0 && isReservation(line.phrases)) {
      const previous = sentences[sentences.length - 1];
      previous.push({ ...line.phrases[0], kind: "comma" });
      for (const phrase of line.phrases) previous.push(phrase);
    } else {
      sentences.push(line.phrases);
      // A section title outlasts lines such as "Vegan: yes", but not another statement.
      const keepsTitle =
        heading === titleMarker && !hasKind(line.phrases, "contains", "trace", "heading");
      heading = findHeadingMarker(line.phrases) ?? (keepsTitle ? titleMarker : null);
    }
    if (line.isTerminated && heading !== titleMarker) heading = null;
  }
  return sentences;
}
